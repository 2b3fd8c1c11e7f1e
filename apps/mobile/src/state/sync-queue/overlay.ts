import type { GutRecord, GutRecordInput, Meal } from '@/api/generated';
import { toLocalDate } from '@/utils/dates';

import { findItem, requestsReanalysis } from './queueState';
import type {
  JournalGutRecord,
  JournalMeal,
  QueueItem,
  QueueState,
  Snapshot,
  SyncState,
} from './types';

export const EMPTY_SNAPSHOT: Snapshot<never> = { results: [], sequence: 0 };

function indexById<Entry extends { id: string }>(entries: Entry[]) {
  return new Map<string, Entry | null>(entries.map((entry) => [entry.id, entry]));
}

function getSyncState(item: QueueItem | undefined): SyncState {
  if (item?.operation.type !== 'saveMeal' && item?.operation.type !== 'saveGutRecord') {
    return { syncStatus: 'synced', rejectionCode: null };
  }
  const { rejectionCode } = item;
  return { syncStatus: rejectionCode === null ? 'pending' : 'rejected', rejectionCode };
}

function toJournalMeal(meal: Meal, item: QueueItem | undefined): JournalMeal {
  const save = item?.operation.type === 'saveMeal' ? item.operation : undefined;
  return {
    ...meal,
    ...getSyncState(item),
    localPhoto: save?.localPhoto ?? null,
    isReanalyzing: requestsReanalysis(item?.operation),
  };
}

function createGutRecordPreview(id: string, request: GutRecordInput): GutRecord {
  const localDate = toLocalDate(request.recordedAt, request.timezoneOffset);
  return { id, localDate, stoolForm: null, bloating: null, comfort: null, note: null, ...request };
}

function isMealDeleted(state: QueueState, mealId: string): boolean {
  return (
    findItem(state, mealId)?.operation.type === 'deleteMeal' ||
    state.acknowledgements.some(({ entryId, entry }) => entryId === mealId && entry === null)
  );
}

/**
 * Applies to `snapshot` the acknowledgements that it predates, then the queued operations.
 * The result includes changed meals of every date; the caller filters it.
 */
export function overlayMeals(snapshot: Snapshot<Meal>, state: QueueState): JournalMeal[] {
  const mealsById = indexById(snapshot.results);
  for (const { kind, entryId, entry, sequence } of state.acknowledgements) {
    if (kind === 'meal' && sequence > snapshot.sequence) {
      mealsById.set(entryId, entry);
    }
  }
  for (const { operation } of state.items) {
    if (operation.type === 'saveMeal') {
      mealsById.set(operation.entryId, operation.meal);
    } else if (operation.type === 'deleteMeal') {
      mealsById.set(operation.entryId, null);
    }
  }
  return [...mealsById.values()]
    .filter((meal) => meal !== null)
    .map((meal) => toJournalMeal(meal, findItem(state, meal.id)));
}

/** The counterpart of `overlayMeals`. It also drops links to deleted meals, as the server does. */
export function overlayGutRecords(
  snapshot: Snapshot<GutRecord>,
  state: QueueState,
): JournalGutRecord[] {
  const recordsById = indexById(snapshot.results);
  for (const { kind, entryId, entry, sequence } of state.acknowledgements) {
    if (kind === 'gutRecord' && sequence > snapshot.sequence) {
      recordsById.set(entryId, entry);
    }
  }
  for (const { operation } of state.items) {
    const { entryId } = operation;
    if (operation.type === 'saveGutRecord' || operation.type === 'relinkGutRecord') {
      recordsById.set(entryId, createGutRecordPreview(entryId, operation.request));
    } else if (operation.type === 'deleteGutRecord') {
      recordsById.set(entryId, null);
    }
  }
  return [...recordsById.values()]
    .filter((record) => record !== null)
    .map((record) => ({
      ...record,
      ...getSyncState(findItem(state, record.id)),
      mealIds: record.mealIds.filter((mealId) => !isMealDeleted(state, mealId)),
    }));
}
