import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DAYS_PER_WEEK } from '@/utils/calendar';

import type { ChartScale } from './chartScale';

const LABEL_WIDTH = 30;
const LABEL_HEIGHT = 20;

function AxisLabel({ text, left, top }: { text: string; left: number; top: number }) {
  return (
    <View style={[styles.label, { left, top }]}>
      <AppText variant="caption" tabular maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

export function ValueAxis({ ticks, scale }: { ticks: number[]; scale: ChartScale }) {
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          text={String(tick)}
          left={0}
          top={scale.getY(tick) - LABEL_HEIGHT / 2}
        />
      ))}
    </View>
  );
}

/** Labels each day of a week, and every seventh day of a month. */
export function DayAxis({ dates, scale }: { dates: string[]; scale: ChartScale }) {
  const isWeek = dates.length === DAYS_PER_WEEK;

  return (
    <View aria-hidden style={styles.dayAxis}>
      {dates.map(
        (date, index) =>
          (isWeek || index % DAYS_PER_WEEK === 0) && (
            <AxisLabel
              key={date}
              text={isWeek ? dayjs(date).format('dd').charAt(0) : dayjs(date).format('D')}
              left={scale.getX(index) - LABEL_WIDTH / 2}
              top={0}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: { width: LABEL_WIDTH, marginLeft: -6 },
  dayAxis: { height: LABEL_HEIGHT },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
