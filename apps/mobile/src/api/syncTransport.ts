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

function toMealRequest(meal: Meal) {
  const { dishName, mealType, eatenAt, timezoneOffset, photoKey, analysisId } = meal;
  const ingredients = meal.ingredients.map(({ name, amount, unit }) => ({ name, amount, unit }));
  return { dishName, mealType, eatenAt, timezoneOffset, photoKey, analysisId, ingredients };
}

/** Every request names `userId`, so the client refuses to send it as another account. */
export function createSyncTransport(photoFiles: PhotoFileService, userId: string): SyncTransport {
  return {
    uploadPhoto: (photoPath) => uploadLocalPhoto(photoFiles, photoPath, { userId }),
    saveMeal: (meal) => saveMeal(meal.id, toMealRequest(meal), { userId }),
    reanalyzeMeal: (mealId) => reanalyzeMeal(mealId, { userId }),
    deleteMeal: (mealId) => deleteMeal(mealId, { userId }),
    saveGutRecord: (recordId, request) => saveGutRecord(recordId, request, { userId }),
    deleteGutRecord: (recordId) => deleteGutRecord(recordId, { userId }),
  };
}
