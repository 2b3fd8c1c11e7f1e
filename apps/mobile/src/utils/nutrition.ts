import type { MealIngredient, NutrientRange, NutritionCoverage } from '@/api/generated';

export type NutritionStatus = 'ready' | 'loading' | 'unavailable';

const MISSING_NUTRITION_MESSAGES: Record<NutritionStatus, string> = {
  ready: 'We have no figures for these ingredients. Try a suggested name, in grams.',
  loading: 'Adding it up…',
  unavailable: 'Ranges need a connection. They appear once the meal syncs.',
};

export function describeMissingNutrition(rows: MealIngredient[], status: NutritionStatus): string {
  const hasAmount = rows.some((row) => row.amount !== null);
  return hasAmount ? MISSING_NUTRITION_MESSAGES[status] : 'Add ingredients with their amounts.';
}

/** Returns "10–18", or "10–18 g" with `unit`. Equal bounds are written once. */
export function formatRange({ min, max }: NutrientRange, unit?: string): string {
  const bounds = min === max ? `${min}` : `${min}–${max}`;
  return unit ? `${bounds} ${unit}` : bounds;
}

/** Returns null when every range includes every ingredient. */
export function formatCoverage(coverage: NutritionCoverage): string | null {
  const { ingredientCount, coveredCount, fiberCoveredCount } = coverage;
  const isFiberPartial = fiberCoveredCount > 0 && fiberCoveredCount < coveredCount;
  if (coveredCount < ingredientCount) {
    const fiberSuffix = isFiberPartial ? `, fiber on ${fiberCoveredCount}` : '';
    return `Based on ${coveredCount} of ${ingredientCount} ingredients${fiberSuffix}`;
  }
  return isFiberPartial
    ? `Fiber is based on ${fiberCoveredCount} of ${ingredientCount} ingredients`
    : null;
}
