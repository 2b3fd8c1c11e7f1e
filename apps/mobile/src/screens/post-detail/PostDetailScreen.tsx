import { View } from 'react-native';

import { usePostQuery } from '@/api/posts';
import { AuthorSkeleton, PostSkeleton } from '@/components/post/PostSkeleton';
import { PostThread } from '@/components/post-detail/PostThread';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import type { RootStackScreenProps } from '@/navigation/types';

export function PostDetailScreen({ route, navigation }: RootStackScreenProps<'PostDetail'>) {
  const {
    data: post,
    isFetching,
    isFetchedAfterMount,
    refetch,
  } = usePostQuery(route.params.postId);

  if (post) return <PostThread key={post.id} post={post} refetchPost={refetch} />;

  // A cached null is checked again first: the user may have followed the author since.
  if (isFetching && (post === undefined || !isFetchedAfterMount)) {
    return (
      <Screen
        header={
          <ScreenHeader>
            <AuthorSkeleton />
          </ScreenHeader>
        }
      >
        <View accessible role="progressbar" aria-label="Loading">
          <PostSkeleton />
        </View>
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader />}>
      {post === null ? (
        <StateView
          mascot="error"
          title="Post not found"
          message="It may have been deleted, or it isn't shared with you."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadErrorView onRetry={refetch} />
      )}
    </Screen>
  );
}
