import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

import { postImageStyles } from './PostImage';

const CHIP_WIDTHS = [88, 64, 76];

export function AuthorSkeleton() {
  return (
    <View style={[styles.row, styles.author]}>
      <Skeleton width={36} height={36} radius={radius.round} />
      <View style={styles.lines}>
        <Skeleton width={96} height={14} />
        <Skeleton width={140} height={10} />
      </View>
    </View>
  );
}

export function PostSkeleton() {
  return (
    <View style={styles.lines}>
      <Skeleton style={postImageStyles.full} />
      <Skeleton width="45%" height={22} style={styles.title} />
      <Skeleton width="75%" height={14} />
      <View style={styles.row}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={30} radius={radius.round} />
        ))}
      </View>
      <Skeleton width={150} height={MIN_TOUCH_TARGET} radius={radius.round} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { minHeight: MIN_TOUCH_TARGET },
  lines: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
});
