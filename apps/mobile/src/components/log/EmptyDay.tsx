import { StateView } from '@/components/ui/StateView';
import { useHasMeals } from '@/hooks/useJournalMeals';
import { openRecordSheet } from '@/state/recordSheetStore';

import { AddGutRecordButton } from './AddGutRecordButton';
import { TimelineSkeleton } from './TimelineSkeleton';

const TEXTS = {
  firstUse: {
    title: 'Nothing here yet',
    message: 'Your meals and gut records show up day by day.',
  },
  today: { title: 'A fresh day', message: "Record a meal whenever you're ready." },
  pastDay: { title: 'Nothing on this day', message: 'You can still add what you remember.' },
};

export function EmptyDay({ date, isToday }: { date: string; isToday: boolean }) {
  const hasMeals = useHasMeals();
  const dayTexts = isToday ? TEXTS.today : TEXTS.pastDay;

  if (hasMeals === undefined) {
    return <TimelineSkeleton hasTotals />;
  }
  return (
    <StateView
      {...(hasMeals ? dayTexts : TEXTS.firstUse)}
      action={{
        label: hasMeals ? 'Add a meal' : 'Record your first meal',
        onPress: () => openRecordSheet(date),
      }}
    >
      <AddGutRecordButton date={date} isToday={isToday} />
    </StateView>
  );
}
