import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { is24HourClock } from '@/utils/dateFormat';

import type { DateTimePickerProps } from './types';

function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  maximumDate,
  onClose,
}: DateTimePickerProps) {
  const openDialogs = useEffectEvent(async () => {
    const date =
      mode === 'time'
        ? initialValue
        : await openDialog({ mode: 'date', value: initialValue, maximumDate });
    onClose(date && (await openDialog({ mode: 'time', value: date, is24Hour: is24HourClock() })));
  });

  useEffect(() => {
    void openDialogs();
  }, []);

  return null;
}
