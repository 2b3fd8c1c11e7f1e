import { StyleSheet, View } from 'react-native';

import type { useCommentsQuery } from '@/api/comments';
import { AuthorSkeleton } from '@/components/post/PostSkeleton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

interface CommentListStatusProps {
  query: ReturnType<typeof useCommentsQuery>;
}

/** Replaces the comment list while it is loading, unavailable or empty. */
export function CommentsPlaceholder({ query }: CommentListStatusProps) {
  if (query.isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading comments">
        <AuthorSkeleton />
        <AuthorSkeleton />
      </View>
    );
  }
  if (query.isLoadingError) {
    return (
      <Button
        label="Comments didn't load. Try again"
        icon="refresh"
        variant="text"
        size="compact"
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <AppText variant="bodySmall" color="textTertiary" align="center" style={styles.message}>
      {query.data
        ? 'No comments yet. Start the conversation.'
        : "Comments load when you're back online."}
    </AppText>
  );
}

export function EarlierCommentsButton({ query }: CommentListStatusProps) {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;

  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show earlier comments'}
      variant="text"
      size="compact"
      pending={query.isFetchingNextPage}
      disabled={!isOnline}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.lg },
});
