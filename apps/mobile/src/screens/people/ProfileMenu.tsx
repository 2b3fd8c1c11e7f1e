import { useNavigation } from '@react-navigation/native';

import type { UserSummary } from '@/api/generated';
import { BlockUserSheet } from '@/components/people/BlockUserSheet';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ProfileMenu({ user }: { user: UserSummary }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const menuSheet = useSheet();
  const blockSheet = useSheet();

  const actions: MenuAction[] = [
    {
      label: `Block @${user.handle}`,
      description: isOnline ? undefined : 'Needs a connection',
      icon: 'block',
      destructive: true,
      disabled: !isOnline,
      onPress: blockSheet.open,
    },
  ];

  function closeProfile() {
    // The user can leave the screen while the request is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton icon="more" label="Profile options" onPress={menuSheet.open} />
      <ActionMenuSheet {...menuSheet.props} actions={actions} />
      <BlockUserSheet {...blockSheet.props} user={user} onBlocked={closeProfile} />
    </>
  );
}
