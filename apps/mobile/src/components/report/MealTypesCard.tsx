import { StyleSheet, View } from 'react-native';

import type { MealType, MealTypeCount } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { type ColorName, radius, spacing, useTheme } from '@/theme';
import { MEAL_TYPE_LABELS } from '@/utils/meals';

import { RingChart } from './charts/RingChart';
import { LabeledValue } from './LabeledValue';
import { ReportCard } from './ReportCard';

const MEAL_TYPE_COLORS: Record<MealType, ColorName> = {
  breakfast: 'chartCarbs',
  lunch: 'chartFiber',
  dinner: 'chartFat',
  snack: 'chartProtein',
};

export function MealTypesCard({ counts }: { counts: MealTypeCount[] }) {
  const { colors } = useTheme();
  const totalCount = counts.reduce((sum, { mealCount }) => sum + mealCount, 0);

  return (
    <ReportCard title="Meal types">
      {totalCount === 0 ? (
        <AppText variant="bodySmall">Log meals to see how they spread over the day.</AppText>
      ) : (
        <View style={styles.content}>
          <RingChart
            segments={counts.map(({ mealType, mealCount }) => ({
              fraction: mealCount / totalCount,
              color: MEAL_TYPE_COLORS[mealType],
            }))}
            trackColor="surfaceInset"
            value={totalCount}
            caption={totalCount === 1 ? 'meal' : 'meals'}
          />
          <View style={styles.legend}>
            {counts.map(({ mealType, mealCount }) => (
              <LabeledValue
                key={mealType}
                leading={
                  <View
                    style={[styles.swatch, { backgroundColor: colors[MEAL_TYPE_COLORS[mealType]] }]}
                  />
                }
                label={MEAL_TYPE_LABELS[mealType]}
                value={String(mealCount)}
              />
            ))}
          </View>
        </View>
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  legend: { flex: 1, gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
});
