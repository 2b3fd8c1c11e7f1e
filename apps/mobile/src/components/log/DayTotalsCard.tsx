import { View } from 'react-native';

import type { Meal } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook, radius, spacing } from '@/theme';
import { calculateDayTotals } from '@/utils/dayTotals';
import { formatRange } from '@/utils/nutrition';

function Total({ value, label }: { value: string | number | null; label: string }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${value ?? 'Unknown'} ${label}`} style={styles.total}>
      <AppText variant="heading" tabular>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function DayTotalsCard({ meals }: { meals: Meal[] }) {
  const styles = useStyles();
  const { mealCount, fiber, plantCount, coverageNote } = calculateDayTotals(meals);
  return (
    <View style={styles.card}>
      <View style={styles.totals}>
        <Total value={mealCount} label={mealCount === 1 ? 'meal' : 'meals'} />
        <Total value={fiber && formatRange(fiber, 'g')} label="fiber" />
        <Total value={plantCount} label={plantCount === 1 ? 'plant' : 'plants'} />
      </View>
      {coverageNote !== null && (
        <AppText variant="caption" color="brand" align="center">
          {coverageNote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: { flexGrow: 1, alignItems: 'center' },
}));
