import { NutritionCard } from '@/components/meal/NutritionCard';
import { AppText } from '@/components/ui/AppText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';

import type { MealPreview } from './useMealPreview';

function getEmptyMessage({ meal, nutritionStatus }: MealPreview): string | undefined {
  if (meal.ingredients.every((row) => row.amount === null)) {
    return undefined;
  }
  return {
    ready: 'We have no figures for these ingredients. Try a suggested name, in grams.',
    loading: 'Adding it up…',
    unavailable: 'Ranges need a connection. They appear once the meal syncs.',
  }[nutritionStatus];
}

function getReanalysisMessage(remainingCount: number | undefined, isOnline: boolean): string {
  if (remainingCount === 0) {
    return 'No analyses left today. You can save now and update the ranges after midnight.';
  }
  if (!isOnline) {
    return "Once you're back online, AI updates the ranges. That uses 1 analysis.";
  }
  const quotaSuffix = remainingCount === undefined ? '' : ` (${remainingCount} left today)`;
  return `When you save, AI updates the ranges. That uses 1 analysis${quotaSuffix}.`;
}

export function DraftNutrition({ preview }: { preview: MealPreview }) {
  const { meal, haveRowsChanged } = preview;
  const remainingCount = useRemainingAnalysisCount();
  const isOnline = useIsOnline();

  return (
    <NutritionCard
      nutrition={meal.nutrition}
      coverage={meal.nutritionCoverage}
      isOutdated={meal.isNutritionOutdated}
      emptyMessage={getEmptyMessage(preview)}
    >
      {meal.isNutritionOutdated && haveRowsChanged && (
        <AppText variant="bodySmall">{getReanalysisMessage(remainingCount, isOnline)}</AppText>
      )}
    </NutritionCard>
  );
}
