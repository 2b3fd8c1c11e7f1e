import { useDeleteComment } from '@/api/comments';
import { getErrorMessage } from '@/api/errorMessages';
import type { Comment } from '@/api/generated';
import { ContentMenu } from '@/components/post/ContentMenu';
import type { TargetMenuProps } from '@/components/post/useMenuTarget';
import { showErrorToast } from '@/components/ui/toasts';

interface CommentMenuProps extends TargetMenuProps<Comment> {
  postId: string;
}

export function CommentMenu({ target: comment, postId, ...sheetProps }: CommentMenuProps) {
  const deleteComment = useDeleteComment(postId);
  if (!comment) return null;

  return (
    <ContentMenu
      {...sheetProps}
      contentType="comment"
      content={comment}
      deletionMessage="It will be removed for everyone."
      onDelete={() =>
        deleteComment.mutate(comment.id, {
          onError: (error) => showErrorToast(getErrorMessage(error)),
        })
      }
    />
  );
}
