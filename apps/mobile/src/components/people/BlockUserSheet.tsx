import { useBlockUser } from '@/api/blocks';
import { getErrorMessage } from '@/api/errorMessages';
import type { UserSummary } from '@/api/generated';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/ConfirmSheet';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';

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

  // The callbacks of `mutate` would not run: the block unmounts the content that holds this sheet.
  async function confirmBlock() {
    onBlocked?.();
    try {
      await blockUser.mutateAsync(user.id);
      showSuccessToast(`Blocked @${user.handle}`);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={`Block @${user.handle}?`}
      message="You won't see each other's profiles, posts or comments, and you'll stop following each other. We won't tell them. You can unblock them in Settings."
      confirmLabel="Block"
      destructive
      onConfirm={() => void confirmBlock()}
      {...texts}
    />
  );
}
