import type { Food, MealIngredient } from '@/api/generated';

const LOW_CONFIDENCE_THRESHOLD = 0.6;

export type IngredientRow = Pick<MealIngredient, 'name' | 'amount' | 'unit'>;

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/** Compares what nutrition depends on, which excludes row order and letter case. */
export function haveSameRows(firstRows: IngredientRow[], secondRows: IngredientRow[]): boolean {
  const serializeRows = (rows: IngredientRow[]) =>
    JSON.stringify(
      rows.map(({ name, amount, unit }) => [normalizeName(name), amount, unit]).sort(),
    );
  return serializeRows(firstRows) === serializeRows(secondRows);
}

export function findRowByName<Row extends { name: string }>(rows: readonly Row[], name: string) {
  return rows.find((row) => normalizeName(row.name) === normalizeName(name));
}

/** Returns whether one of `rows` has the given name, or another name of the same catalog food. */
export function includesFood(rows: MealIngredient[], { name, ingredientKey }: MealIngredient) {
  const hasSameKey =
    ingredientKey !== null && rows.some((row) => row.ingredientKey === ingredientKey);
  return hasSameKey || findRowByName(rows, name) !== undefined;
}

/** Matches whole names and aliases only. The server also resolves plurals and modifiers. */
export function findFoodByName(foods: readonly Food[], name: string): Food | undefined {
  const normalizedName = normalizeName(name);
  return foods.find((food) =>
    [food.name, ...food.aliases].some((foodName) => normalizeName(foodName) === normalizedName),
  );
}

/** Adds the fields that the server derives, from a row that it resolved or else from `foods`. */
export function resolveRow(
  row: IngredientRow,
  resolvedRows: readonly MealIngredient[],
  foods: readonly Food[],
): MealIngredient {
  const resolvedRow = findRowByName(resolvedRows, row.name);
  if (resolvedRow) {
    return { ...resolvedRow, ...row };
  }
  const food = findFoodByName(foods, row.name);
  return {
    ...row,
    ingredientKey: food?.key ?? null,
    icon: food?.icon ?? null,
    aiSuggested: false,
    confidence: null,
  };
}

export function hasLowConfidence({ confidence }: MealIngredient): boolean {
  return confidence !== null && confidence < LOW_CONFIDENCE_THRESHOLD;
}

export function getDistinctPlants(rows: MealIngredient[], foods: readonly Food[]): string[] {
  const keys = new Set(rows.map((row) => row.ingredientKey));
  const plants = foods.flatMap((food) => (food.plant && keys.has(food.key) ? [food.plant] : []));
  return [...new Set(plants)].sort();
}
