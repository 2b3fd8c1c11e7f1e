import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme';

export function ExplanationSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading explanation" style={styles.skeleton}>
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} width="45%" />
      <View style={styles.badges}>
        <Skeleton width={136} height={28} radius={radius.round} />
        <Skeleton width={88} height={28} radius={radius.round} />
      </View>
      <Skeleton height={160} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, marginTop: spacing.xs },
  badges: { flexDirection: 'row', gap: 6, marginVertical: spacing.lg },
});
