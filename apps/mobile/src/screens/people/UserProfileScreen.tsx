import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { useProfileQuery } from '@/api/profiles';
import { FollowButton } from '@/components/people/FollowButton';
import { OwnProfile } from '@/components/people/OwnProfile';
import { ProfileCounts } from '@/components/people/ProfileCounts';
import { ProfileIdentity, ProfileIdentitySkeleton } from '@/components/people/ProfileIdentity';
import { ProfileMenu } from '@/components/people/ProfileMenu';
import { ProfilePosts } from '@/components/people/ProfilePosts';
import { PostGridSkeleton } from '@/components/post/PostGrid';
import { Badge } from '@/components/ui/Badge';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import type { RootStackScreenProps } from '@/navigation/types';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

export function UserProfileScreen({ route }: RootStackScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  const isOwnProfile = useCurrentUser().id === userId;

  return isOwnProfile ? <OwnProfile headerVariant="back" /> : <OtherUserProfile userId={userId} />;
}

function OtherUserProfile({ userId }: { userId: string }) {
  const query = useProfileQuery(userId);
  const profile = query.data;

  if (!profile) {
    return (
      <Screen header={<ScreenHeader />} offlineMessage="Profiles need a connection.">
        <ProfilePlaceholder query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader title={`@${profile.handle}`} trailing={<ProfileMenu user={profile} />} />
      }
      offlineMessage="Connect to follow people."
    >
      <ProfilePosts userId={userId} onRefresh={query.refetch}>
        <ProfileIdentity
          user={profile}
          badge={profile.isFollower && <Badge label="Follows you" tone="neutral" />}
        />
        <ProfileCounts userId={userId} profile={profile} />
        <FollowButton user={profile} />
      </ProfilePosts>
    </Screen>
  );
}

function ProfilePlaceholder({ query }: { query: ReturnType<typeof useProfileQuery> }) {
  const navigation = useNavigation();

  if (query.data === null) {
    return (
      <StateView
        mascot="error"
        title="Profile not found"
        message="This account is gone or isn't available to you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (query.isError || query.isPaused) return <LoadErrorView onRetry={query.refetch} />;

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <ProfileIdentitySkeleton />
      <Skeleton height={67} radius={radius.card} />
      <Skeleton height={MIN_TOUCH_TARGET} radius={radius.round} />
      <Skeleton height={MIN_TOUCH_TARGET} radius={radius.round} />
      <PostGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
