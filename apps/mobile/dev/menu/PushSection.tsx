import { useQueryClient } from '@tanstack/react-query';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { pushPermissionQueryKey } from '@/hooks/usePushPermission';

import { useDevFlag } from '../devFlags';
import { emitReminder, useFakePushPrefs } from '../fakePush';

export function PushSection({ closeMenu }: { closeMenu: (afterClose: () => void) => void }) {
  const queryClient = useQueryClient();
  const { reminderTime } = useFakePushPrefs();
  const [isDenied = false, setIsDenied] = useDevFlag('dev-notifications-denied');

  async function handleDenialChange(value: boolean) {
    await setIsDenied(value);
    await queryClient.invalidateQueries({ queryKey: pushPermissionQueryKey });
  }

  return (
    <ListCard>
      <SwitchRow title="Deny notifications" value={isDenied} onValueChange={handleDenialChange} />
      <ListRow
        title="Send and tap a reminder"
        subtitle={reminderTime ? `Scheduled for ${reminderTime}` : 'Not scheduled'}
        onPress={() => closeMenu(emitReminder)}
      />
    </ListCard>
  );
}
