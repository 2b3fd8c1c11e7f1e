import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldErrors, useForm } from 'react-hook-form';

import { useCurrentUser, useUpdateProfile } from '@/api/account';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { useUploadPhoto } from '@/api/photos';
import { triggerHaptic } from '@/components/ui/haptics';
import { showErrorToast } from '@/components/ui/toasts';

import { profileSchema, type ProfileValues } from './profileSchema';

interface ProfileFormOptions {
  onSaved?: () => void;
  onInvalid?: (errors: FieldErrors<ProfileValues>) => void;
}

/** The state and submission of the form that `ProfileFields` renders. */
export function useProfileForm({ onSaved, onInvalid }: ProfileFormOptions = {}) {
  const user = useCurrentUser();
  const uploadPhoto = useUploadPhoto();
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName,
      handle: user.handle ?? '',
      avatar: { photoKey: user.avatarKey, photoPath: null },
      disclaimerAccepted: user.disclaimerAcceptedAt !== null,
    },
  });

  async function uploadAvatar({ photoKey, photoPath }: ProfileValues['avatar']) {
    if (photoKey || !photoPath) return photoKey;
    const uploadedKey = await uploadPhoto.mutateAsync(photoPath);
    // Stored in the form, so that a retry after `handle_taken` does not upload the file again.
    setValue('avatar', { photoKey: uploadedKey, photoPath });
    return uploadedKey;
  }

  async function saveProfile({ avatar, ...profile }: ProfileValues) {
    try {
      await updateProfile.mutateAsync({ ...profile, avatarKey: await uploadAvatar(avatar) });
      onSaved?.();
    } catch (error) {
      if (hasErrorCode(error, 'handle_taken')) {
        triggerHaptic('error');
        setError('handle', { message: getErrorMessage(error) }, { shouldFocus: true });
      } else {
        showErrorToast(getErrorMessage(error));
      }
    }
  }

  return {
    control,
    setFocus,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submit: () => void handleSubmit(saveProfile, onInvalid)(),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
