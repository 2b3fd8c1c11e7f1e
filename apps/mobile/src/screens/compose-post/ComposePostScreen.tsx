import { View } from 'react-native';

import { useMealPostQuery, usePublishPost } from '@/api/posts';
import { PostForm } from '@/components/compose-post/PostForm';
import { PostSkeleton } from '@/components/post/PostSkeleton';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { useJournalMeal } from '@/hooks/useJournalMeals';
import type { RootStackScreenProps } from '@/navigation/types';

export function ComposePostScreen({ route, navigation }: RootStackScreenProps<'ComposePost'>) {
  const { meal, isPending, isMissing, refetch } = useJournalMeal(route.params.mealId);
  const mealPostQuery = useMealPostQuery(route.params.mealId);
  const publishPost = usePublishPost();
  const existingPostId = publishPost.isIdle ? mealPostQuery.data?.postId : null;

  function openPost(postId: string) {
    navigation.replace('PostDetail', { postId });
  }

  function renderPlaceholder() {
    if (existingPostId) {
      return (
        <StateView
          mascot="success"
          title="Already shared"
          message="To share a new version of this meal, delete its post first."
          action={{ label: 'View post', onPress: () => openPost(existingPostId) }}
        />
      );
    }
    if (isPending) {
      return (
        <View accessible role="progressbar" aria-label="Loading">
          <PostSkeleton />
        </View>
      );
    }
    if (isMissing) {
      return (
        <StateView
          mascot="error"
          title="Meal not found"
          message="It's no longer in your Log."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      );
    }
    return <LoadErrorView onRetry={refetch} />;
  }

  if (meal && !existingPostId) {
    return <PostForm meal={meal} publishPost={publishPost} onPublished={openPost} />;
  }
  return (
    <Screen header={<ScreenHeader variant="close" title="New post" />}>
      {renderPlaceholder()}
    </Screen>
  );
}
