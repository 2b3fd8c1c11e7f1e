import type { Meal } from '@/api/generated';

import type { QueueItem, QueueState, SaveMealOperation, SyncOperation, SyncResult } from './types';

const MAX_ACKNOWLEDGEMENT_COUNT = 50;

export const EMPTY_QUEUE_STATE: QueueState = { items: [], acknowledgements: [], sequence: 0 };

export function findItem(state: QueueState, entryId: string): QueueItem | undefined {
  return state.items.find((item) => item.operation.entryId === entryId);
}

/** Returns false once a later operation on the same entry has replaced `item`. */
function isQueued(state: QueueState, item: QueueItem): boolean {
  return state.items.some(({ sequence }) => sequence === item.sequence);
}

export function requestsReanalysis(operation: SyncOperation | undefined): boolean {
  return (
    operation?.type === 'reanalyzeMeal' ||
    (operation?.type === 'saveMeal' && operation.shouldReanalyze)
  );
}

/** A save carries the whole entry, so `operation` replaces the entry's previous operation. */
export function addOperation(state: QueueState, operation: SyncOperation): QueueState {
  const previousItem = findItem(state, operation.entryId);
  const inheritsReanalysis =
    operation.type === 'saveMeal' && requestsReanalysis(previousItem?.operation);
  const item: QueueItem = {
    operation: inheritsReanalysis ? { ...operation, shouldReanalyze: true } : operation,
    sequence: state.sequence + 1,
    rejectionCode: null,
  };
  const otherItems = state.items.filter((otherItem) => otherItem !== previousItem);
  return { ...state, items: [...otherItems, item], sequence: item.sequence };
}

export function removeOperation(state: QueueState, entryId: string): QueueState {
  return { ...state, items: state.items.filter((item) => item.operation.entryId !== entryId) };
}

export function withMealChanges(operation: SaveMealOperation, changes: Partial<Meal>) {
  return { ...operation, meal: { ...operation.meal, ...changes } };
}

export function updateItem(
  state: QueueState,
  { sequence }: QueueItem,
  changes: Partial<QueueItem>,
): QueueState {
  const items = state.items.map((item) =>
    item.sequence === sequence ? { ...item, ...changes } : item,
  );
  return { ...state, items };
}

export function removeItem(state: QueueState, { sequence }: QueueItem): QueueState {
  return { ...state, items: state.items.filter((item) => item.sequence !== sequence) };
}

function addAcknowledgement(state: QueueState, result: SyncResult): QueueState {
  const sequence = state.sequence + 1;
  const acknowledgements = [
    ...state.acknowledgements.filter(({ entryId }) => entryId !== result.entryId),
    { ...result, sequence },
  ].slice(-MAX_ACKNOWLEDGEMENT_COUNT);
  return { ...state, acknowledgements, sequence };
}

function getMealSaves(state: QueueState, mealIds: string[]): QueueItem[] {
  return state.items.filter(
    ({ operation }) => operation.type === 'saveMeal' && mealIds.includes(operation.entryId),
  );
}

function getFollowUpOperation(
  state: QueueState,
  operation: SyncOperation,
  result: SyncResult,
): SyncOperation | null {
  if (operation.type === 'saveMeal' && result.kind === 'meal') {
    const needsReanalysis = operation.shouldReanalyze && result.entry?.isNutritionOutdated;
    return needsReanalysis ? { type: 'reanalyzeMeal', entryId: operation.entryId } : null;
  }
  if (operation.type === 'saveGutRecord' && result.entry) {
    const linksUnsavedMeal = getMealSaves(state, operation.request.mealIds).length > 0;
    return linksUnsavedMeal ? { ...operation, type: 'relinkGutRecord' } : null;
  }
  return null;
}

export function acknowledgeItem(
  state: QueueState,
  item: QueueItem,
  result: SyncResult,
): QueueState {
  if (!isQueued(state, item)) {
    // A reanalysis runs in parallel with writes, so its result can predate an acknowledged write.
    return item.operation.type === 'reanalyzeMeal' ? state : addAcknowledgement(state, result);
  }
  const nextState = addAcknowledgement(removeItem(state, item), result);
  const followUpOperation = getFollowUpOperation(nextState, item.operation, result);
  return followUpOperation ? addOperation(nextState, followUpOperation) : nextState;
}

/** A gut record waits for the meals that it links, except for those that the server rejected. */
export function isItemReady(state: QueueState, { operation, rejectionCode }: QueueItem): boolean {
  if (rejectionCode !== null) {
    return false;
  }
  if (operation.type === 'saveGutRecord') {
    const mealSaves = getMealSaves(state, operation.request.mealIds);
    return mealSaves.every((mealSave) => mealSave.rejectionCode !== null);
  }
  if (operation.type === 'relinkGutRecord') {
    return getMealSaves(state, operation.request.mealIds).length === 0;
  }
  return true;
}

/** Counts the entries whose latest change exists only on this device. */
export function countUnsyncedEntries(state: QueueState): number {
  return state.items.filter(
    ({ operation }) => operation.type !== 'reanalyzeMeal' && operation.type !== 'relinkGutRecord',
  ).length;
}

export function getLocalPhotos(state: QueueState): string[] {
  return state.items.flatMap(({ operation }) =>
    operation.type === 'saveMeal' && operation.localPhoto ? [operation.localPhoto] : [],
  );
}
