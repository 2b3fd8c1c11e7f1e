import { NutritionCard } from '@/components/meal/NutritionCard';

import { EstimateStatus } from './EstimateStatus';
import type { MealPreview } from './useMealPreview';

const EMPTY_MESSAGES: Record<MealPreview['nutritionStatus'], string> = {
  ready: 'We have no figures for these ingredients. Try a suggested name, in grams.',
  loading: 'Adding it up…',
  unavailable: 'Ranges need a connection. They appear once the meal syncs.',
};

export function DraftNutrition({ preview }: { preview: MealPreview }) {
  const { meal, haveRowsChanged, nutritionStatus } = preview;
  const hasAmount = meal.ingredients.some((row) => row.amount !== null);

  return (
    <NutritionCard
      nutrition={meal.nutrition}
      coverage={meal.nutritionCoverage}
      emptyMessage={hasAmount ? EMPTY_MESSAGES[nutritionStatus] : undefined}
    >
      {meal.source === 'ai' && meal.nutrition && (
        <EstimateStatus isOutdated={meal.isNutritionOutdated} haveRowsChanged={haveRowsChanged} />
      )}
    </NutritionCard>
  );
}
