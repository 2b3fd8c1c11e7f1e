import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { MealDraft } from '@/state/meal-drafts/mealDraft';
import { updateDraft } from '@/state/meal-drafts/mealDraftStore';
import { createMealSchema, type MealFormValues } from '@/state/meal-drafts/mealForm';
import { hasPhoto } from '@/utils/meals';

/** Returns a form that starts from the draft's values and writes each change back to it. */
export function useMealForm({ baseMeal, localPhoto, values }: MealDraft) {
  const hasIngredient = values.ingredients.some((row) => row.name.trim() !== '');
  const isNameRequired = !hasIngredient && !hasPhoto({ ...baseMeal, localPhoto });
  const form = useForm<MealFormValues>({
    defaultValues: values,
    resolver: zodResolver(createMealSchema(isNameRequired), undefined, { raw: true }),
    mode: 'onTouched',
  });
  const { getFieldState, subscribe, trigger } = form;

  // react-hook-form validates only the field that changed, which would leave the name's error.
  useEffect(() => {
    if (!isNameRequired && getFieldState('dishName').invalid) void trigger('dishName');
  }, [getFieldState, isNameRequired, trigger]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (formState) => storeValues(baseMeal.id, formState.values),
      }),
    [baseMeal.id, subscribe],
  );

  return form;
}

function storeValues(mealId: string, values: MealFormValues): void {
  // react-hook-form mutates `values` in place, and also notifies when nothing has changed.
  updateDraft(mealId, (draft) =>
    JSON.stringify(values) === JSON.stringify(draft.values)
      ? {}
      : { values: structuredClone(values), hasUnsavedChanges: true },
  );
}
