import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DayContent } from '@/components/log/DayContent';
import { LogHeader } from '@/components/log/LogHeader';
import { MonthCalendar } from '@/components/log/MonthCalendar';
import { RejectedEntryLink } from '@/components/log/RejectedEntryLink';
import { WeekPager } from '@/components/log/WeekPager';
import { Screen } from '@/components/ui/Screen';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { DAYS_PER_WEEK, getEarlierDate, getMonthRange } from '@/utils/calendar';
import { addDays } from '@/utils/dates';

/** Covers the selected week and both of its neighbors, which a swipe reveals. */
function getWeekPagerRange(selectedDate: string) {
  return {
    startDate: addDays(selectedDate, -2 * DAYS_PER_WEEK),
    endDate: addDays(selectedDate, 2 * DAYS_PER_WEEK),
  };
}

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>) {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const dateParam = route.params?.date;
  const selectedDate = dateParam ?? today;
  useEffect(() => {
    // Without the parameter the Log follows midnight.
    if (dateParam === today) {
      navigation.setParams({ date: undefined });
    }
  }, [dateParam, navigation, today]);

  const { meals, records, refetch } = useJournal(
    isCalendarOpen ? getMonthRange(selectedDate) : getWeekPagerRange(selectedDate),
  );

  function selectDate(date: string) {
    navigation.setParams({ date });
    setIsCalendarOpen(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function changePage(date: string) {
    navigation.setParams({ date: getEarlierDate(date, today) });
  }

  function toggleCalendar() {
    setIsCalendarOpen(!isCalendarOpen);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const calendarProps = {
    selectedDate,
    today,
    firstWeekday,
    mealDates: new Set(meals.map((meal) => meal.localDate)),
    gutRecordDates: new Set(records.map((record) => record.localDate)),
    onSelectDate: selectDate,
    onChangePage: changePage,
  };

  return (
    <Screen
      header={
        <View style={styles.header}>
          <LogHeader
            selectedDate={selectedDate}
            today={today}
            isCalendarOpen={isCalendarOpen}
            onToggleCalendar={toggleCalendar}
            onSelectToday={() => selectDate(today)}
          />
          {!isCalendarOpen && <WeekPager {...calendarProps} />}
        </View>
      }
      padded={false}
      onRefresh={refetch}
      scrollRef={scrollRef}
    >
      {isCalendarOpen && <MonthCalendar {...calendarProps} />}
      <View style={styles.day}>
        <RejectedEntryLink selectedDate={selectedDate} onSelectDate={selectDate} />
        <DayContent date={selectedDate} isToday={selectedDate === today} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  day: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
