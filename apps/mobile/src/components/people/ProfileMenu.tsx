import { useNavigation } from '@react-navigation/native';

import type { UserSummary } from '@/api/generated';
import { ContentReportSheet } from '@/components/moderation/ContentReportSheet';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import { useIsOnline } from '@/hooks/useIsOnline';

import { BlockUserSheet } from './BlockUserSheet';

export function ProfileMenu({ user }: { user: UserSummary }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();

  const offlineState = isOnline ? {} : { disabled: true, description: 'Needs a connection' };
  const actions: MenuAction[] = [
    { label: 'Report account', icon: 'flag', onPress: reportSheet.open, ...offlineState },
    {
      label: `Block @${user.handle}`,
      icon: 'block',
      destructive: true,
      onPress: blockSheet.open,
      ...offlineState,
    },
  ];

  return (
    <>
      <IconButton icon="more" label="Profile options" onPress={menuSheet.open} />
      <ActionMenuSheet {...menuSheet.props} actions={actions} />
      <ContentReportSheet
        {...reportSheet.props}
        targetType="user"
        targetId={user.id}
        user={user}
        onBlocked={navigation.goBack}
      />
      <BlockUserSheet {...blockSheet.props} user={user} onBlocked={navigation.goBack} />
    </>
  );
}
