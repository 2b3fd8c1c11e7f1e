import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme';

export function ReportSkeleton({ label, cardHeights }: { label: string; cardHeights: number[] }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.cards}>
      {cardHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radius.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
