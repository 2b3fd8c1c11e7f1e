import type { GutRecord, GutRecordInput, Meal } from '@/api/generated';

export interface MealSave {
  /** The meal as it is displayed until the server acknowledges it. */
  meal: Meal;
  /** A photo path. The queue owns the file and deletes it once no operation refers to it. */
  localPhoto: string | null;
  shouldReanalyze: boolean;
}

export type SaveMealOperation = { type: 'saveMeal'; entryId: string } & MealSave;

export type SyncOperation =
  | SaveMealOperation
  | { type: 'reanalyzeMeal'; entryId: string }
  | { type: 'deleteMeal'; entryId: string }
  | { type: 'saveGutRecord'; entryId: string; request: GutRecordInput }
  /** Repeats an acknowledged save that links a meal which the server did not have yet. */
  | { type: 'relinkGutRecord'; entryId: string; request: GutRecordInput }
  | { type: 'deleteGutRecord'; entryId: string };

export interface QueueItem {
  operation: SyncOperation;
  /** Distinguishes the item in flight from a later item for the same entry. */
  sequence: number;
  /** The server's error code. A rejected item is not retried. */
  rejectionCode: string | null;
}

/** The server's copy of an entry after an operation; `entry` is null once it is deleted. */
export type SyncResult =
  | { kind: 'meal'; entryId: string; entry: Meal | null }
  | { kind: 'gutRecord'; entryId: string; entry: GutRecord | null };

export type Acknowledgement = SyncResult & { sequence: number };

export interface QueueState {
  /** At most one item per entry, oldest first. */
  items: QueueItem[];
  /** The latest results. They correct query data that was requested before they arrived. */
  acknowledgements: Acknowledgement[];
  /** A logical clock that advances on each enqueue and acknowledgement. */
  sequence: number;
}

/** Entries from the server, with the queue's `sequence` at the start of their request. */
export interface Snapshot<Entry> {
  results: Entry[];
  sequence: number;
}

export interface SyncState {
  syncStatus: 'synced' | 'pending' | 'rejected';
  rejectionCode: string | null;
}

export type JournalMeal = Meal &
  SyncState & {
    localPhoto: string | null;
    isReanalyzing: boolean;
  };

export type JournalGutRecord = GutRecord & SyncState;

export interface SyncTransport {
  /** Resolves to the photo key. */
  uploadPhoto(localPhoto: string): Promise<string>;
  saveMeal(meal: Meal): Promise<Meal>;
  reanalyzeMeal(mealId: string): Promise<Meal>;
  deleteMeal(mealId: string): Promise<void>;
  saveGutRecord(recordId: string, request: GutRecordInput): Promise<GutRecord>;
  deleteGutRecord(recordId: string): Promise<void>;
}
