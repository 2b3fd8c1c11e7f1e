import { useState } from 'react';

import { showErrorToast } from '@/components/ui/toasts';
import type { PhotoSource } from '@/services';

import { type PickedPhoto, usePhotoPicker } from './usePhotoPicker';

/** The caller renders `<PhotoPermissionSheet {...permissionSheetProps} />`. */
export function useMealPhotoPicker() {
  const { pickPhoto, isPicking } = usePhotoPicker('meal');
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickMealPhoto(source: PhotoSource, onPhoto: (photo: PickedPhoto) => void) {
    const result = await pickPhoto(source);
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
