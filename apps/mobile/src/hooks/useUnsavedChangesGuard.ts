import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { ConfirmSheetProps } from '@/components/ui/ConfirmSheet';

/**
 * Asks for confirmation before a screen with unsaved changes is removed. The screen renders
 * `<ConfirmSheet {...sheetProps} />`, and calls `allowRemoval` before it navigates after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isRemovalAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowedRef.current = true;
  }, []);

  const sheetProps: ConfirmSheetProps = {
    visible: blockedAction !== null,
    title: 'Discard changes?',
    message: "What you entered here hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
    onClose: () => setBlockedAction(null),
    onConfirm: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };

  return { sheetProps, allowRemoval };
}
