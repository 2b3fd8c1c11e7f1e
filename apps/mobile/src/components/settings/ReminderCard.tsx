import { useState } from 'react';

import type { NotificationPrefs } from '@/api/generated';
import type { PrefsChanges } from '@/api/notificationPrefs';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSheet } from '@/components/ui/useSheet';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useServices } from '@/services';
import { parseClockTime, toClockTime } from '@/utils/clockTime';
import { formatTime } from '@/utils/dateFormat';

interface ReminderCardProps {
  prefs: NotificationPrefs;
  onChange: (changes: PrefsChanges) => void;
  disabled: boolean;
}

export function ReminderCard({ prefs, onChange, disabled }: ReminderCardProps) {
  const { DateTimePicker, systemSettings } = useServices();
  const { isGranted, requestPermission } = usePushPermission();
  const denialSheet = useSheet();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const reminderDate = parseClockTime(prefs.reminderTime);

  async function setReminderEnabled(isEnabled: boolean) {
    if (isEnabled && !(await requestPermission())) {
      denialSheet.open();
    } else if (isEnabled !== prefs.reminder) {
      onChange({ reminder: isEnabled });
    }
  }

  function handlePickerClose(date: Date | null) {
    setIsPickerOpen(false);
    if (date) {
      onChange({ reminderTime: toClockTime(date) });
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="bell"
          title="Daily reminder"
          subtitle="A nudge to log a meal"
          value={prefs.reminder}
          onValueChange={(isEnabled) => void setReminderEnabled(isEnabled)}
          disabled={disabled}
        />
        {prefs.reminder && (
          <ListRow
            icon="clock"
            title="Reminder time"
            subtitle={`Every day at ${formatTime(reminderDate)}`}
            onPress={() => setIsPickerOpen(true)}
            disabled={disabled}
          />
        )}
        {prefs.reminder && isGranted === false && (
          <ListRow
            icon="bellOff"
            tone="warning"
            title="Allow notifications"
            subtitle="This phone is blocking your reminder."
            onPress={() => void setReminderEnabled(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          initialValue={reminderDate}
          onClose={handlePickerClose}
        />
      )}
      <ConfirmSheet
        {...denialSheet.props}
        title="Notifications are off"
        message="Bellyleaf uses notifications only for your daily reminder. You can allow them in your phone's settings."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={() => void systemSettings.openSettings()}
      />
    </>
  );
}
