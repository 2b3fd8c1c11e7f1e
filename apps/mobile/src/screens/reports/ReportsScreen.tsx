import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { reportKeys, useRefreshReports, useReportSummaryQuery } from '@/api/reports';
import { DetailCards } from '@/components/report/DetailCards';
import { LockedCards } from '@/components/report/LockedCards';
import { PeriodSelector } from '@/components/report/PeriodSelector';
import { ReportSkeleton } from '@/components/report/ReportSkeleton';
import { SummaryCards } from '@/components/report/SummaryCards';
import { UnsyncedNotice } from '@/components/report/UnsyncedNotice';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { isInRange } from '@/utils/calendar';
import { getReportPeriod, type PeriodUnit } from '@/utils/reportPeriods';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function ReportsScreen() {
  const queryClient = useQueryClient();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const isPremium = useIsPremium();
  const refreshReports = useRefreshReports();

  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null selects the current period, which then follows midnight.
  const [earlierDate, setEarlierDate] = useState<string | null>(null);
  const period = getReportPeriod(unit, earlierDate ?? today, firstWeekday);

  const { data: summary, isLoading, refetch } = useReportSummaryQuery(period);
  useRefetchOnFocus(refetch);

  useEffect(() => {
    if (!isPremium) {
      queryClient.removeQueries({ queryKey: reportKeys.details });
    }
  }, [isPremium, queryClient]);

  function selectDate(date: string) {
    const isCurrent = isInRange(today, getReportPeriod(unit, date, firstWeekday));
    setEarlierDate(isCurrent ? null : date);
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            variant="large"
            title="Reports"
            trailing={
              <SegmentedControl
                label="Report period"
                options={UNIT_OPTIONS}
                value={unit}
                onChange={setUnit}
                style={styles.unitSelector}
              />
            }
          />
          <PeriodSelector period={period} today={today} onSelectDate={selectDate} />
        </>
      }
      offlineMessage="Reports may be out of date."
      onRefresh={refreshReports}
      contentStyle={styles.content}
    >
      {summary || isLoading ? (
        <>
          <UnsyncedNotice />
          {summary ? (
            <SummaryCards summary={summary} unit={unit} />
          ) : (
            <ReportSkeleton label="Loading report" cardHeights={[130, 120, 280]} />
          )}
          {isPremium ? <DetailCards period={period} /> : <LockedCards />}
        </>
      ) : (
        <LoadErrorView onRetry={refetch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitSelector: { width: 140 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
