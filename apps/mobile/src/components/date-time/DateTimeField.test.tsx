import { screen, userEvent } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import type { DateTimePickerProps } from '@/services';
import { renderWithProviders } from '@/testing';

import { DateTimeField } from './DateTimeField';

const TOKYO_LUNCH = { instant: '2020-03-04T03:40:00.000Z', timezoneOffset: 540 };

async function renderField(pickerResult: Date | null) {
  const onChange = jest.fn();
  function DateTimePicker({ onClose }: DateTimePickerProps) {
    return (
      <Pressable role="button" aria-label="Close picker" onPress={() => onClose(pickerResult)} />
    );
  }
  await renderWithProviders(
    <DateTimeField label="Meal time" value={TOKYO_LUNCH} onChange={onChange} />,
    { services: { DateTimePicker } },
  );
  return onChange;
}

async function openAndClosePicker() {
  await userEvent.press(screen.getByRole('button', { name: /Meal time/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Close picker' }));
}

test('shows the time in the zone of the entry', async () => {
  await renderField(null);

  expect(screen.getByRole('button', { name: 'Meal time: Mar 4, 2020, 12:40' })).toBeOnTheScreen();
});

test('reports the picked clock time in the zone of the entry', async () => {
  const onChange = await renderField(new Date(2020, 2, 4, 13, 0));

  await openAndClosePicker();

  expect(onChange).toHaveBeenCalledWith({
    instant: '2020-03-04T04:00:00.000Z',
    timezoneOffset: 540,
  });
});

test('keeps the value when the picker is canceled', async () => {
  const onChange = await renderField(null);

  await openAndClosePicker();

  expect(onChange).not.toHaveBeenCalled();
});
