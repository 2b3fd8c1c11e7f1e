import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser } from '@/api/account';
import { showErrorToast } from '@/components/ui/toasts';
import { type PhotoSource, type TemporaryPhoto, useServices } from '@/services';
import { createAccountStore } from '@/state/accountStore';
import type { MealDraft } from '@/state/meal-drafts/mealDraft';

type PhotoPurpose = 'meal' | 'avatar';

/** The open draft that receives a meal photo, or else the past date of the new meal. */
interface PhotoTarget {
  draft?: MealDraft;
  date?: string;
}

export interface PickedPhoto {
  /** The `photoPath` of the file. The caller deletes it with `photoFiles.deletePhoto`. */
  path: string;
  capturedAt: string | null;
}

// Persisted, so that a photo recovered after a restart goes to the feature that opened the picker.
const lastRequestStore = createAccountStore<{ purpose: PhotoPurpose | null; target: PhotoTarget }>(
  () => ({ purpose: null, target: {} }),
  { name: 'photo-request', version: 1 },
);

function useSavePhoto(): (photo: TemporaryPhoto) => Promise<PickedPhoto> {
  const { photoFiles } = useServices();
  const userId = useCurrentUser().id;
  return async ({ uri, capturedAt }) => ({
    path: await photoFiles.savePhoto(userId, uri),
    capturedAt,
  });
}

/**
 * The caller renders `<PhotoPermissionSheet {...permissionSheetProps} />`. iOS cannot present the
 * picker while a sheet is closing, so call `pickPhoto` after it has closed.
 */
export function usePhotoPicker(purpose: PhotoPurpose, onPhoto: (photo: PickedPhoto) => void) {
  const { photoPicker } = useServices();
  const savePhoto = useSavePhoto();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhoto(source: PhotoSource, target: PhotoTarget = {}): Promise<void> {
    setIsPicking(true);
    lastRequestStore.setState({ purpose, target });
    try {
      if (!(await photoPicker.requestPermission(source))) {
        setDeniedSource(source);
        return;
      }
      const photo = await photoPicker.pickPhoto(source);
      if (photo) {
        onPhoto(await savePhoto(photo));
      }
    } catch {
      showErrorToast("We couldn't open that photo. Please try again.");
    } finally {
      setIsPicking(false);
      lastRequestStore.setState({ target: {} });
    }
  }

  return {
    pickPhoto,
    isPicking,
    permissionSheetProps: { deniedSource, onClose: () => setDeniedSource(null) },
  };
}

/**
 * Android may destroy the app's activity while the camera is open, so that `pickPhoto` never
 * resolves. After the restart, this hook passes that photo to `onPhoto`.
 */
export function useRecoveredPhoto(
  purpose: PhotoPurpose,
  onPhoto: (photo: PickedPhoto, target: PhotoTarget) => void,
): void {
  const { photoPicker } = useServices();
  const savePhoto = useSavePhoto();

  const recoverPhoto = useEffectEvent(async () => {
    const photo = await photoPicker.getPendingPhoto();
    if (photo) {
      onPhoto(await savePhoto(photo), lastRequestStore.getState().target);
    }
  });

  useEffect(() => {
    if (lastRequestStore.getState().purpose === purpose) {
      recoverPhoto().catch((error: unknown) => console.warn('Failed to recover a photo', error));
    }
  }, [purpose]);
}
