import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme';

const TOTALS_HEIGHT = 65;
const CARD_HEIGHT = 90;

export function TimelineSkeleton({ hasTotals = false }: { hasTotals?: boolean }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {hasTotals && <Skeleton height={TOTALS_HEIGHT} radius={radius.card} />}
      <Skeleton height={CARD_HEIGHT} radius={radius.card} />
      <Skeleton height={CARD_HEIGHT} radius={radius.card} />
      <Skeleton height={CARD_HEIGHT} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
