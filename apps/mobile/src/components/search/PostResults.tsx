import { StyleSheet, View } from 'react-native';

import { usePostSearchQuery } from '@/api/posts';
import { PostGrid } from '@/components/post/PostGrid';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/theme';

export function PostResults({ text }: { text: string }) {
  const query = usePostSearchQuery(text);

  return (
    <PostGrid
      query={query}
      header={<View style={styles.spacer} />}
      emptyState={<StateView title="No posts found" message="Try another dish or ingredient." />}
    />
  );
}

const styles = StyleSheet.create({
  spacer: { height: spacing.sm },
});
