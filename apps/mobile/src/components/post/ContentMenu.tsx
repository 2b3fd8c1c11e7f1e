import { useCurrentUser } from '@/api/account';
import type { Comment, Post } from '@/api/generated';
import { ReportAndBlockMenu } from '@/components/moderation/ReportAndBlockMenu';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSheet } from '@/components/ui/useSheet';

interface ContentMenuProps {
  visible: boolean;
  onClose: () => void;
  contentType: 'post' | 'comment';
  content: Post | Comment;
  /** Offered to every user, above the actions that depend on authorship. */
  actions?: MenuAction[];
  deletionMessage: string;
  onDelete: () => void;
  onBlocked?: () => void;
}

/** The options menu of a post or a comment, with its confirmations. */
export function ContentMenu({
  contentType,
  content,
  actions = [],
  deletionMessage,
  onDelete,
  onBlocked,
  ...sheetProps
}: ContentMenuProps) {
  const isAuthor = useCurrentUser().id === content.userId;
  const deletionSheet = useSheet();

  if (!isAuthor) {
    return (
      <ReportAndBlockMenu
        {...sheetProps}
        targetType={contentType}
        targetId={content.id}
        user={content.author}
        actions={actions}
        onBlocked={onBlocked}
      />
    );
  }

  const deleteAction: MenuAction = {
    label: `Delete ${contentType}`,
    icon: 'trash',
    destructive: true,
    requiresConnection: true,
    onPress: deletionSheet.open,
  };

  return (
    <>
      <ActionMenuSheet {...sheetProps} actions={[...actions, deleteAction]} />
      <ConfirmSheet
        {...deletionSheet.props}
        title={`Delete this ${contentType}?`}
        message={deletionMessage}
        confirmLabel="Delete"
        destructive
        onConfirm={onDelete}
      />
    </>
  );
}
