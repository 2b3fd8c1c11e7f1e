import { useNavigation } from '@react-navigation/native';

import { useUnreadCountQuery } from '@/api/notifications';
import { IconButton } from '@/components/ui/IconButton';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

export function NotificationBell() {
  const navigation = useNavigation();
  const { data, refetch } = useUnreadCountQuery();
  const unreadCount = data?.unreadCount ?? 0;
  // The socket reports new notifications, but not removed ones.
  useRefetchOnFocus(refetch);

  return (
    <IconButton
      icon="bell"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      showDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
