import { z } from 'zod';

import { type Meal, MealType, Unit } from '@/api/generated';
import { parseAmountInput } from '@/utils/amountInput';
import { createTextSchema, entryTimeSchema } from '@/utils/formSchemas';
import type { IngredientRow } from '@/utils/ingredientRows';

export const MAX_NAME_LENGTH = 100;
export const MAX_INGREDIENT_COUNT = 50;
const MAX_AMOUNT = 10_000;

const nameSchema = createTextSchema(MAX_NAME_LENGTH);

const amountSchema = z
  .string()
  .transform((text, context) => {
    const parsedAmount = parseAmountInput(text);
    if (parsedAmount.status === 'valid') {
      return parsedAmount.amount;
    }
    const isAmbiguous = parsedAmount.status === 'ambiguous';
    context.addIssue(isAmbiguous ? 'Choose the amount you mean.' : 'Enter a number, like 1.5.');
    return z.NEVER;
  })
  .pipe(
    z
      .number()
      .positive('Enter more than 0, or leave it empty.')
      .max(MAX_AMOUNT, `Enter up to ${MAX_AMOUNT}.`)
      .nullable(),
  );

const rowSchema = z
  .object({ name: nameSchema, amount: amountSchema, unit: z.enum(Unit) })
  .refine((row) => row.name !== '' || row.amount === null, {
    path: ['name'],
    message: 'Name this ingredient.',
  });

const mealSchema = z.object({
  dishName: nameSchema,
  mealType: z.enum(MealType),
  time: entryTimeSchema,
  ingredients: z.array(rowSchema),
});

/** The text in the form's fields. */
export type MealFormValues = z.input<typeof mealSchema>;
export type RowValues = MealFormValues['ingredients'][number];

export const EMPTY_ROW_VALUES: RowValues = { name: '', amount: '', unit: 'g' };

export function createMealSchema(isNameRequired: boolean) {
  return mealSchema.refine((meal) => !isNameRequired || meal.dishName !== '', {
    path: ['dishName'],
    message: 'Add a name, a photo or an ingredient.',
  });
}

/** Omits unnamed rows, and reads an amount that is not valid yet as no amount. */
export function parseRows(rows: RowValues[]): IngredientRow[] {
  return rows.flatMap((row) => {
    const name = nameSchema.safeParse(row.name).data;
    const amount = amountSchema.safeParse(row.amount).data ?? null;
    return name ? [{ name, amount, unit: row.unit }] : [];
  });
}

export function toRowValues({ name, amount, unit }: IngredientRow): RowValues {
  return { name, amount: amount === null ? '' : `${amount}`, unit };
}

export function toFormValues(meal: Meal): MealFormValues {
  const rows = meal.ingredients.map(toRowValues);
  return {
    dishName: meal.dishName,
    mealType: meal.mealType,
    time: { instant: meal.eatenAt, timezoneOffset: meal.timezoneOffset },
    ingredients: rows.length > 0 ? rows : [EMPTY_ROW_VALUES],
  };
}
