import { ScrollView, StyleSheet, View } from 'react-native';

import { usePostSearchQuery } from '@/api/posts';
import { PostGrid } from '@/components/post/PostGrid';
import { Chip } from '@/components/ui/Chip';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/theme';

const EXAMPLE_SEARCHES = [
  { text: 'Tomato', icon: 'tomato' },
  { text: 'Egg', icon: 'egg' },
  { text: 'Rice', icon: 'rice' },
  { text: 'Salad', icon: 'salad' },
  { text: 'Oats', icon: 'grain' },
  { text: 'Chickpeas', icon: 'beans' },
  { text: 'Avocado', icon: 'avocado' },
  { text: 'Soup', icon: 'stew' },
];

interface PostResultsProps {
  text: string;
  onSelectExample: (text: string) => void;
}

export function PostResults({ text, onSelectExample }: PostResultsProps) {
  return text === '' ? (
    <ExampleSearches onSelect={onSelectExample} />
  ) : (
    <MatchingPosts text={text} />
  );
}

function ExampleSearches({ onSelect }: { onSelect: (text: string) => void }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.examples}>
      <SectionLabel>Try searching for</SectionLabel>
      <View style={styles.chips}>
        {EXAMPLE_SEARCHES.map(({ text, icon }) => (
          <Chip
            key={text}
            label={text}
            leading={<FoodIcon name={icon} size={18} />}
            onPress={() => onSelect(text)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function MatchingPosts({ text }: { text: string }) {
  return (
    <PostGrid
      query={usePostSearchQuery(text)}
      header={<View style={styles.gridSpacer} />}
      emptyState={<StateView title="No posts found" message="Try another dish or ingredient." />}
    />
  );
}

const styles = StyleSheet.create({
  examples: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  gridSpacer: { height: spacing.sm },
});
