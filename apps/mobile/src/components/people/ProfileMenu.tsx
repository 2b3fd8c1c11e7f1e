import { useNavigation } from '@react-navigation/native';

import type { UserSummary } from '@/api/generated';
import { ReportAndBlockMenu } from '@/components/moderation/ReportAndBlockMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';

export function ProfileMenu({ user }: { user: UserSummary }) {
  const navigation = useNavigation();
  const menuSheet = useSheet();

  return (
    <>
      <IconButton icon="more" label="Profile options" onPress={menuSheet.open} />
      <ReportAndBlockMenu
        {...menuSheet.props}
        targetType="user"
        targetId={user.id}
        user={user}
        onBlocked={navigation.goBack}
      />
    </>
  );
}
