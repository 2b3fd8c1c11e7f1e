import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/api/account';
import { hasErrorCode } from '@/api/errors';
import { analyzePhoto } from '@/api/generated';
import { mealResource } from '@/api/meals';
import { uploadLocalPhoto } from '@/api/photos';
import { refreshUsage } from '@/api/usage';
import { type PhotoFileService, useServices } from '@/services';
import type { MealDraft } from '@/state/meal-drafts/mealDraft';
import { getDraft, updateDraft } from '@/state/meal-drafts/mealDraftStore';

function getPhotoId(draft: MealDraft): string | null {
  return draft.localPhoto ?? draft.baseMeal.photoKey;
}

/** Drops the changes when the user has replaced the photo of `draft` in the meantime. */
function updateDraftOfPhoto(
  draft: MealDraft,
  getChanges: (draft: MealDraft) => Partial<MealDraft>,
) {
  updateDraft(draft.baseMeal.id, (currentDraft) =>
    getPhotoId(currentDraft) === getPhotoId(draft) ? getChanges(currentDraft) : {},
  );
}

function setPhotoKey(draft: MealDraft, photoKey: string | null): void {
  updateDraftOfPhoto(draft, ({ baseMeal }) => ({ baseMeal: { ...baseMeal, photoKey } }));
}

async function analyzeDraft(mealId: string, photoFiles: PhotoFileService, userId: string) {
  const draft = getDraft(mealId);
  if (!draft || draft.analysis) {
    return;
  }
  let { photoKey } = draft.baseMeal;
  if (photoKey === null && draft.localPhoto !== null) {
    photoKey = await uploadLocalPhoto(photoFiles, draft.localPhoto, { userId });
    // The server charges once per key, so a retry or a restart must reuse this one.
    setPhotoKey(draft, photoKey);
  }
  // The user may have chosen Manual entry, or discarded the draft, during the upload.
  if (photoKey === null || getDraft(mealId)?.routeName !== 'Analyzing') {
    return;
  }

  try {
    const analysis = await analyzePhoto({ photoKey }, { userId });
    updateDraftOfPhoto(draft, () => ({ analysis, hasUnsavedChanges: true }));
  } catch (error) {
    // The server deletes photos that stay unused. Without a key, a retry uploads the file again.
    if (hasErrorCode(error, 'photo_not_found') && draft.localPhoto !== null) {
      setPhotoKey(draft, null);
    }
    throw error;
  }
}

/** Uploads and analyzes the draft's photo. The result reaches the draft even after an unmount. */
export function useDraftAnalysis(mealId: string) {
  const queryClient = useQueryClient();
  const { photoFiles } = useServices();
  const userId = useCurrentUser().id;

  return useMutation({
    // A resumed draft waits for its earlier attempt, and does not upload the photo a second time.
    scope: { id: `analysis/${mealId}` },
    mutationFn: () => analyzeDraft(mealId, photoFiles, userId),
    onSettled: () => {
      void refreshUsage(queryClient);
      void queryClient.invalidateQueries({ queryKey: mealResource.queryKey });
    },
  });
}
