import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import type { Food } from '@/api/generated';
import { Chip } from '@/components/ui/Chip';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { useIngredientSuggestions } from '@/hooks/useIngredientSuggestions';
import type { MealFormValues } from '@/state/meal-drafts/mealForm';
import { spacing } from '@/theme';

interface NameSuggestionsProps {
  form: UseFormReturn<MealFormValues>;
  rowIndex: number;
  onClose: () => void;
}

/** Belongs in the screen's footer, which stays above the keyboard. */
export function NameSuggestions({ form, rowIndex, onClose }: NameSuggestionsProps) {
  const rowPath = `ingredients.${rowIndex}` as const;
  const name = useWatch({ control: form.control, name: `${rowPath}.name` });
  const foods = useIngredientSuggestions(name);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', onClose);
    return () => subscription.remove();
  }, [onClose]);

  function selectFood(food: Food) {
    const { amount, unit } = form.getValues(rowPath);
    form.setValue(`${rowPath}.name`, food.name, { shouldValidate: true });
    if (amount === '' && unit === 'g') {
      form.setValue(`${rowPath}.amount`, `${food.gramsPerServing}`);
    }
    form.setFocus(`${rowPath}.amount`);
    onClose();
  }

  if (foods.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {foods.map((food) => (
        <Chip
          key={food.key}
          label={food.name}
          leading={<FoodIcon name={food.icon} size={20} />}
          onPress={() => selectFood(food)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    marginHorizontal: -spacing.screen,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
