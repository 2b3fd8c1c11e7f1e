import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import { pressButton, pressControl, renderScreen, setOnline } from '@/testing';
import { createTestGutRecord } from '@/testing/gutRecordFixtures';
import { createTestMeal } from '@/testing/mealFixtures';
import { mockJournalApi } from '@/testing/mockJournalApi';
import { toLocalDate } from '@/utils/dates';

import { GutRecordScreen } from './GutRecordScreen';

function renderGutRecord(params?: { recordId?: string; date?: string }) {
  return renderScreen('GutRecord', GutRecordScreen, { params });
}

function getQueuedOperations() {
  return useSyncQueueStore.getState().items.map((item) => item.operation);
}

function createPastMeal(dishName: string, hoursAgo: number) {
  const eatenAt = dayjs().subtract(hoursAgo, 'hour').toISOString();
  return createTestMeal({ id: dishName, dishName, eatenAt, localDate: toLocalDate(eatenAt) });
}

describe('a new record', () => {
  beforeEach(() => void mockJournalApi());

  test('saves "no bloating" as a value', async () => {
    await renderGutRecord();

    await pressControl('radio', 'None');
    await pressButton('Save');

    expect(getQueuedOperations()).toMatchObject([{ request: { bloating: 0, comfort: null } }]);
  });

  test('needs at least one value', async () => {
    await renderGutRecord();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/at least one value/);
    expect(getQueuedOperations()).toEqual([]);
  });

  test('clears a value on a second tap', async () => {
    await renderGutRecord();

    await pressControl('radio', 'Good');
    await pressControl('radio', 'Good');

    expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
  });

  test('refuses a note of more than 300 characters', async () => {
    await renderGutRecord();

    await userEvent.paste(screen.getByLabelText('Note'), 'x'.repeat(301));
    await pressButton('Save');

    expect(screen.getByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  });

  test('is saved once on a double tap', async () => {
    await renderGutRecord();
    await pressControl('radio', 'Good');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Gut record saved');

    expect(getQueuedOperations()).toHaveLength(1);
  });

  test('started from a past day is saved to that day', async () => {
    const { getCurrentRoute } = await renderGutRecord({ date: '2026-07-15' });

    await pressControl('radio', 'Good');
    await pressButton('Save');

    expect(getCurrentRoute()).toMatchObject({ name: 'Log', params: { date: '2026-07-15' } });
  });

  test('offers only the meals of the 48 hours before', async () => {
    const meals = [
      createPastMeal('Soup', 47),
      createPastMeal('Salad', 49),
      createPastMeal('Pie', -1),
    ];
    mockJournalApi({ meals });

    await renderGutRecord();

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/Soup/);
  });

  test('saves its linked meals', async () => {
    const meal = createPastMeal('Soup', 2);
    mockJournalApi({ meals: [meal] });
    await renderGutRecord();

    await pressControl('radio', 'Good');
    await pressControl('checkbox', /Soup/);
    await pressButton('Save');

    expect(getQueuedOperations()).toMatchObject([{ request: { mealIds: [meal.id] } }]);
  });

  test('asks before its values are discarded', async () => {
    await renderGutRecord();

    await pressControl('radio', 'Good');
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a past record', () => {
  const berlinTime = { recordedAt: '2027-01-08T23:30:00Z', timezoneOffset: 60 };
  const record = createTestGutRecord({ ...berlinTime, comfort: 4, stoolForm: 3 });

  beforeEach(() => void mockJournalApi({ gutRecords: [record] }));

  test('opens from the list of past entries', async () => {
    const { getCurrentRoute } = await renderGutRecord();

    await pressButton(/Feeling good/);

    expect(getCurrentRoute()?.params).toEqual({ recordId: record.id });
  });

  test('opens offline from the list of past entries', async () => {
    await renderGutRecord();
    await screen.findByText('Feeling good');
    setOnline(false);

    await pressButton(/Feeling good/);

    expect(await screen.findByRole('button', { name: 'Delete record' })).toBeOnTheScreen();
  });

  test('is saved without a cleared value', async () => {
    await renderGutRecord({ recordId: record.id });

    await pressButton('Clear stool form');
    await pressButton('Save');

    expect(getQueuedOperations()).toMatchObject([{ request: { comfort: 4, stoolForm: null } }]);
  });

  test('keeps its time and offset when it is edited in another time zone', async () => {
    await renderGutRecord({ recordId: record.id });

    await pressControl('radio', 'Great');
    await pressButton('Save');

    expect(getQueuedOperations()).toMatchObject([{ request: berlinTime }]);
  });

  test('is deleted after a confirmation', async () => {
    await renderGutRecord({ recordId: record.id });

    await pressButton('Delete record');
    await pressButton('Delete');

    await waitFor(() =>
      expect(getQueuedOperations()).toEqual([{ type: 'deleteGutRecord', entryId: record.id }]),
    );
  });
});
