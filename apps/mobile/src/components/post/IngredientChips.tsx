import { StyleSheet, View } from 'react-native';

import { useHasEvidence } from '@/api/evidence';
import type { PostIngredient } from '@/api/generated';
import { Chip } from '@/components/ui/Chip';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { formatIngredientAmount } from '@/utils/meals';

const ICON_SIZE = 18;
const CHIP_GAP = 6;

function formatIngredient(ingredient: PostIngredient): string {
  return [ingredient.name, formatIngredientAmount(ingredient)].filter(Boolean).join(' · ');
}

interface IngredientChipsProps {
  ingredients: readonly PostIngredient[];
  /** Shows this many names without their amounts, then the number of other ingredients. */
  maxCount?: number;
}

export function IngredientChips({ ingredients, maxCount }: IngredientChipsProps) {
  const shownIngredients = ingredients.slice(0, maxCount);
  const otherCount = ingredients.length - shownIngredients.length;
  if (ingredients.length === 0) return null;

  return (
    <View style={[styles.chips, styles.staticChips]}>
      {shownIngredients.map((ingredient, index) => (
        <Chip
          key={index}
          label={maxCount ? ingredient.name : formatIngredient(ingredient)}
          leading={<FoodIcon name={ingredient.icon} size={ICON_SIZE} />}
        />
      ))}
      {otherCount > 0 && <Chip label={`+${otherCount}`} />}
    </View>
  );
}

interface ExplainableChipsProps {
  ingredients: readonly PostIngredient[];
  onExplain: (ingredient: PostIngredient) => void;
}

/** Chips that open an explanation. A leaf marks each ingredient that has registered evidence. */
export function ExplainableChips({ ingredients, onExplain }: ExplainableChipsProps) {
  return (
    <View style={styles.chips}>
      {ingredients.map((ingredient, index) => (
        <ExplainableChip
          key={index}
          ingredient={ingredient}
          onPress={() => onExplain(ingredient)}
        />
      ))}
    </View>
  );
}

interface ExplainableChipProps {
  ingredient: PostIngredient;
  onPress: () => void;
}

function ExplainableChip({ ingredient, onPress }: ExplainableChipProps) {
  const hasEvidence = useHasEvidence(ingredient.ingredientKey);
  const label = formatIngredient(ingredient);

  return (
    <Chip
      label={label}
      aria-label={`${label}. Why good for gut?`}
      leading={<FoodIcon name={ingredient.icon} size={ICON_SIZE} />}
      trailingIcon={hasEvidence ? 'leaf' : undefined}
      tone={hasEvidence ? 'brand' : 'neutral'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  staticChips: { rowGap: CHIP_GAP },
});
