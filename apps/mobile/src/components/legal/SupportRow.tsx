import { Linking } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/toasts';
import { SUPPORT_EMAIL } from '@/utils/appConfig';

async function openMailApp(): Promise<void> {
  try {
    await Linking.openURL(`mailto:${SUPPORT_EMAIL}`);
  } catch {
    showErrorToast(`We couldn't open a mail app. Write to ${SUPPORT_EMAIL}.`);
  }
}

export function SupportRow() {
  return (
    <ListRow
      role="link"
      icon="mail"
      title="Contact support"
      subtitle={SUPPORT_EMAIL}
      trailing={<Icon name="externalLink" size={18} color="textTertiary" />}
      onPress={() => void openMailApp()}
    />
  );
}
