import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Notice } from '@/components/ui/Notice';
import { useJournal } from '@/hooks/useJournal';
import { openRecordSheet } from '@/state/recordSheetStore';

import { AddGutRecordButton } from './AddGutRecordButton';
import { DayTimeline } from './DayTimeline';
import { DayTotalsCard } from './DayTotalsCard';
import { EmptyDay } from './EmptyDay';
import { TimelineSkeleton } from './TimelineSkeleton';

export function DayContent({ date, isToday }: { date: string; isToday: boolean }) {
  const { meals, records, hasServerData, isLoading, refetch } = useJournal({
    startDate: date,
    endDate: date,
  });
  const entries = [...meals, ...records];
  const hasLoadFailed = !hasServerData && !isLoading;

  if (hasServerData && entries.length === 0) {
    return <EmptyDay date={date} isToday={isToday} />;
  }
  return (
    <>
      {isLoading && entries.length === 0 && <TimelineSkeleton hasTotals />}
      {hasLoadFailed && entries.length === 0 && <LoadErrorView onRetry={refetch} />}
      {hasLoadFailed && entries.length > 0 && (
        <Notice tone="neutral" message="This day hasn't loaded, so it may have more entries." />
      )}
      {meals.length > 0 && <DayTotalsCard meals={meals} />}
      <DayTimeline entries={entries} />
      <View>
        {!isToday && (
          <Button
            label="Add a meal"
            icon="plus"
            variant="text"
            color="brand"
            onPress={() => openRecordSheet(date)}
          />
        )}
        <AddGutRecordButton date={date} isToday={isToday} />
      </View>
    </>
  );
}
