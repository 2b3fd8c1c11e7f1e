import type { NutrientRange, NutritionCoverage } from '@/api/generated';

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
