import type { PhotoFileService } from '@/services';

import { isPhotoInDraft } from './meal-drafts/mealDraftStore';
import { isPhotoQueued } from './sync-queue/syncQueueStore';

/** Drafts and queued meals share photo files, so a file is deleted with its last reference. */
export function deletePhotoIfUnused(photoFiles: PhotoFileService, photoPath?: string | null): void {
  if (photoPath && !isPhotoInDraft(photoPath) && !isPhotoQueued(photoPath)) {
    void photoFiles.deletePhoto(photoPath);
  }
}
