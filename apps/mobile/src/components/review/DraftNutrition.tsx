import { NutritionCard } from '@/components/meal/NutritionCard';
import { describeMissingNutrition } from '@/utils/nutrition';

import { EstimateStatus } from './EstimateStatus';
import type { MealPreview } from './useMealPreview';

export function DraftNutrition({ preview }: { preview: MealPreview }) {
  const { meal, haveRowsChanged, nutritionStatus } = preview;

  return (
    <NutritionCard
      nutrition={meal.nutrition}
      coverage={meal.nutritionCoverage}
      emptyMessage={describeMissingNutrition(meal.ingredients, nutritionStatus)}
    >
      {meal.source === 'ai' && meal.nutrition && (
        <EstimateStatus isOutdated={meal.isNutritionOutdated} haveRowsChanged={haveRowsChanged} />
      )}
    </NutritionCard>
  );
}
