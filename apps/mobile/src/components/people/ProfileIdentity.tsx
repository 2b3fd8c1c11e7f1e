import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CurrentUser, UserSummary } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme';

const AVATAR_SIZE = 76;
const MAX_TITLE_LENGTH = 16;

interface ProfileIdentityProps {
  user: CurrentUser | UserSummary;
  badge: ReactNode;
}

export function ProfileIdentity({ user, badge }: ProfileIdentityProps) {
  const isLongName = user.displayName.length > MAX_TITLE_LENGTH;

  return (
    <View style={styles.identity}>
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.details}>
        <View style={styles.names}>
          <AppText role="heading" variant={isLongName ? 'heading' : 'title'}>
            {user.displayName}
          </AppText>
          <AppText variant="bodySmall">@{user.handle}</AppText>
        </View>
        {badge}
      </View>
    </View>
  );
}

export function ProfileIdentitySkeleton() {
  return (
    <View style={styles.identity}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radius.round} />
      <View style={styles.skeletonNames}>
        <Skeleton width={140} height={24} />
        <Skeleton width={96} height={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  // The badge moves below a name that leaves no room beside it.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  names: { maxWidth: '100%' },
  skeletonNames: { gap: spacing.sm },
});
