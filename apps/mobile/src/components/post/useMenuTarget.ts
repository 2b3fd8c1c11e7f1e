import { useCallback, useState } from 'react';

export interface TargetMenuProps<Target> {
  target: Target | null;
  visible: boolean;
  onClose: () => void;
}

/**
 * The state of one menu that all rows of a list share; a menu inside a recycled row could change
 * its target while open. `target` outlives the menu, for the confirmation that follows it.
 */
export function useMenuTarget<Target>() {
  const [target, setTarget] = useState<Target | null>(null);
  const [visible, setVisible] = useState(false);

  const open = useCallback((newTarget: Target) => {
    setTarget(newTarget);
    setVisible(true);
  }, []);

  const props: TargetMenuProps<Target> = { target, visible, onClose: () => setVisible(false) };
  return { open, props };
}
