import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExampleSearches } from '@/components/search/ExampleSearches';
import { PeopleResults } from '@/components/search/PeopleResults';
import { PostResults } from '@/components/search/PostResults';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateView } from '@/components/ui/StateView';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

const SCOPE_OPTIONS = [
  { value: 'people', label: 'People' },
  { value: 'posts', label: 'Posts' },
] as const;

export function SearchScreen() {
  const [scope, setScope] = useState<'people' | 'posts'>('people');
  const [inputText, setInputText] = useState('');
  const isOnline = useIsOnline();
  const searchText = useDebouncedValue(inputText.trim(), DEBOUNCE_DELAY_MS);

  function renderResults() {
    // A paused query would keep showing the results of the previous text.
    if (!isOnline && searchText !== '') {
      return (
        <StateView
          mascot="error"
          title="No connection"
          message="Results load once you're online."
        />
      );
    }
    if (scope === 'people') {
      return <PeopleResults text={searchText} onSearchPosts={() => setScope('posts')} />;
    }
    if (searchText === '') return <ExampleSearches onSelect={setInputText} />;
    return <PostResults text={searchText} />;
  }

  const clearButton = inputText !== '' && (
    <IconButton
      icon="close"
      label="Clear search"
      variant="plain"
      onPress={() => setInputText('')}
    />
  );

  return (
    <Screen
      scrollable={false}
      avoidsKeyboard
      offlineMessage="Search needs a connection."
      header={
        <ScreenHeader>
          <TextField
            label="Search"
            hideLabel
            role="searchbox"
            icon="search"
            placeholder={scope === 'people' ? 'Name or handle' : 'Dish or ingredient'}
            value={inputText}
            onChangeText={setInputText}
            maxLength={MAX_SEARCH_LENGTH}
            trailing={clearButton}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </ScreenHeader>
      }
    >
      <SegmentedControl
        label="Search for"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={setScope}
        style={styles.selector}
      />
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
