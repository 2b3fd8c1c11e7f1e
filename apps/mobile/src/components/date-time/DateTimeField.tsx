import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/services';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';
import { formatEntryTime } from '@/utils/dateFormat';
import { applyPickerDate, type EntryTime, toPickerDate } from '@/utils/dates';

interface DateTimeFieldProps {
  label: string;
  value: EntryTime;
  onChange: (value: EntryTime) => void;
}

/** Shows and edits a past time, in the time zone in which the entry was recorded. */
export function DateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedValue = formatEntryTime(value, useToday());

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handlePickerClose(pickerDate: Date | null): void {
    setIsPickerOpen(false);
    if (pickerDate) {
      onChange(applyPickerDate(value, pickerDate));
    }
  }

  return (
    <>
      <PressableScale
        role="button"
        aria-label={`${label}: ${formattedValue}`}
        onPress={openPicker}
        style={styles.field}
      >
        <Icon name="clock" size={18} color="textSecondary" />
        <AppText variant="bodySmall" color="textSecondary" style={styles.value}>
          {formattedValue}
        </AppText>
        <Icon name="chevronDown" size={16} color="textSecondary" />
      </PressableScale>
      {isPickerOpen && (
        <DateTimePicker
          title={label}
          initialValue={toPickerDate(value.instant, value.timezoneOffset)}
          maximumDate={toPickerDate(new Date(), value.timezoneOffset)}
          onClose={handlePickerClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  value: { flexShrink: 1 },
});
