import { useState } from 'react';

import { showErrorToast } from '@/components/ui/toasts';
import type { PhotoSource } from '@/services';

import { type PhotoTarget, type PickedPhoto, usePhotoPicker } from './usePhotoPicker';

/** The caller renders `<PhotoPermissionSheet {...permissionSheetProps} />`. */
export function useMealPhotoPicker() {
  const { pickPhoto, isPicking } = usePhotoPicker('meal');
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickMealPhoto(
    source: PhotoSource,
    target: PhotoTarget,
    onPhoto: (photo: PickedPhoto) => void,
  ) {
    const result = await pickPhoto(source, target);
    if (result.status === 'picked') {
      onPhoto(result.photo);
    } else if (result.status === 'denied') {
      setDeniedSource(source);
    } else if (result.status === 'failed') {
      showErrorToast("We couldn't open that photo. Please try again.");
    }
  }

  return {
    pickMealPhoto,
    isPicking,
    permissionSheetProps: { deniedSource, onClose: () => setDeniedSource(null) },
  };
}
