import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showSuccessToast } from '@/components/ui/toasts';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';

const TOAST_TEXTS = { deleteMeal: 'Meal deleted', deleteGutRecord: 'Gut record deleted' };

/**
 * Deletes the entry that a screen shows, and closes the screen. `displayedEntry` outlives the
 * deletion, so that the screen does not change during its exit transition.
 */
export function useEntryDeletion<Entry extends { id: string }>(
  type: keyof typeof TOAST_TEXTS,
  entry: Entry | undefined,
) {
  const navigation = useNavigation();
  const [deletedEntry, setDeletedEntry] = useState<Entry>();

  function deleteEntry() {
    if (entry) {
      setDeletedEntry(entry);
      void enqueueOperation({ type, entryId: entry.id });
      showSuccessToast(TOAST_TEXTS[type]);
      navigation.goBack();
    }
  }

  return { displayedEntry: entry ?? deletedEntry, deleteEntry };
}
