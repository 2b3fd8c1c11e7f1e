import { Button } from '@/components/ui/Button';
import { EMPTY_SNAPSHOT, overlayGutRecords, overlayMeals } from '@/state/sync-queue/overlay';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import type { QueueState } from '@/state/sync-queue/types';

interface RejectedEntryLinkProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

function findOtherRejectedDate(state: QueueState, selectedDate: string): string | undefined {
  const entries = [
    ...overlayMeals(EMPTY_SNAPSHOT, state),
    ...overlayGutRecords(EMPTY_SNAPSHOT, state),
  ];
  return entries.find(
    ({ syncStatus, localDate }) => syncStatus === 'rejected' && localDate !== selectedDate,
  )?.localDate;
}

/** An entry saved offline can be rejected days later, when its day is no longer on screen. */
export function RejectedEntryLink({ selectedDate, onSelectDate }: RejectedEntryLinkProps) {
  const date = useSyncQueueStore((state) => findOtherRejectedDate(state, selectedDate));
  if (!date) {
    return null;
  }
  return (
    <Button
      label="Review an entry that didn't sync"
      icon="error"
      variant="secondary"
      size="compact"
      color="error"
      onPress={() => onSelectDate(date)}
    />
  );
}
