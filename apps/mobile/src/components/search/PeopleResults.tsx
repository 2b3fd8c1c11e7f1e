import { StyleSheet } from 'react-native';

import { hasResults } from '@/api/pagination';
import { useSuggestedUsersQuery, useUserSearchQuery } from '@/api/profiles';
import { UserList } from '@/components/people/UserList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/theme';

interface PeopleResultsProps {
  text: string;
  onSearchPosts: () => void;
}

export function PeopleResults(props: PeopleResultsProps) {
  return props.text === '' ? <SuggestedPeople /> : <MatchingPeople {...props} />;
}

function SuggestedPeople() {
  const query = useSuggestedUsersQuery();
  const hasUsers = hasResults(query.data);

  return (
    <UserList
      query={query}
      header={hasUsers ? <SectionLabel style={styles.label}>Suggested</SectionLabel> : undefined}
      emptyState={<StateView title="Find people" message="Search by name or handle." />}
    />
  );
}

function MatchingPeople({ text, onSearchPosts }: PeopleResultsProps) {
  return (
    <UserList
      query={useUserSearchQuery(text)}
      emptyState={
        <StateView
          title="Nobody found"
          message="Looking for a dish?"
          action={{ label: 'Search posts instead', onPress: onSearchPosts }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, marginBottom: spacing.xs },
});
