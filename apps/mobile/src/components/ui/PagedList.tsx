import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type RefObject, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { LoadErrorView } from './LoadErrorView';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery<Item> = UseInfiniteQueryResult<{ pages: { results: readonly Item[] }[] }, unknown>;

interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onRefresh'
> {
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Replaces `query.refetch` on pull to refresh, for a list whose header has its own query. */
  onRefresh?: () => unknown;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualized list for an infinite query. It applies the screen margin and the bottom inset. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.results) ?? [],
    [query.data],
  );

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // FlashList reports the end only once, so a refetch in progress is awaited, not skipped.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderPlaceholder() {
    if (query.data) return emptyState;
    if (query.isError || query.isPaused) return <LoadErrorView onRetry={query.refetch} />;
    return (
      <View accessible role="progressbar" aria-label="Loading">
        {skeleton}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // The default keeps the former first row in position, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        items.length === 0 && styles.placeholderContent,
        { paddingBottom: bottomInset },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.footer} />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        label="Couldn't load more. Try again"
        icon="refresh"
        variant="text"
        size="compact"
        onPress={() => void query.fetchNextPage()}
        style={styles.footer}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  placeholderContent: { flexGrow: 1 },
  footer: { marginTop: spacing.lg },
});
