import { Canvas, Rect, RoundedRect } from '@shopify/react-native-skia';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { triggerHaptic } from '@/components/ui/haptics';
import { spacing, useTheme } from '@/theme';

import { DayAxis, ValueAxis } from './ChartAxes';
import { type ChartScale, createChartScale, PLOT_HEIGHT } from './chartScale';
import { ChartTooltip } from './ChartTooltip';

// A drag selects days only if it starts horizontally; a vertical one scrolls the screen.
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

interface DayChartProps<Day> {
  /** The accessible name, which includes the text summary. */
  label: string;
  days: Day[];
  ticks: number[];
  describeDay: (day: Day) => string;
  /** Returns Skia elements. They cannot read React context, such as the theme. */
  renderMarks: (scale: ChartScale) => ReactNode;
}

/** A chart with one column per day. A touch or a screen reader's swipe selects a day. */
export function DayChart<Day extends { date: string }>(props: DayChartProps<Day>) {
  const { label, days, ticks, describeDay, renderMarks } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const dates = days.map(({ date }) => date);
  const scale = createChartScale(width, dates.length, ticks);
  const lastIndex = dates.length - 1;
  const selectedIndex = dates.findIndex((date) => date === selectedDate);
  const selectedDay = days[selectedIndex];
  const selectionText =
    selectedDay && `${dayjs(selectedDay.date).format('ddd, MMM D')}: ${describeDay(selectedDay)}`;

  function selectDay(dayIndex: number) {
    const date = dates[Math.min(Math.max(dayIndex, 0), lastIndex)];
    if (date !== selectedDate) {
      triggerHaptic('selection');
      setSelectedDate(date);
    }
  }

  function handleTouch({ x }: { x: number }) {
    selectDay(Math.floor(x / scale.columnWidth));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLDS)
      .failOffsetY(DRAG_THRESHOLDS)
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <View style={styles.chart}>
      <ValueAxis ticks={ticks} scale={scale} />
      <View style={styles.plotColumn}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={dates.length}
            aria-valuenow={selectedIndex + 1}
            aria-valuetext={selectionText ?? 'No day selected'}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={handleAccessibilityAction}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            <Canvas style={styles.canvas}>
              {selectedDay && (
                <RoundedRect
                  x={selectedIndex * scale.columnWidth}
                  y={0}
                  width={scale.columnWidth}
                  height={PLOT_HEIGHT}
                  r={spacing.sm}
                  color={colors.surfaceInset}
                />
              )}
              {ticks.map((tick) => (
                <Rect
                  key={tick}
                  x={0}
                  y={scale.getY(tick)}
                  width={width}
                  height={1}
                  color={colors.border}
                />
              ))}
              {width > 0 && renderMarks(scale)}
            </Canvas>
            {selectionText && (
              <ChartTooltip text={selectionText} position={selectedIndex / lastIndex} />
            )}
          </View>
        </GestureDetector>
        <DayAxis dates={dates} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', paddingTop: spacing.md },
  plotColumn: { flex: 1 },
  canvas: { height: PLOT_HEIGHT },
});
