import type { Meal, NutrientRange } from '@/api/generated';

import { formatCount } from './text';

export interface DayTotals {
  mealCount: number;
  /** Null when no meal has a fiber range. */
  fiber: NutrientRange | null;
  /** Null when no meal lists its ingredients. */
  plantCount: number | null;
  /** Null when the totals cover every meal in full. */
  coverageNote: string | null;
}

function addRanges(first: NutrientRange, second: NutrientRange): NutrientRange {
  return { min: first.min + second.min, max: first.max + second.max };
}

function describeCoverage(meals: Meal[]): string | null {
  const coveredMeals = meals.filter((meal) => meal.nutrition?.fiber);
  if (coveredMeals.length === 0) {
    return 'No fiber estimate for this day';
  }
  const partialCount = coveredMeals.filter(
    ({ nutritionCoverage }) =>
      nutritionCoverage.fiberCoveredCount < nutritionCoverage.ingredientCount,
  ).length;
  const outdatedCount = coveredMeals.filter((meal) => meal.isNutritionOutdated).length;
  if (coveredMeals.length === meals.length && partialCount === 0 && outdatedCount === 0) {
    return null;
  }
  return [
    `Based on ${coveredMeals.length} of ${formatCount(meals.length, 'meal')}`,
    partialCount > 0 && `${partialCount} only in part`,
    outdatedCount > 0 && `${outdatedCount} may be outdated`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function calculateDayTotals(meals: Meal[]): DayTotals {
  const fiberRanges = meals.flatMap((meal) => meal.nutrition?.fiber ?? []);
  const hasIngredients = meals.some((meal) => meal.ingredients.length > 0);
  return {
    mealCount: meals.length,
    fiber: fiberRanges.length > 0 ? fiberRanges.reduce(addRanges) : null,
    plantCount: hasIngredients ? new Set(meals.flatMap((meal) => meal.plants)).size : null,
    coverageNote: describeCoverage(meals),
  };
}
