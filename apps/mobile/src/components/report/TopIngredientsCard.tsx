import { StyleSheet, View } from 'react-native';

import type { IngredientCount } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { ProportionBar } from './charts/ProportionBar';
import { LabeledValue } from './LabeledValue';
import { ReportCard } from './ReportCard';

export function TopIngredientsCard({ counts }: { counts: IngredientCount[] }) {
  const maxCount = Math.max(...counts.map(({ mealCount }) => mealCount));

  return (
    <ReportCard title="Top ingredients">
      {counts.length === 0 && (
        <AppText variant="bodySmall">Add ingredients to your meals to see your regulars.</AppText>
      )}
      {counts.map(({ ingredient, mealCount }) => (
        <View key={ingredient.key} style={styles.row}>
          <FoodIcon name={ingredient.icon} size={32} />
          <View style={styles.value}>
            <LabeledValue label={ingredient.name} value={formatCount(mealCount, 'meal')} />
            <ProportionBar fraction={mealCount / maxCount} color="chartFiber" />
          </View>
        </View>
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1, gap: spacing.xs },
});
