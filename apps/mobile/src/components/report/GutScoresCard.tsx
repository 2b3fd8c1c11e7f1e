import { useState } from 'react';

import type { GutScores } from '@/api/generated';
import { AddGutRecordButton } from '@/components/log/AddGutRecordButton';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/useToday';
import { isInRange } from '@/utils/calendar';
import type { ReportPeriod } from '@/utils/reportPeriods';
import { formatGutScore } from '@/utils/reports';
import { formatCount } from '@/utils/text';

import { ScoreChart } from './charts/ScoreChart';
import { ReportCard } from './ReportCard';

const SCALE_OPTIONS = [
  { value: 'comfort', label: 'Comfort' },
  { value: 'bloating', label: 'Bloating' },
  { value: 'stoolForm', label: 'Stool' },
] as const;

const SCALES = {
  comfort: { name: 'Comfort', ticks: [1, 3, 5], legend: '1 = very bad, 5 = great' },
  bloating: { name: 'Bloating', ticks: [0, 1, 2, 3], legend: '0 = none, 3 = strong' },
  stoolForm: {
    name: 'Stool form',
    ticks: [1, 4, 7],
    legend: '1 = hard, 4 = smooth, 7 = watery',
  },
};

export function GutScoresCard({ scores, period }: { scores: GutScores; period: ReportPeriod }) {
  const today = useToday();
  const [scaleKey, setScaleKey] = useState<keyof GutScores>('comfort');
  const { name, ticks, legend } = SCALES[scaleKey];
  const { average, days } = scores[scaleKey];
  const description =
    average === null
      ? `No ${name.toLowerCase()} scores in this ${period.unit}.`
      : `${name} averaged ${formatGutScore(average)} over ${formatCount(days.length, 'recorded day')}.\n${legend}`;

  return (
    <ReportCard title="Gut scores" isPrivate>
      <SegmentedControl
        label="Gut score"
        options={SCALE_OPTIONS}
        value={scaleKey}
        onChange={setScaleKey}
      />
      {days.length > 0 && (
        <ScoreChart
          label={`${name} by day. ${description}`}
          period={period}
          scores={days}
          ticks={ticks}
        />
      )}
      <AppText variant={days.length > 0 ? 'caption' : 'bodySmall'}>{description}</AppText>
      {days.length === 0 && isInRange(today, period) && <AddGutRecordButton date={today} isToday />}
    </ReportCard>
  );
}
