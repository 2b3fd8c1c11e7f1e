import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalogFood } from '@/api/ingredients';
import { AppText } from '@/components/ui/AppText';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { createStyleHook, radius, spacing } from '@/theme';

interface ExplanationHeaderProps {
  name: string;
  ingredientKey: string | null;
  /** Shown under the name. */
  children?: ReactNode;
}

export function ExplanationHeader({ name, ingredientKey, children }: ExplanationHeaderProps) {
  const styles = useStyles();
  const food = useCatalogFood(ingredientKey);

  return (
    <View style={styles.header}>
      <View style={styles.iconTile}>
        <FoodIcon name={food?.icon} size={44} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: { padding: 10, borderRadius: radius.input, backgroundColor: colors.brandTint },
  texts: { flex: 1, gap: 2 },
  // Keeps the name clear of the sheet's close button.
  name: { marginRight: spacing.xxl },
}));
