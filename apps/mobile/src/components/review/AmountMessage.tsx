import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import type { RowValues } from '@/state/meal-drafts/mealForm';
import { spacing } from '@/theme';
import { parseAmountInput } from '@/utils/amountInput';
import { formatIngredientAmount } from '@/utils/meals';

interface AmountMessageProps extends Pick<RowValues, 'amount' | 'unit'> {
  errorMessage: string | undefined;
  onSelect: (amount: string) => void;
}

/** Shows the error of an amount field, and the two readings of an ambiguous amount. */
export function AmountMessage({ amount, unit, errorMessage, onSelect }: AmountMessageProps) {
  const parsedAmount = parseAmountInput(amount);
  const error = errorMessage ? <FieldError message={errorMessage} /> : null;

  if (parsedAmount.status !== 'ambiguous') return error;

  return (
    <View style={styles.question}>
      {error ?? <AppText variant="bodySmall">Which do you mean?</AppText>}
      <View style={styles.question}>
        {parsedAmount.candidates.map((candidate) => (
          <Chip
            key={candidate}
            label={formatIngredientAmount({ amount: candidate, unit })}
            tone="brand"
            onPress={() => onSelect(`${candidate}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
