import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { useFeedQuery, useRefreshFeed } from '@/api/posts';
import { NotificationBell } from '@/components/people/NotificationBell';
import { SuggestedAccounts } from '@/components/people/SuggestedAccounts';
import { PostCard } from '@/components/post/PostCard';
import { PostMenu } from '@/components/post/PostMenu';
import { AuthorSkeleton, PostSkeleton } from '@/components/post/PostSkeleton';
import { FirstMealCard } from '@/components/record/FirstMealCard';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { useTargetSheet } from '@/components/ui/useTargetSheet';
import type { TabScreenProps } from '@/navigation/types';
import { openRecordSheet } from '@/state/recordSheetStore';
import { spacing } from '@/theme';

export function FeedScreen({ navigation }: TabScreenProps<'Feed'>) {
  const feedQuery = useFeedQuery();
  const refreshFeed = useRefreshFeed();
  const postMenu = useTargetSheet<Post>();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      scrollable={false}
      offlineMessage="Posts may be out of date."
      header={
        <ScreenHeader
          variant="large"
          title="Feed"
          trailing={
            <>
              <IconButton
                icon="search"
                label="Search"
                onPress={() => navigation.navigate('Search')}
              />
              <NotificationBell />
            </>
          }
        />
      }
    >
      <PagedList
        ref={listRef}
        aria-label="Posts"
        query={feedQuery}
        onRefresh={refreshFeed}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <PostCard post={item} onMenuPress={postMenu.open} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={FeedHeader}
        skeleton={<FeedSkeleton />}
        emptyState={
          <StateView
            title="No posts yet"
            message="Meals that you and others share show up here."
            action={{ label: 'Record a meal to share', onPress: () => openRecordSheet() }}
          />
        }
      />
      <PostMenu {...postMenu.props} />
    </Screen>
  );
}

function FeedHeader() {
  return (
    <>
      <FirstMealCard />
      <SuggestedAccounts />
    </>
  );
}

function CardSeparator() {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

function FeedSkeleton() {
  const card = (
    <View style={styles.skeletonCard}>
      <AuthorSkeleton />
      <PostSkeleton />
    </View>
  );

  return (
    <>
      {card}
      <CardSeparator />
      {card}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  skeletonCard: { gap: spacing.sm },
});
