import { StyleSheet } from 'react-native';

import { useBlockedUsersQuery, useUnblockUser } from '@/api/blocks';
import type { UserSummary } from '@/api/generated';
import { hasResults } from '@/api/pagination';
import { UserRow, UserRowsSkeleton } from '@/components/people/UserRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { showOutcomeToast } from '@/components/ui/outcomeToast';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

export function BlockedUsersScreen() {
  const query = useBlockedUsersQuery();
  const hasUsers = hasResults(query.data);

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Blocked users" />}
      offlineMessage="Connect to unblock."
    >
      <PagedList
        query={query}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        ListHeaderComponent={
          hasUsers ? (
            <AppText variant="bodySmall" style={styles.description}>
              {
                "You can't see each other's profiles, posts or comments. Unblocking doesn't bring back follows."
              }
            </AppText>
          ) : null
        }
        skeleton={<UserRowsSkeleton />}
        emptyState={
          <StateView
            title="Nobody is blocked"
            message="You can block someone from the menu on their profile."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: UserSummary }) {
  const isOnline = useIsOnline();
  const unblockUser = useUnblockUser();

  function handleUnblock() {
    showOutcomeToast(unblockUser.mutateAsync(user.id), `Unblocked @${user.handle}`);
  }

  return (
    <UserRow
      // The server refuses the photos of a blocked user.
      user={{ ...user, avatarKey: null }}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${user.displayName}`}
          variant="secondary"
          size="compact"
          disabled={!isOnline}
          onPress={handleUnblock}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.sm },
});
