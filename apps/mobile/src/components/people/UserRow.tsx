import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme';

const AVATAR_SIZE = 48;
const SKELETON_ROW_COUNT = 6;

interface UserRowProps {
  user: UserSummary;
  trailing: ReactNode;
  onPress?: () => void;
}

export function UserRow({ user, trailing, onPress }: UserRowProps) {
  const identity = (
    <>
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary" numberOfLines={1}>
          @{user.handle}
        </AppText>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableScale
          role="link"
          aria-label={`${user.displayName}, @${user.handle}`}
          onPress={onPress}
          style={styles.identity}
        >
          {identity}
        </PressableScale>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {trailing}
    </View>
  );
}

export function UserRowsSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radius.round} />
      <View style={[styles.names, styles.skeletonNames]}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  skeletonNames: { gap: spacing.sm },
});
