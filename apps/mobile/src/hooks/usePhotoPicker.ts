import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser } from '@/api/account';
import { type PhotoSource, type TemporaryPhoto, useServices } from '@/services';
import { createAccountStore } from '@/state/accountStore';
import type { MealDraft } from '@/state/meal-drafts/mealDraft';

type PhotoPurpose = 'meal' | 'avatar';

/** The open draft that receives a meal photo, or else the past date of the new meal. */
export interface PhotoTarget {
  draft?: MealDraft;
  date?: string;
}

export interface PickedPhoto {
  /** The `photoPath` of the file. The caller deletes it with `photoFiles.deletePhoto`. */
  path: string;
  capturedAt: string | null;
}

export type PhotoPickerResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'canceled' | 'denied' | 'failed' };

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

/** iOS cannot present the picker while a sheet is closing: call `pickPhoto` after it has closed. */
export function usePhotoPicker(purpose: PhotoPurpose) {
  const { photoPicker } = useServices();
  const savePhoto = useSavePhoto();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhoto(
    source: PhotoSource,
    target: PhotoTarget = {},
  ): Promise<PhotoPickerResult> {
    setIsPicking(true);
    lastRequestStore.setState({ purpose, target });
    try {
      if (!(await photoPicker.requestPermission(source))) {
        return { status: 'denied' };
      }
      const photo = await photoPicker.pickPhoto(source);
      return photo ? { status: 'picked', photo: await savePhoto(photo) } : { status: 'canceled' };
    } catch {
      return { status: 'failed' };
    } finally {
      setIsPicking(false);
      lastRequestStore.setState({ target: {} });
    }
  }

  return { pickPhoto, isPicking };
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
