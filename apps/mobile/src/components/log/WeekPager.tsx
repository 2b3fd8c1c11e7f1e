import { useEffect, useMemo, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from 'react-native';

import { countWeeksBetween, DAYS_PER_WEEK, getWeekStart } from '@/utils/calendar';
import { addDays } from '@/utils/dates';

import { type CalendarProps, CalendarWeek, WeekdayLabels } from './CalendarWeek';

const EARLIER_PAGE_COUNT = 26;
const PAGE_ALIGNMENT_TOLERANCE = 0.01;

/** Page 0 is the current week. Swiping to a page selects the same weekday in it. */
export function WeekPager(calendar: CalendarProps) {
  const { selectedDate, today, firstWeekday, onChangePage } = calendar;
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);

  const currentWeekStart = getWeekStart(today, firstWeekday);
  const selectedWeekStart = getWeekStart(selectedDate, firstWeekday);
  // After travel to the west, `selectedDate` can be in the week after the current one.
  const selectedIndex = Math.max(countWeeksBetween(selectedWeekStart, currentWeekStart), 0);
  // The list never shrinks: the native view would clamp its offset and report that as a swipe.
  const minPageCount = selectedIndex + EARLIER_PAGE_COUNT;
  const [pageCount, setPageCount] = useState(minPageCount);
  if (pageCount < minPageCount) setPageCount(minPageCount);
  const weekStarts = useMemo(
    () =>
      Array.from({ length: pageCount }, (_, pageIndex) =>
        addDays(currentWeekStart, -pageIndex * DAYS_PER_WEEK),
      ),
    [currentWeekStart, pageCount],
  );

  const swipedOffsetRef = useRef<number>(null);
  useEffect(() => {
    const offset = selectedIndex * width;
    // Scrolling to the page that a swipe has just selected would interrupt the next swipe.
    if (offset !== swipedOffsetRef.current) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    swipedOffsetRef.current = null;
  }, [selectedIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const position = nativeEvent.contentOffset.x / width;
    const pageIndex = Math.round(position);
    if (pageIndex !== selectedIndex && Math.abs(position - pageIndex) < PAGE_ALIGNMENT_TOLERANCE) {
      swipedOffsetRef.current = pageIndex * width;
      onChangePage(addDays(selectedDate, (selectedIndex - pageIndex) * DAYS_PER_WEEK));
    }
  }

  return (
    <View>
      <WeekdayLabels weekStart={currentWeekStart} />
      <FlatList
        ref={listRef}
        aria-label="Weeks"
        data={weekStarts}
        keyExtractor={(weekStart) => weekStart}
        renderItem={({ item: weekStart }) => (
          <View style={{ width }}>
            <CalendarWeek weekStart={weekStart} {...calendar} />
          </View>
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={selectedIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        horizontal
        inverted
        pagingEnabled
      />
    </View>
  );
}
