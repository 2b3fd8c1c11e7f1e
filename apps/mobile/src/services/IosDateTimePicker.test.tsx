import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';

import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const now = new Date(2027, 0, 9, 12, 40);
const pickedTime = new Date(2027, 0, 7, 8, 15);
const onClose = jest.fn();

beforeEach(async () => {
  await renderWithProviders(
    <IosDateTimePicker title="Meal time" initialValue={now} maximumDate={now} onClose={onClose} />,
  );
  fireEvent(await screen.findByLabelText('Date and time'), 'valueChange', {}, pickedTime);
});

test('Done closes with the selected value', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(onClose.mock.calls).toEqual([[pickedTime]]));
});

test('dismissing the sheet discards the selected value', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  await waitFor(() => expect(onClose.mock.calls).toEqual([[null]]));
});
