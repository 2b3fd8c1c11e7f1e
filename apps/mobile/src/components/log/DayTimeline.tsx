import { EnterAnimation } from '@/components/ui/EnterAnimation';
import type { JournalGutRecord, JournalMeal } from '@/state/sync-queue/types';
import { formatTime } from '@/utils/dateFormat';

import { GutRecordCard } from './GutRecordCard';
import { MealCard } from './MealCard';

type JournalEntry = JournalMeal | JournalGutRecord;

function getTimestamp(entry: JournalEntry): number {
  return Date.parse('eatenAt' in entry ? entry.eatenAt : entry.recordedAt);
}

export function DayTimeline({ entries }: { entries: JournalEntry[] }) {
  return [...entries]
    .sort((first, second) => getTimestamp(first) - getTimestamp(second))
    .map((entry) => (
      <EnterAnimation key={entry.id}>
        {'eatenAt' in entry ? (
          <MealCard meal={entry} />
        ) : (
          <GutRecordCard
            record={entry}
            caption={`Private · ${formatTime(entry.recordedAt, entry.timezoneOffset)}`}
          />
        )}
      </EnterAnimation>
    ));
}
