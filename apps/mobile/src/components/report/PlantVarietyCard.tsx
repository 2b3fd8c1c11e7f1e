import { StyleSheet, View } from 'react-native';

import type { ReportSummary } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useSheet } from '@/components/ui/useSheet';
import { spacing } from '@/theme';
import type { PeriodUnit } from '@/utils/reportPeriods';
import { describeChange, WEEKLY_PLANT_GOAL } from '@/utils/reports';

import { RingChart } from './charts/RingChart';
import { PlantVarietySheet } from './PlantVarietySheet';

const ICON_SIZE = 24;
const MAX_ICON_COUNT = 8;

function describeVariety(unit: PeriodUnit, change: string | null): string {
  if (unit === 'week') return change ?? 'Different plants you ate';
  return change ? `In an average week. ${change}` : 'In an average week';
}

interface PlantVarietyCardProps {
  summary: ReportSummary;
  unit: PeriodUnit;
  previousLabel: string;
}

export function PlantVarietyCard({ summary, unit, previousLabel }: PlantVarietyCardProps) {
  const sheet = useSheet();
  const plantCount = Math.round(summary.weeklyPlantCount);
  const change = describeChange(summary, 'weeklyPlantCount', previousLabel);
  const description = describeVariety(unit, change);
  const iconNames = [...new Set(summary.plants.map(({ icon }) => icon))].slice(0, MAX_ICON_COUNT);

  return (
    <>
      <PressableScale
        aria-label={`Plant variety: ${plantCount} of ${WEEKLY_PLANT_GOAL}. ${description}`}
        onPress={sheet.open}
      >
        <Card style={styles.card}>
          <RingChart
            segments={[
              { fraction: Math.min(plantCount / WEEKLY_PLANT_GOAL, 1), color: 'chartFiber' },
            ]}
            trackColor="brandTint"
            value={plantCount}
            caption={`of ${WEEKLY_PLANT_GOAL}`}
          />
          <View style={styles.texts}>
            <View style={styles.header}>
              <AppText variant="heading" style={styles.title}>
                Plant variety
              </AppText>
              <Icon name="info" size={18} color="textTertiary" />
            </View>
            <AppText variant="bodySmall">{description}</AppText>
            <View style={styles.icons}>
              {iconNames.map((name) => (
                <FoodIcon key={name} name={name} size={ICON_SIZE} />
              ))}
            </View>
          </View>
        </Card>
      </PressableScale>
      <PlantVarietySheet {...sheet.props} plants={summary.plants} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // Icons that do not fit wrap to a second row, which is clipped.
  icons: {
    maxHeight: ICON_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    overflow: 'hidden',
  },
});
