import type { Post } from '@/api/generated';
import { useDeletePost } from '@/api/posts';
import { showOutcomeToast } from '@/components/ui/outcomeToast';
import type { TargetSheetProps } from '@/components/ui/useTargetSheet';
import { useSharePost } from '@/hooks/useSharePost';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';

import { ContentMenu } from './ContentMenu';

interface PostMenuProps extends TargetSheetProps<Post> {
  /** Called when the user confirms the deletion of the post or a block of its author. */
  onRemoved?: () => void;
}

export function PostMenu({ target: post, onRemoved, ...sheetProps }: PostMenuProps) {
  const deletePost = useDeletePost();
  const sharePost = useSharePost();
  const { startFromIngredients } = useStartMealDraft();
  if (!post) return null;

  function handleDelete(postId: string) {
    onRemoved?.();
    showOutcomeToast(deletePost.mutateAsync(postId), 'Post deleted');
  }

  return (
    <ContentMenu
      {...sheetProps}
      contentType="post"
      content={post}
      actions={[
        { label: 'Share', icon: 'share', onPress: () => sharePost(post.id) },
        { label: 'Log this meal', icon: 'cutlery', onPress: () => startFromIngredients(post) },
      ]}
      deletionMessage="Its comments, saves and want-to-eat marks go with it. The meal stays in your Log."
      onDelete={() => handleDelete(post.id)}
      onBlocked={onRemoved}
    />
  );
}
