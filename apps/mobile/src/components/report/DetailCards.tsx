import { isPremiumRequiredError, useReportDetailsQuery } from '@/api/reports';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { ReportPeriod } from '@/utils/reportPeriods';

import { GutScoresCard } from './GutScoresCard';
import { LockedCards } from './LockedCards';
import { LowComfortCard } from './LowComfortCard';
import { MealTypesCard } from './MealTypesCard';
import { PatternsCard } from './PatternsCard';
import { ReportSkeleton } from './ReportSkeleton';
import { TopIngredientsCard } from './TopIngredientsCard';

export function DetailCards({ period }: { period: ReportPeriod }) {
  const { data: details, error, isLoading, refetch } = useReportDetailsQuery(period);
  useRefetchOnFocus(refetch);

  if (isPremiumRequiredError(error)) {
    return <LockedCards />;
  }
  if (isLoading) {
    return <ReportSkeleton label="Loading details" cardHeights={[330, 300]} />;
  }
  if (!details) {
    return <LoadErrorView onRetry={refetch} />;
  }
  return (
    <>
      <GutScoresCard scores={details.gutScores} period={period} />
      <PatternsCard report={details.patternReport} />
      <LowComfortCard days={details.lowComfortDays} unit={period.unit} />
      <MealTypesCard counts={details.mealTypes} />
      <TopIngredientsCard counts={details.topIngredients} />
    </>
  );
}
