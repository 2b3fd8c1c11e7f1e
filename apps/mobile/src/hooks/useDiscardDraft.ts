import { useCallback } from 'react';

import { useServices } from '@/services';
import { deletePhotoIfUnused } from '@/state/localPhotos';
import { getDraft, removeDraft } from '@/state/meal-drafts/mealDraftStore';

export function useDiscardDraft(): (mealId: string) => void {
  const { photoFiles } = useServices();

  return useCallback(
    (mealId) => {
      const localPhoto = getDraft(mealId)?.localPhoto;
      removeDraft(mealId);
      deletePhotoIfUnused(photoFiles, localPhoto);
    },
    [photoFiles],
  );
}
