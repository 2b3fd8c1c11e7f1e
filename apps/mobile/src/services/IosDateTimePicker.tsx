import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { DateTimeSheet } from '@/components/date-time/DateTimeSheet';

import type { DateTimePickerProps } from './types';

export function IosDateTimePicker({
  mode = 'datetime',
  maximumDate,
  ...sheetProps
}: DateTimePickerProps) {
  return (
    <DateTimeSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <DateTimePicker
          accessibilityLabel={mode === 'time' ? 'Time' : 'Date and time'}
          mode={mode}
          display="spinner"
          value={value}
          maximumDate={maximumDate}
          onValueChange={(_event, selectedValue) => onChange(selectedValue)}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
