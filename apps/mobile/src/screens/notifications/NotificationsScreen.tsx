import type { ListRenderItemInfo } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import type { Notification } from '@/api/generated';
import { useInboxQuery } from '@/api/notifications';
import { flattenPages } from '@/api/pagination';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useMarkReadOnView, useNewNotificationIds } from '@/components/notifications/readState';
import { UserRowsSkeleton } from '@/components/people/UserRow';
import { Badge } from '@/components/ui/Badge';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateView } from '@/components/ui/StateView';
import type { RootStackScreenProps } from '@/navigation/types';
import { openRecordSheet } from '@/state/recordSheetStore';
import { spacing } from '@/theme';

export function NotificationsScreen({ navigation }: RootStackScreenProps<'Notifications'>) {
  const query = useInboxQuery();
  const notifications = query.data ? flattenPages(query.data) : [];
  const newIds = useNewNotificationIds(notifications);
  useMarkReadOnView(notifications);

  const newCount = notifications.filter(({ id }) => newIds.has(id)).length;
  const isCountPartial = query.hasNextPage && newCount === notifications.length;
  const newCountBadge = newCount > 0 && (
    <Badge label={`${newCount}${isCountPartial ? '+' : ''} new`} tone="accent" />
  );

  function openTarget({ type, refId }: Notification) {
    if (type === 'reminder') openRecordSheet(refId);
    else if (type === 'follow') navigation.navigate('UserProfile', { userId: refId });
    else navigation.navigate('PostDetail', { postId: refId });
  }

  function renderNotification({ item, index }: ListRenderItemInfo<Notification>) {
    const isNew = newIds.has(item.id);
    const startsSection = newCount > 0 && (index === 0 || index === newCount);
    return (
      <>
        {startsSection && (
          <SectionLabel style={styles.sectionLabel}>{isNew ? 'New' : 'Earlier'}</SectionLabel>
        )}
        <NotificationRow notification={item} isNew={isNew} onPress={() => openTarget(item)} />
      </>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Notifications" trailing={newCountBadge} />}
      offlineMessage="New activity shows up later."
    >
      <PagedList
        query={query}
        keyExtractor={(notification) => notification.id}
        renderItem={renderNotification}
        skeleton={<UserRowsSkeleton />}
        emptyState={
          <StateView
            title="No notifications yet"
            message="Comments, saves and new followers show up here."
            action={{ label: 'Find people', onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: spacing.md, marginBottom: spacing.xs },
});
