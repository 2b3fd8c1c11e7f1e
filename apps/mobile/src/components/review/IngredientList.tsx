import { memo, useState } from 'react';
import { type Control, useFieldArray, type UseFormSetFocus } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { MealIngredient } from '@/api/generated';
import { ExplanationSheet } from '@/components/evidence/ExplanationSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import {
  EMPTY_ROW_VALUES,
  MAX_INGREDIENT_COUNT,
  type MealFormValues,
} from '@/state/meal-drafts/mealForm';
import { spacing } from '@/theme';

import { IngredientRowFields } from './IngredientRowFields';

interface IngredientListProps {
  control: Control<MealFormValues>;
  setFocus: UseFormSetFocus<MealFormValues>;
  /** The rows that the server has already resolved. */
  baseRows: MealIngredient[];
  /** Called with the index of the row whose name is being edited, or with null. */
  onActiveRowChange: (index: number | null) => void;
}

/** Memoized, because its screen renders on each keystroke. Every prop must keep its identity. */
export const IngredientList = memo(function IngredientList(props: IngredientListProps) {
  const { control, onActiveRowChange } = props;
  const { fields, append, remove } = useFieldArray({ control, name: 'ingredients' });
  const [explainedIngredient, setExplainedIngredient] = useState<MealIngredient | null>(null);
  const isFull = fields.length >= MAX_INGREDIENT_COUNT;

  function removeRow(index: number) {
    onActiveRowChange(null);
    remove(index);
  }

  return (
    <>
      <ListCard style={styles.card}>
        {fields.map((field, index) => (
          <IngredientRowFields
            key={field.id}
            {...props}
            index={index}
            onExplain={setExplainedIngredient}
            onRemove={() => removeRow(index)}
          />
        ))}
        <Button
          label={isFull ? `Up to ${MAX_INGREDIENT_COUNT} ingredients` : 'Add ingredient'}
          icon="plus"
          variant="text"
          color="brand"
          disabled={isFull}
          onPress={() =>
            append(EMPTY_ROW_VALUES, { focusName: `ingredients.${fields.length}.name` })
          }
          style={styles.addButton}
        />
      </ListCard>
      <ExplanationSheet
        ingredient={explainedIngredient}
        onClose={() => setExplainedIngredient(null)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingLeft: 10, paddingRight: spacing.md },
  addButton: { marginTop: spacing.xs },
});
