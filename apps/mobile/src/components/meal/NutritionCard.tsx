import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Nutrition, NutritionCoverage } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/theme';
import { formatCoverage, formatRange } from '@/utils/nutrition';

import { NutrientTile } from './NutrientTile';

export const OUTDATED_MESSAGE = 'This estimate may be outdated';

// `scaleMax` is about a day's intake, so that the bars of two meals are comparable.
const NUTRIENT_TILES = [
  { name: 'fiber', label: 'Fiber', color: 'chartFiber', scaleMax: 30 },
  { name: 'protein', label: 'Protein', color: 'chartProtein', scaleMax: 60 },
  { name: 'carbs', label: 'Carbs', color: 'chartCarbs', scaleMax: 275 },
  { name: 'fat', label: 'Fat', color: 'chartFat', scaleMax: 80 },
] as const;

interface NutritionCardProps {
  nutrition: Nutrition | null;
  coverage: NutritionCoverage;
  isOutdated?: boolean;
  /** Explains why `nutrition` is null. */
  emptyMessage: string;
  /** Rendered at the end of the card. */
  children?: ReactNode;
}

export function NutritionCard({
  nutrition,
  coverage,
  isOutdated = false,
  emptyMessage,
  children,
}: NutritionCardProps) {
  const navigation = useNavigation();
  const coverageText = nutrition && formatCoverage(coverage);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          {nutrition ? (
            <AppText variant="display" tabular>
              {formatRange(nutrition.kcal)}
              <AppText variant="bodySmall" style={styles.unit}>
                {' kcal'}
              </AppText>
            </AppText>
          ) : (
            <>
              <AppText variant="bodyStrong">No nutrition estimate yet</AppText>
              <AppText variant="bodySmall">{emptyMessage}</AppText>
            </>
          )}
        </View>
        <IconButton
          icon="info"
          label="Sources and method"
          variant="plain"
          color="textSecondary"
          onPress={() => navigation.navigate('Sources')}
          style={styles.sourcesButton}
        />
      </View>
      {nutrition && (
        <View style={styles.tiles}>
          {NUTRIENT_TILES.map(({ name, ...tileProps }) => (
            <NutrientTile key={name} range={nutrition[name]} {...tileProps} />
          ))}
        </View>
      )}
      {coverageText ? (
        <AppText variant="captionStrong" color="textSecondary" style={styles.coverage}>
          {coverageText}
        </AppText>
      ) : null}
      {isOutdated && <Notice icon="warning" message={OUTDATED_MESSAGE} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  unit: { letterSpacing: 0 },
  sourcesButton: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  coverage: { marginTop: -spacing.xs, paddingHorizontal: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
