import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Meal, MealIngredient } from '@/api/generated';
import { ExplanationButton } from '@/components/evidence/ExplanationButton';
import { ExplanationSheet } from '@/components/evidence/ExplanationSheet';
import { IngredientsHeading } from '@/components/review/IngredientsHeading';
import { IngredientTile } from '@/components/review/IngredientTile';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/theme';
import { formatIngredientAmount } from '@/utils/meals';

export function MealIngredients({ meal }: { meal: Meal }) {
  const [explainedIngredient, setExplainedIngredient] = useState<MealIngredient | null>(null);

  if (meal.ingredients.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <IngredientsHeading plantCount={meal.plants.length} />
      <ListCard>
        {meal.ingredients.map((ingredient, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <IngredientTile ingredient={ingredient} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{ingredient.name}</AppText>
              <View style={styles.explanationButton}>
                <ExplanationButton
                  ingredient={ingredient}
                  onPress={() => setExplainedIngredient(ingredient)}
                />
              </View>
            </View>
            <AppText variant="bodySmallStrong" color="textSecondary" tabular>
              {formatIngredientAmount(ingredient)}
            </AppText>
          </View>
        ))}
      </ListCard>
      <ExplanationSheet
        ingredient={explainedIngredient}
        onClose={() => setExplainedIngredient(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingTop: spacing.md },
  // The margin offsets the padding that gives the button its touch target.
  explanationButton: { marginTop: -spacing.md },
});
