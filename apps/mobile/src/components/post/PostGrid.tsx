import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { memo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post, PostPage } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { PagedList } from '@/components/ui/PagedList';
import { PressableScale } from '@/components/ui/PressableScale';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/theme';
import { getPostTitle } from '@/utils/posts';

import { HiddenBadge } from './HiddenBadge';
import { PostImage, postImageStyles } from './PostImage';

const COLUMN_COUNT = 2;
const SKELETON_TILE_COUNT = 4;

interface PostGridProps {
  query: UseInfiniteQueryResult<InfiniteData<PostPage>>;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Replaces `query.refetch` on pull to refresh. */
  onRefresh?: () => unknown;
  ref?: RefObject<FlashListRef<Post> | null>;
}

export function PostGrid({ header, ...listProps }: PostGridProps) {
  return (
    <PagedList
      {...listProps}
      numColumns={COLUMN_COUNT}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      keyExtractor={(post) => post.id}
      renderItem={({ item, index }) => <PostTile post={item} index={index} />}
      skeleton={<PostGridSkeleton />}
    />
  );
}

function getTileStyle(index: number) {
  return [styles.tile, index % COLUMN_COUNT === 0 ? styles.firstColumn : styles.secondColumn];
}

const PostTile = memo(function PostTile({ post, index }: { post: Post; index: number }) {
  const navigation = useNavigation();

  return (
    <PressableScale
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={getTileStyle(index)}
    >
      <PostImage post={post} size="thumbnail" />
      <AppText variant="bodySmallStrong" numberOfLines={1}>
        {getPostTitle(post)}
      </AppText>
      {post.status === 'hidden' && <HiddenBadge style={styles.badge} />}
    </PressableScale>
  );
});

export function PostGridSkeleton() {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[getTileStyle(index), styles.skeletonTile]}>
          <Skeleton style={postImageStyles.thumbnail} />
          <Skeleton width="60%" height={20} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6, paddingBottom: spacing.md },
  firstColumn: { paddingEnd: spacing.md / 2 },
  secondColumn: { paddingStart: spacing.md / 2 },
  badge: { position: 'absolute', top: spacing.sm, marginStart: spacing.sm },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonTile: { width: '50%' },
});
