import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EnterAnimation } from '@/components/ui/EnterAnimation';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme';
import { addMonths, getMonthRange, getMonthWeekStarts, getWeekStart } from '@/utils/calendar';

import { type CalendarProps, CalendarWeek, WeekdayLabels } from './CalendarWeek';

export function MonthCalendar(calendar: CalendarProps) {
  const { selectedDate, today, firstWeekday, onChangePage } = calendar;
  const month = getMonthRange(selectedDate);

  return (
    <EnterAnimation>
      <View style={styles.header}>
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          variant="plain"
          onPress={() => onChangePage(addMonths(selectedDate, -1))}
        />
        <AppText role="heading" variant="bodyStrong">
          {dayjs(selectedDate).format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon="chevronRight"
          label="Next month"
          variant="plain"
          disabled={month.endDate >= today}
          onPress={() => onChangePage(addMonths(selectedDate, 1))}
        />
      </View>
      <WeekdayLabels weekStart={getWeekStart(selectedDate, firstWeekday)} />
      <View style={styles.weeks}>
        {getMonthWeekStarts(selectedDate, firstWeekday).map((weekStart) => (
          <CalendarWeek key={weekStart} weekStart={weekStart} visibleRange={month} {...calendar} />
        ))}
      </View>
    </EnterAnimation>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  weeks: { gap: spacing.sm, paddingBottom: spacing.sm },
});
