import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_TARGET } from '@/theme';
import { type DateRange, DAYS_PER_WEEK, getWeekDates, isInRange } from '@/utils/calendar';

import { CalendarDay } from './CalendarDay';

export interface CalendarProps {
  selectedDate: string;
  today: string;
  firstWeekday: number;
  mealDates: Set<string>;
  gutRecordDates: Set<string>;
  onSelectDate: (date: string) => void;
  /** Called with the counterpart of `selectedDate` in the week or month that was paged to. */
  onChangePage: (date: string) => void;
}

interface CalendarWeekProps extends CalendarProps {
  weekStart: string;
  /** The days outside this range are blank. */
  visibleRange?: DateRange;
}

export function CalendarWeek({ weekStart, visibleRange, ...calendar }: CalendarWeekProps) {
  return (
    <View style={styles.row}>
      {getWeekDates(weekStart).map((date) =>
        visibleRange && !isInRange(date, visibleRange) ? (
          <View key={date} style={styles.column} />
        ) : (
          <CalendarDay
            key={date}
            date={date}
            today={calendar.today}
            isSelected={date === calendar.selectedDate}
            hasMeals={calendar.mealDates.has(date)}
            hasGutRecords={calendar.gutRecordDates.has(date)}
            onSelect={calendar.onSelectDate}
          />
        ),
      )}
    </View>
  );
}

export function WeekdayLabels({ weekStart }: { weekStart: string }) {
  return (
    <View aria-hidden style={styles.row}>
      {getWeekDates(weekStart).map((date) => (
        <AppText
          key={date}
          variant="captionStrong"
          color="textTertiary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.column}
        >
          {dayjs(date).format('dd').charAt(0)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '92%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignSelf: 'center',
  },
  column: { flex: 1 },
});
