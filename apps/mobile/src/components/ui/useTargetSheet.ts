import { useCallback, useState } from 'react';

export interface TargetSheetProps<Target> {
  target: Target | null;
  visible: boolean;
  onClose: () => void;
}

/**
 * The state of one sheet that all rows of a list share; a sheet inside a recycled row could change
 * its target while open. `target` outlives the sheet, for the action that follows it.
 */
export function useTargetSheet<Target>() {
  const [target, setTarget] = useState<Target | null>(null);
  const [visible, setVisible] = useState(false);

  const open = useCallback((newTarget: Target) => {
    setTarget(newTarget);
    setVisible(true);
  }, []);

  const props: TargetSheetProps<Target> = { target, visible, onClose: () => setVisible(false) };
  return { open, props };
}
