import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '@/api/account';
import { useProfileQuery } from '@/api/profiles';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

import { ProfileCounts } from './ProfileCounts';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfilePosts } from './ProfilePosts';

/** The identity comes from the session, so Settings stays reachable when no request succeeds. */
export function OwnProfile({ headerVariant }: { headerVariant: 'large' | 'back' }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isPremium = useIsPremium();
  const { data: profile, refetch } = useProfileQuery(user.id);
  useRefetchOnFocus(refetch);

  const headerButtons = (
    <>
      <IconButton
        icon="edit"
        label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader variant={headerVariant} title="Profile" trailing={headerButtons} />}
    >
      <ProfilePosts userId={user.id} onRefresh={refetch}>
        <ProfileIdentity user={user} badge={isPremium && <Badge label="Premium" icon="sparks" />} />
        {profile?.isHidden && (
          <Notice
            icon="eyeClosed"
            message="Hidden by a moderator. Only you can see your profile, posts and comments."
          />
        )}
        <ProfileCounts userId={user.id} profile={profile} />
      </ProfilePosts>
    </Screen>
  );
}
