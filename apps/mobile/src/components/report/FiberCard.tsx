import { Group, RoundedRect } from '@shopify/react-native-skia';

import type { DailySummary, ReportSummary } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme';
import { formatRange } from '@/utils/nutrition';
import { formatAverageFiber } from '@/utils/reports';
import { formatCount } from '@/utils/text';

import type { ChartScale } from './charts/chartScale';
import { DayChart } from './charts/DayChart';
import { ReportCard } from './ReportCard';

const AXIS_STEP_GRAMS = 20;
const MAX_BAR_WIDTH = 18;

function describeDay({ fiber, mealCount }: DailySummary): string {
  if (mealCount === 0) {
    return 'nothing logged';
  }
  return `${fiber ? formatRange(fiber, 'g') : 'no estimate'}, ${formatCount(mealCount, 'meal')}`;
}

function describeFiber(summary: ReportSummary, previousLabel: string): string {
  const { fiberDayCount, unestimatedMealCount, previous } = summary;
  return [
    fiberDayCount > 0 && `Average of ${formatCount(fiberDayCount, 'logged day')}.`,
    unestimatedMealCount > 0 &&
      `Leaves out ${formatCount(unestimatedMealCount, 'meal')} without an estimate.`,
    previous.averageFiber &&
      `It was ${formatAverageFiber(previous.averageFiber)} ${previousLabel}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface FiberCardProps {
  summary: ReportSummary;
  previousLabel: string;
}

export function FiberCard({ summary, previousLabel }: FiberCardProps) {
  const { colors } = useTheme();
  const { averageFiber, dailySummaries: days } = summary;

  if (!averageFiber) {
    return (
      <ReportCard title="Fiber">
        <AppText variant="bodySmall">
          {`No estimate for ${formatCount(summary.unestimatedMealCount, 'meal')}. Add ingredients with amounts to see your fiber.`}
        </AppText>
      </ReportCard>
    );
  }

  const average = formatAverageFiber(averageFiber);
  const description = describeFiber(summary, previousLabel);
  const maxGrams = Math.max(1, ...days.map(({ fiber }) => fiber?.max ?? 0));
  const axisMax = Math.ceil(maxGrams / AXIS_STEP_GRAMS) * AXIS_STEP_GRAMS;

  function renderBars({ columnWidth, getX, getY }: ChartScale) {
    const width = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH);
    return days.map(({ date, fiber }, index) => {
      if (!fiber) return null;
      // A narrow range is drawn as a dot, which must stay above the baseline.
      const rangeHeight = Math.max(getY(fiber.min) - getY(fiber.max), width);
      const rangeCenter = getY((fiber.min + fiber.max) / 2);
      const y = Math.min(rangeCenter - rangeHeight / 2, getY(0) - rangeHeight);
      const barProps = { x: getX(index) - width / 2, y, width, r: width / 2 };
      return (
        <Group key={date} color={colors.chartFiber}>
          <RoundedRect {...barProps} height={getY(0) - y} opacity={0.18} />
          <RoundedRect {...barProps} height={rangeHeight} />
        </Group>
      );
    });
  }

  return (
    <ReportCard
      title="Fiber"
      trailing={
        <AppText variant="bodySmall" tabular>
          <AppText variant="bodyStrong">{average}</AppText> a day
        </AppText>
      }
    >
      <DayChart
        label={`Fiber by day. ${average} a day. ${description}`}
        days={days}
        ticks={[0, axisMax / 2, axisMax]}
        describeDay={describeDay}
        renderMarks={renderBars}
      />
      <AppText variant="caption">{description}</AppText>
    </ReportCard>
  );
}
