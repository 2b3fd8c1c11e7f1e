import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useCommentsQuery, useCreateComment } from '@/api/comments';
import type { Comment, Post } from '@/api/generated';
import { PostHeader } from '@/components/post/PostHeader';
import { PostMenu } from '@/components/post/PostMenu';
import { ListCell } from '@/components/ui/ListCell';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useTargetSheet } from '@/components/ui/useTargetSheet';
import { usePostEvents } from '@/hooks/usePostEvents';
import { spacing } from '@/theme';

import { CommentForm, type CommentFormHandle } from './CommentForm';
import { CommentsPlaceholder, EarlierCommentsButton } from './CommentListStatus';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';
import { useCommentRows } from './useCommentRows';

interface PostThreadProps {
  post: Post;
  refetchPost: () => Promise<unknown>;
}

export function PostThread({ post, refetchPost }: PostThreadProps) {
  const navigation = useNavigation();
  const commentsQuery = useCommentsQuery(post.id);
  const refreshControl = useRefreshControl(() =>
    Promise.all([refetchPost(), commentsQuery.refetch()]),
  );
  const postMenu = useTargetSheet<Post>();
  const commentMenu = useTargetSheet<Comment>();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const formRef = useRef<CommentFormHandle>(null);
  usePostEvents(post.id);

  const createComment = useCreateComment(post.id);
  const pendingBody = createComment.isPending ? createComment.variables : null;
  const comments = useCommentRows(post.id, commentsQuery.data, pendingBody);

  useEffect(() => {
    // FlashList lays out the new row in a later frame.
    if (pendingBody) requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }, [pendingBody]);

  function closeRemovedPost() {
    formRef.current?.allowRemoval();
    navigation.goBack();
  }

  return (
    <Screen
      scrollable={false}
      avoidsKeyboard
      offlineMessage="Connect to react or reply."
      header={
        <ScreenHeader>
          <PostHeader post={post} onMenuPress={postMenu.open} />
        </ScreenHeader>
      }
      footer={<CommentForm ref={formRef} createComment={createComment} />}
    >
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} onMenuPress={commentMenu.open} />}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <>
            <PostBody post={post} onCommentPress={() => formRef.current?.focusInput()} />
            <EarlierCommentsButton query={commentsQuery} />
          </>
        }
        ListEmptyComponent={<CommentsPlaceholder query={commentsQuery} />}
        refreshControl={refreshControl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <PostMenu {...postMenu.props} onRemoved={closeRemovedPost} />
      <CommentMenu {...commentMenu.props} postId={post.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
