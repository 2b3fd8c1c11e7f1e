import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const now = new Date(2027, 0, 9, 12, 40);
const pickedDay = new Date(2027, 0, 7, 12, 40);
const pickedTime = new Date(2027, 0, 7, 8, 15);
const onClose = jest.fn();

function getOpenDialog(): AndroidNativeProps {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

async function confirmDialog(value: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  await act(async () => getOpenDialog().onValueChange?.(event, value));
}

beforeEach(() => {
  render(
    <AndroidDateTimePicker
      title="Meal time"
      initialValue={now}
      maximumDate={now}
      onClose={onClose}
    />,
  );
});

test('asks for the date first', () => {
  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: now, maximumDate: now });
});

test('asks for the time on the picked date', async () => {
  await confirmDialog(pickedDay);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: pickedDay, is24Hour: true });
});

test('closes with the result of the time dialog', async () => {
  await confirmDialog(pickedDay);
  await confirmDialog(pickedTime);

  expect(onClose.mock.calls).toEqual([[pickedTime]]);
});

test('closes without a value when the date dialog is dismissed', async () => {
  await act(async () => getOpenDialog().onDismiss?.());

  expect(onClose.mock.calls).toEqual([[null]]);
});

test('skips the date dialog in time mode', () => {
  render(
    <AndroidDateTimePicker
      title="Reminder time"
      mode="time"
      initialValue={now}
      onClose={onClose}
    />,
  );

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: now });
});
