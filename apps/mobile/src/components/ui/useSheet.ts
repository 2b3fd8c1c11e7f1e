import { useCallback, useState } from 'react';

import { useDeferredAction } from './useDeferredAction';

/** The state of one `Sheet`. `close(afterClose)` runs `afterClose` once the sheet has closed. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const { deferAction, runDeferredAction } = useDeferredAction();

  const open = useCallback(() => setIsOpen(true), []);

  const close = useCallback(
    (afterClose?: () => void) => {
      deferAction(afterClose);
      setIsOpen(false);
    },
    [deferAction],
  );

  return {
    isOpen,
    open,
    close,
    props: { visible: isOpen, onClose: () => close(), onClosed: runDeferredAction },
  };
}
