import { StyleSheet, View } from 'react-native';

import type { ComfortGroup, Pattern } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { type ColorName, spacing } from '@/theme';
import { describeCompanions, MAX_COMFORT } from '@/utils/reports';

import { ProportionBar } from './charts/ProportionBar';
import { LabeledValue } from './LabeledValue';

interface GroupBarProps {
  label: string;
  group: ComfortGroup;
  color: ColorName;
}

function GroupBar({ label, group: { dayCount, averageComfort }, color }: GroupBarProps) {
  return (
    <View style={styles.group}>
      <LabeledValue
        label={`${dayCount} days ${label}`}
        value={`${averageComfort.toFixed(1)} of ${MAX_COMFORT}`}
      />
      <ProportionBar fraction={averageComfort / MAX_COMFORT} color={color} />
    </View>
  );
}

/** The average comfort with and without the ingredient. */
export function PatternComparison({ pattern }: { pattern: Pattern }) {
  const companionNote = describeCompanions(pattern);

  return (
    <View style={styles.comparison}>
      <GroupBar label="with it" group={pattern.withIngredient} color="gutData" />
      <GroupBar label="without it" group={pattern.withoutIngredient} color="textTertiary" />
      {companionNote && <AppText variant="caption">{companionNote}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.sm },
  group: { gap: spacing.xs },
});
