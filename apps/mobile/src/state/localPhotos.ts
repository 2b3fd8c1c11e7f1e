import type { PhotoFileService } from '@/services';

import { isPhotoInDraft } from './mealDrafts/mealDraftStore';
import { isPhotoQueued } from './syncQueue/syncQueueStore';

/** Drafts and queued meals share photo files, so the last one to let go of a file deletes it. */
export function deletePhotoIfUnused(photoFiles: PhotoFileService, photoPath?: string | null): void {
  if (photoPath && !isPhotoInDraft(photoPath) && !isPhotoQueued(photoPath)) {
    void photoFiles.deletePhoto(photoPath);
  }
}
