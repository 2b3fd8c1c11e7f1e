import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';
import { isInRange } from '@/utils/calendar';
import { addDays } from '@/utils/dates';
import { formatPeriod, type ReportPeriod } from '@/utils/reportPeriods';

interface PeriodSelectorProps {
  period: ReportPeriod;
  today: string;
  /** Receives a date in the period to show. */
  onSelectDate: (date: string) => void;
}

export function PeriodSelector({ period, today, onSelectDate }: PeriodSelectorProps) {
  const isCurrent = isInRange(today, period);
  const periodName = formatPeriod(period, today);
  const resetLabel = `Back to this ${period.unit}`;
  const title = (
    <AppText variant="bodyStrong" align="center" tabular maxFontSizeMultiplier={1.4}>
      {periodName}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevronLeft"
        label={`Previous ${period.unit}`}
        variant="plain"
        onPress={() => onSelectDate(addDays(period.startDate, -1))}
      />
      {isCurrent ? (
        <View style={styles.title}>{title}</View>
      ) : (
        <PressableScale
          aria-label={`${periodName}. ${resetLabel}`}
          onPress={() => onSelectDate(today)}
          style={styles.title}
        >
          {title}
          <AppText variant="captionStrong" color="brand" align="center" maxFontSizeMultiplier={1.4}>
            {resetLabel}
          </AppText>
        </PressableScale>
      )}
      <IconButton
        icon="chevronRight"
        label={`Next ${period.unit}`}
        variant="plain"
        disabled={isCurrent}
        onPress={() => onSelectDate(addDays(period.endDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
