import { StyleSheet } from 'react-native';

import { hasResults } from '@/api/pagination';
import { useSuggestedUsersQuery, useUserSearchQuery } from '@/api/profiles';
import { UserList } from '@/components/people/UserList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/theme';

export function PeopleResults({ text }: { text: string }) {
  return text === '' ? <SuggestedPeople /> : <MatchingPeople text={text} />;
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

function MatchingPeople({ text }: { text: string }) {
  return (
    <UserList
      query={useUserSearchQuery(text)}
      emptyState={
        <StateView title="Nobody found" message="Check the spelling, or try their handle." />
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, marginBottom: spacing.xs },
});
