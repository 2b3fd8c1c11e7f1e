import { View } from 'react-native';

import type { Pattern } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/components/ui/useSheet';
import { createStyleHook, radius, spacing } from '@/theme';
import { describePattern } from '@/utils/reports';
import { formatCount } from '@/utils/text';

import { PatternComparison } from './PatternComparison';
import { PatternMealList } from './PatternMealList';

export function PatternTile({ pattern }: { pattern: Pattern }) {
  const styles = useStyles();
  const sheet = useSheet();
  const { ingredient, meals } = pattern;
  const icon = <FoodIcon name={ingredient.icon} size={44} />;
  const buttonLabel = `See the ${formatCount(meals.length, 'meal')}`;

  return (
    <View style={styles.tile}>
      <View style={styles.header}>
        {icon}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{ingredient.name}</AppText>
          <AppText variant="bodySmall">{describePattern(pattern)}</AppText>
        </View>
      </View>
      <PatternComparison pattern={pattern} />
      <Button
        label={buttonLabel}
        aria-label={`${buttonLabel} with ${ingredient.name}`}
        variant="secondary"
        size="compact"
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={ingredient.name} trailing={icon}>
        <AppText>The meals behind this pattern, with the comfort you recorded afterward.</AppText>
        <PatternMealList meals={meals} closeSheet={sheet.close} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
