import { createAccountStore } from './accountStore';

interface RecordSheetState {
  isOpen: boolean;
  /** The local date to which the sheet adds an entry; undefined for today. */
  date: string | undefined;
}

// An account store, so that the sheet closes on sign-out. None of its state is persisted.
export const useRecordSheetStore = createAccountStore<RecordSheetState>(
  () => ({ isOpen: false, date: undefined }),
  { name: 'record-sheet', version: 1, partialize: () => ({}) },
);

export function openRecordSheet(date?: string): void {
  useRecordSheetStore.setState({ isOpen: true, date });
}

export function closeRecordSheet(): void {
  useRecordSheetStore.setState({ isOpen: false });
}
