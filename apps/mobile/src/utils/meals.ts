import type { Meal, MealIngredient, MealType, Unit } from '@/api/generated';

import { type EntryTime, toWallClock } from './dates';

export const MEAL_TYPE_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

const MAX_TITLE_INGREDIENT_COUNT = 3;

const MAIN_MEAL_HOURS: { mealType: MealType; startHour: number; endHour: number }[] = [
  { mealType: 'breakfast', startHour: 4, endHour: 11 },
  { mealType: 'lunch', startHour: 11, endHour: 15 },
  { mealType: 'dinner', startHour: 17, endHour: 22 },
];

export function getDefaultMealType({ instant, timezoneOffset }: EntryTime): MealType {
  const hour = toWallClock(instant, timezoneOffset).hour();
  const match = MAIN_MEAL_HOURS.find((hours) => hours.startHour <= hour && hour < hours.endHour);
  return match?.mealType ?? 'snack';
}

interface TitledMeal extends Pick<Meal, 'dishName' | 'mealType'> {
  ingredients?: { name: string }[];
}

export function getMealTitle({ dishName, mealType, ingredients = [] }: TitledMeal): string {
  const ingredientNames = ingredients
    .map(({ name }) => name.trim())
    .filter(Boolean)
    .slice(0, MAX_TITLE_INGREDIENT_COUNT);
  return dishName.trim() || ingredientNames.join(', ') || MEAL_TYPE_LABELS[mealType];
}

export function isCountUnit(unit: Unit): boolean {
  return unit === 'piece' || unit === 'serving';
}

/** Returns "150 g" or "2 pieces", or an empty string for a row without an amount. */
export function formatIngredientAmount({
  amount,
  unit,
}: Pick<MealIngredient, 'amount' | 'unit'>): string {
  if (amount === null) {
    return '';
  }
  const isPlural = amount !== 1 && isCountUnit(unit);
  return `${amount} ${unit}${isPlural ? 's' : ''}`;
}

export function hasPhoto(meal: { photoKey: string | null; localPhoto: string | null }): boolean {
  return meal.photoKey !== null || meal.localPhoto !== null;
}

/** Returns whether the meal has a photo whose estimate it does not use. */
export function canAnalyzePhoto(meal: Meal & { localPhoto: string | null }): boolean {
  return hasPhoto(meal) && (meal.source === 'manual' || meal.aiStatus !== 'done');
}
