import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface ConfirmSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onConfirm,
}: ConfirmSheetProps) {
  const { deferAction, runDeferredAction } = useDeferredAction();

  function handleConfirm() {
    deferAction(onConfirm);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={runDeferredAction}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
