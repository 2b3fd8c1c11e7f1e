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
    .map((entry) =>
      'eatenAt' in entry ? (
        <MealCard key={entry.id} meal={entry} />
      ) : (
        <GutRecordCard
          key={entry.id}
          record={entry}
          caption={`Private · ${formatTime(entry.recordedAt, entry.timezoneOffset)}`}
        />
      ),
    );
}
