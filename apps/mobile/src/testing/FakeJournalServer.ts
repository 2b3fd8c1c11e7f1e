import { ApiError } from '@/api/errors';
import type { GutRecord, GutRecordInput, Meal } from '@/api/generated';

import { createTestGutRecord } from './gutRecordFixtures';

export function createApiError(status: number, code: string): ApiError {
  return new ApiError({ code, message: code }, status);
}

/** An in-memory model of the server's rules for meals, gut records and photos. */
export class FakeJournalServer {
  readonly meals = new Map<string, Meal>();
  readonly gutRecords = new Map<string, GutRecord>();
  /** Maps each photo key to the local photo that was uploaded. */
  readonly photos = new Map<string, string>();
  private readonly deletedIds = new Set<string>();
  private uploadCount = 0;

  uploadPhoto(localPhoto: string): string {
    this.uploadCount += 1;
    const photoKey = `photo-key-${this.uploadCount}`;
    this.photos.set(photoKey, localPhoto);
    return photoKey;
  }

  purgeUnusedPhotos(): void {
    const usedKeys = [...this.meals.values()].map((meal) => meal.photoKey);
    for (const photoKey of this.photos.keys()) {
      if (!usedKeys.includes(photoKey)) {
        this.photos.delete(photoKey);
      }
    }
  }

  saveMeal(meal: Meal): Meal {
    this.assertNotDeleted(meal.id);
    if (meal.dishName.length > 100) {
      throw createApiError(400, 'validation_error');
    }
    if (meal.photoKey && !this.photos.has(meal.photoKey)) {
      throw createApiError(404, 'photo_not_found');
    }
    this.meals.set(meal.id, meal);
    return meal;
  }

  reanalyzeMeal(mealId: string): Meal {
    const meal = this.meals.get(mealId);
    if (!meal) {
      throw createApiError(404, 'not_found');
    }
    return this.saveMeal({ ...meal, isNutritionOutdated: false });
  }

  saveGutRecord(id: string, request: GutRecordInput): GutRecord {
    this.assertNotDeleted(id);
    const mealIds = request.mealIds.filter((mealId) => this.meals.has(mealId));
    const record = createTestGutRecord({ ...request, id, mealIds });
    this.gutRecords.set(id, record);
    return record;
  }

  deleteEntry(entryId: string): void {
    this.deletedIds.add(entryId);
    if (!this.meals.delete(entryId) && !this.gutRecords.delete(entryId)) {
      throw createApiError(404, 'not_found');
    }
    // Saving a record again drops its links to the deleted meal.
    this.gutRecords.forEach((record) => this.saveGutRecord(record.id, record));
  }

  private assertNotDeleted(entryId: string): void {
    if (this.deletedIds.has(entryId)) {
      throw createApiError(410, 'entry_deleted');
    }
  }
}
