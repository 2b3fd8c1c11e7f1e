import { StyleSheet, View } from 'react-native';

import type { ReportSummary } from '@/api/generated';
import { StateView } from '@/components/ui/StateView';
import { openRecordSheet } from '@/state/recordSheetStore';
import { spacing } from '@/theme';
import type { PeriodUnit } from '@/utils/reportPeriods';
import { describeChange, describePreviousPeriod } from '@/utils/reports';

import { CountCard } from './CountCard';
import { FiberCard } from './FiberCard';
import { PlantVarietyCard } from './PlantVarietyCard';

export function SummaryCards({ summary, unit }: { summary: ReportSummary; unit: PeriodUnit }) {
  const { mealCount, distinctIngredientCount: ingredientCount, isInProgress } = summary;
  const previousLabel = describePreviousPeriod(unit, isInProgress);

  if (mealCount === 0) {
    return (
      <StateView
        title={isInProgress ? `No meals yet this ${unit}` : `No meals in this ${unit}`}
        message="Your plants and fiber add up here with each meal you log."
        action={{
          label: 'Add a meal',
          onPress: () => openRecordSheet(isInProgress ? undefined : summary.endDate),
        }}
      />
    );
  }

  return (
    <>
      <PlantVarietyCard summary={summary} unit={unit} previousLabel={previousLabel} />
      <View style={styles.counts}>
        <CountCard
          count={mealCount}
          label={mealCount === 1 ? 'meal logged' : 'meals logged'}
          comparison={describeChange(summary, 'mealCount', previousLabel)}
        />
        <CountCard
          count={ingredientCount}
          label={ingredientCount === 1 ? 'ingredient' : 'ingredients'}
          comparison={describeChange(summary, 'distinctIngredientCount', previousLabel)}
        />
      </View>
      <FiberCard summary={summary} previousLabel={previousLabel} />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.md },
});
