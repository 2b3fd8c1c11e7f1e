import { useDeleteComment } from '@/api/comments';
import type { Comment } from '@/api/generated';
import { ContentMenu } from '@/components/post/ContentMenu';
import { showOutcomeToast } from '@/components/ui/outcomeToast';
import type { TargetSheetProps } from '@/components/ui/useTargetSheet';

interface CommentMenuProps extends TargetSheetProps<Comment> {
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
      onDelete={() => showOutcomeToast(deleteComment.mutateAsync(comment.id))}
    />
  );
}
