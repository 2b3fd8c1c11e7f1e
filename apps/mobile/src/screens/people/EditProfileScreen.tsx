import { useQueryClient } from '@tanstack/react-query';

import { invalidateSocialQueries } from '@/api/socialCache';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showSuccessToast } from '@/components/ui/toasts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RootStackScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: RootStackScreenProps<'EditProfile'>) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const profileForm = useProfileForm({ onSaved: handleSaved });
  const guard = useUnsavedChangesGuard(profileForm.isDirty);

  function handleSaved() {
    // Cached posts, comments and user lists hold copies of the name and the avatar.
    invalidateSocialQueries(queryClient);
    showSuccessToast('Profile saved');
    guard.allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" />}
      offlineMessage="Saving needs a connection."
      footer={
        <Button
          label="Save"
          pending={profileForm.isSubmitting}
          disabled={!isOnline}
          onPress={profileForm.submit}
        />
      }
    >
      <ProfileFields profileForm={profileForm} />
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}
