import { View } from 'react-native';

import type { MealIngredient } from '@/api/generated';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook, radius } from '@/theme';
import { hasLowConfidence } from '@/utils/ingredientRows';

export function IngredientTile({ ingredient }: { ingredient: MealIngredient }) {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <FoodIcon name={ingredient.icon} size={28} />
      {hasLowConfidence(ingredient) && (
        <View
          accessible
          role="img"
          aria-label={`The AI is unsure about ${ingredient.name}`}
          style={styles.confidenceMark}
        >
          <Icon name="help" size={18} color="warning" strokeWidth={2} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { padding: 6, borderRadius: 14, backgroundColor: colors.surfaceInset },
  confidenceMark: {
    position: 'absolute',
    top: -7,
    right: -7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.warningTint,
  },
}));
