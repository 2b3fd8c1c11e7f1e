import { useCurrentUser } from '@/api/account';
import type { Comment, Post } from '@/api/generated';
import { ContentReportSheet } from '@/components/moderation/ContentReportSheet';
import { BlockUserSheet } from '@/components/people/BlockUserSheet';
import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSheet } from '@/components/ui/useSheet';
import { useIsOnline } from '@/hooks/useIsOnline';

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
  visible,
  onClose,
  contentType,
  content,
  actions = [],
  deletionMessage,
  onDelete,
  onBlocked,
}: ContentMenuProps) {
  const isAuthor = useCurrentUser().id === content.userId;
  const isOnline = useIsOnline();
  const deletionSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();

  const authorActions: MenuAction[] = [
    {
      label: `Delete ${contentType}`,
      icon: 'trash',
      destructive: true,
      onPress: deletionSheet.open,
    },
  ];
  const viewerActions: MenuAction[] = [
    { label: `Report ${contentType}`, icon: 'flag', onPress: reportSheet.open },
    {
      label: `Block @${content.author.handle}`,
      icon: 'block',
      destructive: true,
      onPress: blockSheet.open,
    },
  ];
  const serverActions = (isAuthor ? authorActions : viewerActions).map((action) =>
    isOnline ? action : { ...action, disabled: true, description: 'Needs a connection' },
  );

  return (
    <>
      <ActionMenuSheet
        visible={visible}
        onClose={onClose}
        actions={[...actions, ...serverActions]}
      />
      <ConfirmSheet
        {...deletionSheet.props}
        title={`Delete this ${contentType}?`}
        message={deletionMessage}
        confirmLabel="Delete"
        destructive
        onConfirm={onDelete}
      />
      <ContentReportSheet
        key={content.id}
        {...reportSheet.props}
        targetType={contentType}
        targetId={content.id}
        user={content.author}
        onBlocked={onBlocked}
      />
      <BlockUserSheet {...blockSheet.props} user={content.author} onBlocked={onBlocked} />
    </>
  );
}
