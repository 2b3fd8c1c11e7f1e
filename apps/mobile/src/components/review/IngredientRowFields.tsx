import { useRef } from 'react';
import { type Control, useController, type UseFormSetFocus } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MealIngredient, Unit } from '@/api/generated';
import { ExplanationButton } from '@/components/evidence/ExplanationButton';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import type { MealFormValues } from '@/state/meal-drafts/mealForm';
import { spacing } from '@/theme';
import { isCountUnit } from '@/utils/meals';

import { AmountField } from './AmountField';
import { AmountMessage } from './AmountMessage';
import { IngredientTile } from './IngredientTile';
import { InlineTextInput } from './InlineTextInput';
import { NameCounter } from './NameCounter';
import { UnitSheet } from './UnitSheet';
import { useResolvedIngredient } from './useResolvedIngredient';

// Below this width, divided by the font scale, the amount moves under the name.
const MIN_SINGLE_LINE_WIDTH = 375;

interface IngredientRowFieldsProps {
  control: Control<MealFormValues>;
  setFocus: UseFormSetFocus<MealFormValues>;
  index: number;
  baseRows: MealIngredient[];
  onActiveRowChange: (index: number | null) => void;
  onExplain: (ingredient: MealIngredient) => void;
  onRemove: () => void;
}

export function IngredientRowFields({
  control,
  setFocus,
  index,
  baseRows,
  onActiveRowChange,
  onExplain,
  onRemove,
}: IngredientRowFieldsProps) {
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH;
  const unitSheet = useSheet();
  const isAmountTypedRef = useRef(false);
  const {
    field: { ref: nameRef, ...name },
    fieldState: { error: nameError },
  } = useController({ control, name: `ingredients.${index}.name` });
  const {
    field: { ref: amountRef, ...amount },
    fieldState: { error: amountError },
  } = useController({ control, name: `ingredients.${index}.amount` });
  const { field: unit } = useController({ control, name: `ingredients.${index}.unit` });
  const ingredient = useResolvedIngredient(name.value, baseRows);
  const rowLabel = ingredient.name || `ingredient ${index + 1}`;

  function changeAmount(text: string) {
    isAmountTypedRef.current = true;
    amount.onChange(text);
  }

  function changeUnit(newUnit: Unit) {
    // A prefilled 180 g must not become 180 pieces. An amount that the user typed stays.
    if (!isAmountTypedRef.current && isCountUnit(newUnit) !== isCountUnit(unit.value)) {
      amount.onChange(isCountUnit(newUnit) ? '1' : '');
    }
    unit.onChange(newUnit);
  }

  const amountField = (
    <AmountField
      ref={amountRef}
      rowLabel={rowLabel}
      value={amount.value}
      unit={unit.value}
      isInvalid={amountError !== undefined}
      onChangeText={changeAmount}
      onFocus={() => onActiveRowChange(null)}
      onBlur={amount.onBlur}
      onUnitPress={unitSheet.open}
    />
  );
  const explanationButton = ingredient.name !== '' && (
    <ExplanationButton ingredient={ingredient} onPress={() => onExplain(ingredient)} />
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IngredientTile ingredient={ingredient} />
        <View style={styles.texts}>
          <View style={styles.nameField}>
            <InlineTextInput
              ref={nameRef}
              variant="bodyStrong"
              aria-label={`Name of ingredient ${index + 1}`}
              placeholder="Ingredient"
              value={name.value}
              onChangeText={name.onChange}
              onFocus={() => onActiveRowChange(index)}
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`ingredients.${index}.amount`)}
              style={styles.nameInput}
            />
          </View>
          {isSingleLine && explanationButton && (
            <View style={styles.underName}>{explanationButton}</View>
          )}
        </View>
        {isSingleLine && amountField}
        <IconButton
          icon="close"
          label={`Remove ${rowLabel}`}
          variant="plain"
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      {!isSingleLine && (
        <View style={styles.secondLine}>
          <View style={styles.secondLineStart}>{explanationButton}</View>
          {amountField}
        </View>
      )}
      <NameCounter name={name.value} />
      {nameError?.message && <FieldError message={nameError.message} />}
      <AmountMessage
        amount={amount.value}
        unit={unit.value}
        errorMessage={amountError?.message}
        onSelect={amount.onChange}
      />
      <UnitSheet {...unitSheet.props} value={unit.value} onChange={changeUnit} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  texts: { flex: 1, paddingLeft: spacing.sm },
  nameInput: { paddingTop: 11, paddingBottom: 11 },
  // The touch targets of the name and the button under it overlap, with the name on top.
  nameField: { zIndex: 1 },
  underName: { marginTop: -20, marginBottom: -6 },
  secondLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondLineStart: { flex: 1 },
});
