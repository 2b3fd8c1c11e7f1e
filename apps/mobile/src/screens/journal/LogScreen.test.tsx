import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Dimensions } from 'react-native';

import { enqueueOperation, useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import { API_URL, mockServer, pressButton, renderScreen, setOnline } from '@/testing';
import { createTestGutRecord } from '@/testing/gutRecordFixtures';
import { createSaveOperation, createTestMeal } from '@/testing/mealFixtures';
import { mockJournalApi } from '@/testing/mockJournalApi';

import { LogScreen } from './LogScreen';

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, useCalendars: () => [{ firstWeekday: localization.Weekday.MONDAY }] };
});

const LUNCH = createTestMeal({
  dishName: 'Lentil soup',
  eatenAt: '2027-01-09T12:00:00Z',
  localDate: '2027-01-09',
});
const SAVE_LUNCH = createSaveOperation(LUNCH);

function renderLog(date?: string) {
  return renderScreen('Log', LogScreen, { params: { date } });
}

function getSelectedDay() {
  return screen.getByRole('button', { selected: true });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 15), advanceTimers: true });
  mockJournalApi();
});

afterEach(() => jest.useRealTimers());

describe('a day', () => {
  test('shows the first-use action to an account without meals', async () => {
    await renderLog();

    expect(await screen.findByRole('button', { name: 'Record your first meal' })).toBeOnTheScreen();
  });

  test('omits the first-use text when another month has a meal', async () => {
    mockJournalApi({ meals: [{ ...LUNCH, localDate: '2026-06-01' }] });

    await renderLog('2027-01-05');

    expect(await screen.findByText('Nothing on this day')).toBeOnTheScreen();
  });

  test('lists meals and gut records in time order', async () => {
    const gutRecords = [
      createTestGutRecord({ id: 'afternoon', comfort: 2, recordedAt: '2027-01-09T14:00:00Z' }),
      createTestGutRecord({ id: 'morning', comfort: 5, recordedAt: '2027-01-09T08:00:00Z' }),
    ];
    mockJournalApi({ meals: [LUNCH], gutRecords });

    await renderLog();
    await screen.findByRole('button', { name: /January 9, today, has meals, has gut records/ });

    const titles = screen.getAllByText(/Feeling|Lentil/).map((text) => text.props.children);
    expect(titles).toEqual(['Feeling great', 'Lentil soup', 'Feeling bad']);
  });

  test('opens a meal', async () => {
    mockJournalApi({ meals: [LUNCH] });
    const { getCurrentRoute } = await renderLog();

    await pressButton(/Lentil soup/);

    expect(getCurrentRoute()).toMatchObject({ name: 'MealDetail', params: { mealId: LUNCH.id } });
  });

  test('loads after a failure when the user tries again', async () => {
    mockServer.use(http.get(`${API_URL}/meals`, () => HttpResponse.error()));
    await renderLog();
    await screen.findByText("That didn't load");
    mockJournalApi({ meals: [LUNCH] });

    await pressButton('Try again');

    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  test("starts the week on the region's first weekday", async () => {
    await renderLog();
    await screen.findByText('Nothing here yet');

    const [firstDay] = screen.getAllByRole('button', { name: /day, January/ });

    expect(firstDay).toHaveAccessibleName('Monday, January 4');
  });

  test('selects the same weekday after a swipe to the previous week', async () => {
    const { getCurrentRoute } = await renderLog();
    await screen.findByText('Nothing here yet');
    const { width } = Dimensions.get('window');

    fireEvent.scroll(screen.getByLabelText('Weeks'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: width * 26, height: 50 },
        layoutMeasurement: { width, height: 50 },
      },
    });

    expect(getCurrentRoute()?.params).toEqual({ date: '2027-01-02' });
  });

  test('selects a day of the previous month', async () => {
    await renderLog();

    await pressButton('January calendar');
    await pressButton('Previous month');
    await pressButton('Thursday, December 24');

    expect(getSelectedDay()).toHaveAccessibleName('Thursday, December 24');
  });

  test('follows today after a return from the background', async () => {
    await renderLog('2027-01-09');
    await screen.findByText('Nothing here yet');
    act(() => focusManager.setFocused(false));

    jest.setSystemTime(new Date(2027, 0, 10, 7));
    act(() => focusManager.setFocused(true));

    expect(getSelectedDay()).toHaveAccessibleName('Sunday, January 10, today');
  });
});

describe('an unsynced entry', () => {
  test('appears at once with a mark, also offline', async () => {
    setOnline(false);
    await renderLog();

    await act(() => enqueueOperation(SAVE_LUNCH));

    expect(screen.getByRole('button', { name: /Lentil soup.*Waiting to sync/ })).toBeOnTheScreen();
  });

  describe('that the server rejected', () => {
    beforeEach(async () => {
      await renderLog();
      await screen.findByText('Nothing here yet');
      const item = { operation: SAVE_LUNCH, sequence: 1, rejectionCode: 'photo_invalid' };
      await act(async () => useSyncQueueStore.setState({ items: [item], sequence: 1 }));
    });

    test('shows the reason', () => {
      expect(screen.getByText(/We couldn't read that photo/)).toBeOnTheScreen();
    });

    test('can be reached from another day', async () => {
      await pressButton('Tuesday, January 5');

      await pressButton("Review an entry that didn't sync");

      expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
    });

    test('can be discarded', async () => {
      await pressButton('Discard');
      await pressButton('Discard change');

      expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
    });
  });
});
