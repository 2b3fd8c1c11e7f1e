import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { type PhotoSource, useServices } from '@/services';

const PERMISSION_TEXTS = {
  camera: {
    title: 'Camera access is off',
    message: 'Bellyleaf uses the camera only when you take a photo. You can allow it in Settings.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Bellyleaf opens only the photos you pick. You can allow it in Settings.',
  },
};

interface PhotoPermissionSheetProps {
  /** Null closes the sheet. */
  deniedSource: PhotoSource | null;
  onClose: () => void;
  onManualEntry?: () => void;
}

export function PhotoPermissionSheet({
  deniedSource,
  onClose,
  onManualEntry,
}: PhotoPermissionSheetProps) {
  const { systemSettings } = useServices();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { title, message } = PERMISSION_TEXTS[deniedSource ?? 'camera'];

  function closeSheet(afterClose?: () => void) {
    deferAction(afterClose);
    onClose();
  }

  return (
    <Sheet
      visible={deniedSource !== null}
      onClose={onClose}
      onClosed={runDeferredAction}
      title={title}
      footer={
        <>
          <Button
            label="Open Settings"
            onPress={() => closeSheet(() => void systemSettings.openSettings())}
          />
          <Button
            label={onManualEntry ? 'Manual entry' : 'Not now'}
            variant="secondary"
            onPress={() => closeSheet(onManualEntry)}
          />
        </>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
