import dayjs from 'dayjs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { triggerHaptic } from '@/components/ui/haptics';
import { PressableScale } from '@/components/ui/PressableScale';
import { createStyleHook, radius } from '@/theme';

const CIRCLE_SIZE = 38;
const MARK_SIZE = 5;

interface CalendarDayProps {
  date: string;
  today: string;
  isSelected: boolean;
  hasMeals: boolean;
  hasGutRecords: boolean;
  onSelect: (date: string) => void;
}

export function CalendarDay(props: CalendarDayProps) {
  const { date, today, isSelected, hasMeals, hasGutRecords, onSelect } = props;
  const styles = useStyles();
  const labelParts = [
    dayjs(date).format('dddd, MMMM D'),
    date === today && 'today',
    hasMeals && 'has meals',
    hasGutRecords && 'has gut records',
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      // After travel to the west, an entry can have a date that is later than today.
      disabled={date > today && !hasMeals && !hasGutRecords}
      onPress={() => {
        triggerHaptic('selection');
        onSelect(date);
      }}
      style={styles.day}
    >
      <View style={[styles.circle, date === today && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="button"
          color={isSelected ? 'background' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
          tabular
        >
          {dayjs(date).date()}
        </AppText>
      </View>
      <View style={styles.marks}>
        {hasMeals && <View style={styles.mealMark} />}
        {hasGutRecords && <View style={styles.gutRecordMark} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.textPrimary },
  selected: { backgroundColor: colors.textPrimary },
  marks: { height: MARK_SIZE, flexDirection: 'row', gap: 3 },
  // The marks differ in shape too, so that color is not the only signal.
  mealMark: { width: MARK_SIZE, borderRadius: radius.round, backgroundColor: colors.brand },
  gutRecordMark: { width: MARK_SIZE, backgroundColor: colors.gutData },
}));
