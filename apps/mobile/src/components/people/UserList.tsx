import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { UserListQuery } from '@/api/profiles';
import { PagedList } from '@/components/ui/PagedList';

import { FollowButton } from './FollowButton';
import { UserRow, UserRowsSkeleton } from './UserRow';

interface UserListProps {
  query: UserListQuery;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function UserList({ query, header, emptyState }: UserListProps) {
  const navigation = useNavigation();

  return (
    <PagedList
      query={query}
      keyboardDismissMode="on-drag"
      keyExtractor={(user) => user.id}
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          trailing={<FollowButton user={user} />}
          onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        />
      )}
      ListHeaderComponent={header}
      skeleton={<UserRowsSkeleton />}
      emptyState={emptyState}
    />
  );
}
