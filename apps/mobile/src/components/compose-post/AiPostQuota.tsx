import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { getRemainingCount, useUsageQuery } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { LimitNotice } from '@/components/ui/LimitNotice';
import { QuotaBadge } from '@/components/ui/QuotaBadge';
import { spacing } from '@/theme';

export function AiPostQuota({ onUpgrade }: { onUpgrade: () => void }) {
  const { plan } = useCurrentUser();
  const usage = useUsageQuery().data?.aiPosts;
  if (!usage) return null;

  if (getRemainingCount(usage) === 0) {
    return <LimitNotice limitType="aiPosts" plan={plan} onUpgrade={onUpgrade} />;
  }
  return (
    <View style={styles.row}>
      <AppText variant="bodySmall">AI-assisted posts left</AppText>
      <QuotaBadge usage={usage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.xs,
  },
});
