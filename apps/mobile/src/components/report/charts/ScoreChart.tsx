import { Circle, Group, Line, Path } from '@shopify/react-native-skia';

import type { DailyScore } from '@/api/generated';
import { useTheme } from '@/theme';
import { listDates, type ReportPeriod } from '@/utils/reportPeriods';
import { formatGutScore } from '@/utils/reports';

import { buildLinePath, type ChartScale } from './chartScale';
import { DayChart } from './DayChart';

const MARKER_RADII = { week: 6, month: 3.5 };

function describeDay({ score }: { score: DailyScore | undefined }): string {
  if (!score) {
    return 'not recorded';
  }
  const average = `score ${formatGutScore(score.average)}`;
  return score.min === score.max ? average : `${average} (${score.min} to ${score.max})`;
}

interface ScoreChartProps {
  label: string;
  period: ReportPeriod;
  scores: DailyScore[];
  ticks: number[];
}

/** A line through the daily averages. A band shows the spread of a day with several records. */
export function ScoreChart({ label, period, scores, ticks }: ScoreChartProps) {
  const { colors } = useTheme();
  const markerRadius = MARKER_RADII[period.unit];
  const days = listDates(period).map((date) => ({
    date,
    score: scores.find((score) => score.date === date),
  }));

  function renderLine(scale: ChartScale) {
    const averages = days.map(({ score }) => score?.average);
    return (
      <Group color={colors.gutData}>
        <Path
          path={buildLinePath(averages, scale)}
          style="stroke"
          strokeWidth={markerRadius / 2}
          strokeJoin="round"
        />
        {days.map(({ date, score }, index) => {
          if (!score) return null;
          const x = scale.getX(index);
          const center = { x, y: scale.getY(score.average) };
          return (
            <Group key={date}>
              <Line
                p1={{ x, y: scale.getY(score.min) }}
                p2={{ x, y: scale.getY(score.max) }}
                strokeWidth={2 * markerRadius}
                strokeCap="round"
                opacity={0.2}
              />
              <Circle c={center} r={markerRadius} />
              <Circle c={center} r={markerRadius * 0.55} color={colors.surface} />
            </Group>
          );
        })}
      </Group>
    );
  }

  return (
    <DayChart
      label={label}
      days={days}
      ticks={ticks}
      describeDay={describeDay}
      renderMarks={renderLine}
    />
  );
}
