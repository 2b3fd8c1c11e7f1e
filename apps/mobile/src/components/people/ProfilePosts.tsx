import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import type { Post } from '@/api/generated';
import type { UserPostList } from '@/api/postCache';
import { useUserPostsQuery } from '@/api/posts';
import { PostGrid } from '@/components/post/PostGrid';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { spacing } from '@/theme';

import { OtherUserEmptyList, OwnEmptyList } from './EmptyPostLists';

const LIST_OPTIONS = [
  { value: 'posts', label: 'Posts' },
  { value: 'save', label: 'Saved' },
  { value: 'want', label: 'Want to eat' },
] as const;

interface ProfilePostsProps {
  userId: string;
  /** Scrolls with the grid, above the list selector. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function ProfilePosts({ userId, children, onRefresh }: ProfilePostsProps) {
  const [list, setList] = useState<UserPostList>('posts');
  const postsQuery = useUserPostsQuery(userId, list);
  const isOwnProfile = useCurrentUser().id === userId;
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(postsQuery.refetch);

  return (
    <PostGrid
      ref={listRef}
      query={postsQuery}
      onRefresh={() => Promise.all([onRefresh(), postsQuery.refetch()])}
      header={
        <View style={styles.header}>
          {children}
          <SegmentedControl label="List" options={LIST_OPTIONS} value={list} onChange={setList} />
          {isOwnProfile && list !== 'posts' && (
            <View style={styles.visibilityNote}>
              <Icon name="globe" size={16} color="textTertiary" />
              <AppText variant="caption" style={styles.visibilityText}>
                Other people can see this list.
              </AppText>
            </View>
          )}
        </View>
      }
      emptyState={isOwnProfile ? <OwnEmptyList list={list} /> : <OtherUserEmptyList list={list} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  visibilityNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  visibilityText: { flexShrink: 1 },
});
