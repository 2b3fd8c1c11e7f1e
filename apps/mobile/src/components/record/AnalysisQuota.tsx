import { StyleSheet, View } from 'react-native';

import { useUsageQuery } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { QuotaBadge } from '@/components/ui/QuotaBadge';
import { spacing } from '@/theme';

/** Mounts each time the sheet opens, which refetches a stale count. */
export function AnalysisQuota() {
  const { data: usage } = useUsageQuery();

  if (!usage) return null;

  return (
    <View accessible style={styles.quota}>
      <AppText variant="caption">Analyses left</AppText>
      <QuotaBadge usage={usage.analyses} />
    </View>
  );
}

const styles = StyleSheet.create({
  quota: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
