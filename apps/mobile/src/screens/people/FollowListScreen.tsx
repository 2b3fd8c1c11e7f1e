import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { useFollowListQuery, useProfileQuery } from '@/api/profiles';
import { UserList } from '@/components/people/UserList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateView } from '@/components/ui/StateView';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

const KIND_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

const EMPTY_TEXTS = {
  followers: {
    title: 'No followers yet',
    ownMessage: 'People who follow you show up here.',
    otherUserMessage: 'People who follow this account show up here.',
  },
  following: {
    title: 'Not following anyone',
    ownMessage: 'Follow people to see their meals.',
    otherUserMessage: 'People this account follows show up here.',
  },
};

export function FollowListScreen({ navigation, route }: RootStackScreenProps<'FollowList'>) {
  const { userId, kind } = route.params;
  const profile = useProfileQuery(userId).data;
  const query = useFollowListQuery(userId, kind);
  useRefetchOnFocus(query.refetch);
  const isOwnList = useCurrentUser().id === userId;
  const { title, ownMessage, otherUserMessage } = EMPTY_TEXTS[kind];
  const searchAction = { label: 'Find people', onPress: () => navigation.navigate('Search') };

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={profile?.displayName} />}
      offlineMessage="Connect to follow people."
    >
      <SegmentedControl
        label="List"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(selectedKind) => navigation.setParams({ kind: selectedKind })}
        style={styles.selector}
      />
      <UserList
        key={kind}
        query={query}
        emptyState={
          isOwnList ? (
            <StateView title={title} message={ownMessage} action={searchAction} />
          ) : (
            <StateView title={title} message={otherUserMessage} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
