import { useState } from 'react';

import type { LowComfortDay } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PeriodUnit } from '@/utils/reportPeriods';

import { LowComfortDayRow } from './LowComfortDayRow';
import { ReportCard } from './ReportCard';

const COLLAPSED_DAY_COUNT = 3;

export function LowComfortCard({ days, unit }: { days: LowComfortDay[]; unit: PeriodUnit }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);

  return (
    <ReportCard title="Near low-comfort days" isPrivate>
      {days.length === 0 && (
        <AppText variant="bodySmall">{`No low comfort recorded in this ${unit}.`}</AppText>
      )}
      {visibleDays.map((day) => (
        <LowComfortDayRow key={day.date} day={day} />
      ))}
      {days.length > COLLAPSED_DAY_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer days' : `Show all ${days.length} days`}
          variant="text"
          size="compact"
          color="gutData"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ReportCard>
  );
}
