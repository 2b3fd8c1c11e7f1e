import type { PhotoFileService } from '@/services';
import type { SyncTransport } from '@/state/sync-queue/types';

import {
  deleteGutRecord,
  deleteMeal,
  type Meal,
  reanalyzeMeal,
  saveGutRecord,
  saveMeal,
} from './generated';
import { uploadLocalPhoto } from './photos';

// Exceeds the server's 20 s wait for the database lock. A save that timed out earlier could
// still be committed after the next edit of its entry, and overwrite it.
const SAVE_TIMEOUT_MS = 30_000;

function toMealRequest(meal: Meal) {
  const { dishName, mealType, eatenAt, timezoneOffset, photoKey, analysisId } = meal;
  const ingredients = meal.ingredients.map(({ name, amount, unit }) => ({ name, amount, unit }));
  return { dishName, mealType, eatenAt, timezoneOffset, photoKey, analysisId, ingredients };
}

/** Every request names `userId`, so the client refuses to send it as another account. */
export function createSyncTransport(photoFiles: PhotoFileService, userId: string): SyncTransport {
  const saveOptions = { userId, timeoutMs: SAVE_TIMEOUT_MS };
  return {
    uploadPhoto: (photoPath) => uploadLocalPhoto(photoFiles, photoPath, { userId }),
    saveMeal: (meal) => saveMeal(meal.id, toMealRequest(meal), saveOptions),
    reanalyzeMeal: (mealId) => reanalyzeMeal(mealId, { userId }),
    deleteMeal: (mealId) => deleteMeal(mealId, { userId }),
    saveGutRecord: (recordId, request) => saveGutRecord(recordId, request, saveOptions),
    deleteGutRecord: (recordId) => deleteGutRecord(recordId, { userId }),
  };
}
