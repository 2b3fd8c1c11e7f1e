import { useBlockUser } from '@/api/blocks';
import type { UserSummary } from '@/api/generated';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/ConfirmSheet';
import { showOutcomeToast } from '@/components/ui/outcomeToast';

interface BlockUserSheetProps {
  user: Pick<UserSummary, 'id' | 'handle'>;
  visible: boolean;
  onClose: () => void;
  /** Called on confirmation, before the server responds. */
  onBlocked?: () => void;
  /** Replaces the default wording. */
  texts?: Pick<ConfirmSheetProps, 'title' | 'message' | 'cancelLabel'>;
}

export function BlockUserSheet({ user, visible, onClose, onBlocked, texts }: BlockUserSheetProps) {
  const blockUser = useBlockUser();

  function confirmBlock() {
    onBlocked?.();
    showOutcomeToast(blockUser.mutateAsync(user.id), `Blocked @${user.handle}`);
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={`Block @${user.handle}?`}
      message="You won't see each other's profiles, posts or comments, and you'll stop following each other. We won't tell them. You can unblock them in Settings."
      confirmLabel="Block"
      destructive
      onConfirm={confirmBlock}
      {...texts}
    />
  );
}
