import { getErrorMessage } from '@/api/errorMessages';
import { useReanalyzeMeal } from '@/api/meals';
import { AnalysisButton } from '@/components/meal/AnalysisButton';
import { FieldError } from '@/components/ui/FieldError';
import type { JournalMeal } from '@/state/sync-queue/types';

export function UpdateNutritionButton({ meal }: { meal: JournalMeal }) {
  const reanalysis = useReanalyzeMeal(meal.id);

  // The server can estimate only the rows that it has.
  if (meal.syncStatus === 'rejected' || (meal.syncStatus === 'pending' && !meal.isReanalyzing)) {
    return null;
  }
  return (
    <>
      <AnalysisButton
        label="Update"
        isPending={meal.isReanalyzing || reanalysis.isPending}
        onPress={reanalysis.mutate}
      />
      {reanalysis.isError && <FieldError message={getErrorMessage(reanalysis.error)} />}
    </>
  );
}
