import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MealType } from '@/api/generated';
import { DateTimeField } from '@/components/date-time/DateTimeField';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { MealFormValues } from '@/state/meal-drafts/mealForm';
import { spacing } from '@/theme';
import type { EntryTime } from '@/utils/dates';
import { getDefaultMealType, MEAL_TYPE_LABELS } from '@/utils/meals';

import { InlineTextInput } from './InlineTextInput';
import { NameCounter } from './NameCounter';

const MEAL_TYPE_OPTIONS = Object.values(MealType).map((value) => ({
  value,
  label: MEAL_TYPE_LABELS[value],
}));

interface MealFieldsProps {
  form: UseFormReturn<MealFormValues>;
  onNameFocus: () => void;
}

export function MealFields({ form, onNameFocus }: MealFieldsProps) {
  const { control, setFocus } = form;
  const {
    field: { ref: nameRef, ...name },
    fieldState: { error },
  } = useController({ control, name: 'dishName' });
  const { field: time } = useController({ control, name: 'time' });
  const { field: mealType } = useController({ control, name: 'mealType' });

  function changeTime(newTime: EntryTime) {
    // A type that differs from the default is the user's choice, and stays.
    if (mealType.value === getDefaultMealType(time.value)) {
      mealType.onChange(getDefaultMealType(newTime));
    }
    time.onChange(newTime);
  }

  return (
    <View>
      <View style={styles.nameRow}>
        <View style={styles.nameField}>
          <InlineTextInput
            ref={nameRef}
            variant="title"
            aria-label="Dish name"
            placeholder="Name this meal"
            value={name.value}
            onChangeText={name.onChange}
            onFocus={onNameFocus}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            style={styles.nameInput}
          />
        </View>
        <IconButton
          icon="edit"
          label="Rename dish"
          variant="plain"
          onPress={() => setFocus('dishName')}
        />
      </View>
      <NameCounter name={name.value} />
      {error?.message && <FieldError message={error.message} />}
      <View style={styles.timeField}>
        <DateTimeField label="Meal time" value={time.value} onChange={changeTime} />
      </View>
      <SegmentedControl
        label="Meal type"
        options={MEAL_TYPE_OPTIONS}
        value={mealType.value}
        onChange={mealType.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', marginRight: -spacing.sm },
  nameField: { flex: 1 },
  nameInput: { paddingTop: 7, paddingBottom: 6 },
  timeField: { marginTop: -spacing.sm },
});
