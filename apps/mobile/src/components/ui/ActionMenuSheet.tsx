import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from './Button';
import type { IconName } from './icons';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface MenuAction {
  label: string;
  /** A second line below `label`. */
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Disables the action offline, with the reason. */
  requiresConnection?: boolean;
  /** Called after the sheet has closed. */
  onPress: () => void;
}

interface ActionMenuSheetProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly MenuAction[];
}

export function ActionMenuSheet({ visible, onClose, title, actions }: ActionMenuSheetProps) {
  const isOnline = useIsOnline();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function selectAction(action: MenuAction) {
    deferAction(action.onPress);
    onClose();
  }

  function isDisabled(action: MenuAction): boolean {
    return action.requiresConnection === true && !isOnline;
  }

  return (
    <Sheet visible={visible} onClose={onClose} onClosed={runDeferredAction} title={title}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={isDisabled(action) ? 'Needs a connection' : action.description}
            icon={action.icon}
            tone={action.destructive ? 'error' : 'neutral'}
            trailing={null}
            disabled={isDisabled(action)}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListCard>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
