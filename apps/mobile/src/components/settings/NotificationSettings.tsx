import {
  type PrefsChanges,
  useNotificationPrefsQuery,
  usePendingPrefsChanges,
  useUpdateNotificationPrefs,
} from '@/api/notificationPrefs';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { showOutcomeToast } from '@/components/ui/outcomeToast';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ReminderCard } from './ReminderCard';
import { SectionPlaceholder } from './SectionPlaceholder';

const SOCIAL_SWITCHES = [
  { name: 'comment', icon: 'comment', title: 'Comments' },
  { name: 'follow', icon: 'userPlus', title: 'New followers' },
  { name: 'save', icon: 'bookmark', title: 'Saves', subtitle: 'Includes Want to eat' },
] as const;

export function NotificationSettings() {
  const isOnline = useIsOnline();
  const prefsQuery = useNotificationPrefsQuery();
  const pendingChanges = usePendingPrefsChanges();
  const updatePrefs = useUpdateNotificationPrefs();

  function changePrefs(changes: PrefsChanges) {
    showOutcomeToast(updatePrefs.mutateAsync(changes));
  }

  if (!prefsQuery.data) {
    return (
      <ListCard>
        <SectionPlaceholder
          query={prefsQuery}
          subject="your notification settings"
          rowCount={4}
          rowHeight={56}
        />
      </ListCard>
    );
  }

  const prefs = { ...prefsQuery.data, ...pendingChanges };
  return (
    <>
      <ReminderCard prefs={prefs} onChange={changePrefs} disabled={!isOnline} />
      <ListCard>
        {SOCIAL_SWITCHES.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            value={prefs[name]}
            onValueChange={(value) => changePrefs({ [name]: value })}
            disabled={!isOnline}
          />
        ))}
      </ListCard>
      <AppText variant="caption">
        Comments, follows and saves show up under the bell in your Feed, without a phone alert.
      </AppText>
    </>
  );
}
