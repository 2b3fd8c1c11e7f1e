import { StyleSheet, View } from 'react-native';

import { usePlansQuery } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/theme';

import { ComparisonRow } from './ComparisonRow';

/** A daily limit, whether a feature is included, or undefined while the limits are unknown. */
type PlanValue = number | boolean | undefined;

function describeValue(value: PlanValue): string {
  if (value === undefined) return 'not loaded';
  if (typeof value === 'number') return `${value} a day`;
  return value ? 'included' : 'not included';
}

function ValueCell({ value, isPremium = false }: { value: PlanValue; isPremium?: boolean }) {
  const color = isPremium ? 'brand' : 'textSecondary';

  if (value === undefined) return <Skeleton width={26} height={16} />;
  if (value === true) return <Icon name="check" color={color} strokeWidth={2.2} />;
  return (
    <AppText variant={isPremium ? 'bodyStrong' : 'bodySmall'} color={color} tabular>
      {value === false ? '–' : value}
    </AppText>
  );
}

interface PlanRowProps {
  name: string;
  free: PlanValue;
  premium: PlanValue;
}

function PlanRow({ name, free, premium }: PlanRowProps) {
  const description = `${name}. Free: ${describeValue(free)}. Premium: ${describeValue(premium)}.`;

  return (
    <View accessible aria-label={description} style={styles.feature}>
      <ComparisonRow
        free={<ValueCell value={free} />}
        premium={<ValueCell value={premium} isPremium />}
      >
        <AppText variant="bodySmall" color="textPrimary">
          {name}
        </AppText>
      </ComparisonRow>
    </View>
  );
}

export function PlanComparison() {
  const { data: plans, isLoadingError, isPaused, refetch } = usePlansQuery();
  const { free, premium } = plans ?? {};

  return (
    <Card style={styles.card}>
      <ComparisonRow
        free={<AppText variant="label">Free</AppText>}
        premium={<Badge label="Premium" />}
      >
        <AppText variant="label">Each day</AppText>
      </ComparisonRow>
      {isLoadingError || (isPaused && !plans) ? (
        <View style={styles.error}>
          <AppText variant="bodySmall">
            {isPaused ? 'Connect to see the daily limits.' : "The daily limits didn't load."}
          </AppText>
          {!isPaused && (
            <Button label="Reload limits" variant="secondary" size="compact" onPress={refetch} />
          )}
        </View>
      ) : (
        <>
          <PlanRow name="Photo analyses" free={free?.analyses} premium={premium?.analyses} />
          <Divider />
          <PlanRow
            name="Science explanations"
            free={free?.explanations}
            premium={premium?.explanations}
          />
          <Divider />
          <PlanRow name="AI-assisted posts" free={free?.aiPosts} premium={premium?.aiPosts} />
        </>
      )}
      <Divider />
      <PlanRow name="Detailed reports" free={false} premium />
      <Divider />
      <PlanRow name="Manual meals and feed" free premium />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  feature: { minHeight: 44, justifyContent: 'center', paddingVertical: spacing.xs },
  error: { minHeight: 134, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
