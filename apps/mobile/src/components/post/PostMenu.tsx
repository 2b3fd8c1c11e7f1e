import { getErrorMessage } from '@/api/errorMessages';
import type { Post } from '@/api/generated';
import { useDeletePost } from '@/api/posts';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useSharePost } from '@/hooks/useSharePost';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';

import { ContentMenu } from './ContentMenu';
import type { TargetMenuProps } from './useMenuTarget';

interface PostMenuProps extends TargetMenuProps<Post> {
  /** Called when the user confirms the deletion of the post or a block of its author. */
  onRemoved?: () => void;
}

export function PostMenu({ target: post, onRemoved, ...sheetProps }: PostMenuProps) {
  const deletePost = useDeletePost();
  const sharePost = useSharePost();
  const { startFromIngredients } = useStartMealDraft();
  if (!post) return null;

  // The callbacks of `mutate` do not run once the deletion has unmounted this menu.
  async function handleDelete(postId: string) {
    onRemoved?.();
    try {
      await deletePost.mutateAsync(postId);
      showSuccessToast('Post deleted');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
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
      deletionMessage="Its comments, saves and want-to-eat marks go with it. The meal stays in your log."
      onDelete={() => void handleDelete(post.id)}
      onBlocked={onRemoved}
    />
  );
}
