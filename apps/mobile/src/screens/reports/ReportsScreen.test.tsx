import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { reportKeys } from '@/api/reports';
import { updateSession } from '@/state/sessionStore';
import {
  API_URL,
  createTestUser,
  mockServer,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { createReportSummary, mockReportApi } from '@/testing/reportFixtures';

import { ReportsScreen } from './ReportsScreen';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ firstWeekday: jest.requireActual('expo-localization').Weekday.MONDAY }],
}));

const FREE_USER = createTestUser();
const PREMIUM_USER = createTestUser({ plan: 'premium', premiumUntil: '2027-01-20T00:00:00Z' });
const LOCKED_CARD = { name: 'Patterns, unlock with Premium' };

let requests: string[];

async function renderReports(user = FREE_USER) {
  const view = await renderScreen('Reports', ReportsScreen, { user });
  await waitFor(() => expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0));
  return view;
}

function selectNextDay(chartName: RegExp) {
  const chart = screen.getByRole('adjustable', { name: chartName });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  return chart;
}

function mockFailure(path: string, status: number, code: string) {
  mockServer.use(http.get(API_URL + path, () => HttpResponse.json({ code }, { status })));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 15), advanceTimers: true });
  requests = mockReportApi();
});

afterEach(() => jest.useRealTimers());

describe('periods', () => {
  test("the week starts on the phone's first weekday", async () => {
    await renderReports();

    expect(requests).toContain('/reports/summary?startDate=2027-01-04&endDate=2027-01-10');
  });

  test('loads an earlier month', async () => {
    await renderReports();

    await userEvent.press(screen.getByRole('radio', { name: 'Month' }));
    await pressButton('Previous month');
    await screen.findByRole('heading', { name: 'Fiber' });

    expect(requests).toContain('/reports/summary?startDate=2026-12-01&endDate=2026-12-31');
  });

  test('a future period cannot be selected', async () => {
    await renderReports();

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });
});

describe('the summary', () => {
  test.each([
    'Plant variety: 6 of 30. 4 more than this time last week',
    '3 meals logged. 2 fewer than this time last week',
    '9 ingredients. Same as this time last week',
  ])('shows "%s"', async (label) => {
    await renderReports();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('says what the fiber average covers', async () => {
    await renderReports();

    expect(
      screen.getByText(/1 logged day. Leaves out 1 meal without an estimate/),
    ).toBeOnTheScreen();
  });

  test('a day without meals has no fiber value', async () => {
    await renderReports();

    selectNextDay(/^Fiber/);
    const chart = selectNextDay(/^Fiber/);

    expect(chart).toHaveAccessibilityValue({ text: 'Tue, Jan 5: nothing logged' });
  });

  test('presents the plant goal as an association', async () => {
    await renderReports();

    await pressButton(/^Plant variety/);

    expect(await screen.findByText(/American Gut study.*an association/)).toBeOnTheScreen();
  });

  test('an empty period offers to add a meal', async () => {
    mockReportApi(createReportSummary({ mealCount: 0 }));

    await renderReports();

    expect(screen.getByRole('button', { name: 'Add a meal' })).toBeOnTheScreen();
  });

  test('loads on retry after a failure', async () => {
    mockFailure('/reports/summary', 500, 'server_error');
    await renderReports();
    mockReportApi();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Fiber' })).toBeOnTheScreen();
  });
});

describe('the Free plan', () => {
  test('a locked card opens the Paywall', async () => {
    const { getCurrentRoute } = await renderReports();

    await pressButton(LOCKED_CARD.name);

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  test('does not request the details', async () => {
    await renderReports();

    expect(requests).not.toContainEqual(expect.stringContaining('/reports/details'));
  });

  test('the cards unlock when the plan changes', async () => {
    await renderReports();

    act(() => updateSession(FREE_USER.id, { user: PREMIUM_USER }));

    expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });
});

describe('Premium', () => {
  test('a day with several records shows its average and spread', async () => {
    await renderReports(PREMIUM_USER);

    const chart = selectNextDay(/^Comfort/);

    expect(chart).toHaveAccessibilityValue({ text: 'Mon, Jan 4: score 2.5 (2 to 3)' });
  });

  test.each([
    ['Bloating', /^Bloating averaged 0 over 1 recorded day/],
    ['Stool', 'No stool form scores in this week.'],
  ])('%s has its own summary', async (name, expectedText) => {
    await renderReports(PREMIUM_USER);

    await userEvent.press(screen.getByRole('radio', { name }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    '20 days with it: 2.6 of 5',
    '50 days without it: 4.0 of 5',
    'Lunch: 3',
    'Onion: 2 meals',
  ])('shows "%s"', async (label) => {
    await renderReports(PREMIUM_USER);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each([/meal with Onion$/, /Comfort was 2 of 5/])(
    'the button %s lists its meals',
    async (name) => {
      await renderReports(PREMIUM_USER);

      await pressButton(name);

      expect(await screen.findByRole('button', { name: 'Lentil soup' })).toBeOnTheScreen();
    },
  );
});

describe('a lapse', () => {
  test('removes the cached details', async () => {
    const { queryClient } = await renderReports(PREMIUM_USER);

    act(() => updateSession(PREMIUM_USER.id, { user: FREE_USER }));

    expect(queryClient.getQueriesData({ queryKey: reportKeys.details })).toEqual([]);
  });

  test('locks the cards when the server refuses a refresh', async () => {
    const { queryClient } = await renderReports(PREMIUM_USER);
    mockFailure('/reports/details', 403, 'premium_required');

    await act(() => queryClient.invalidateQueries({ queryKey: reportKeys.all }));

    expect(await screen.findByRole('button', LOCKED_CARD)).toBeOnTheScreen();
  });

  test('locks the cards offline when premiumUntil passes', async () => {
    const premiumUntil = new Date(2027, 0, 9, 15, 10).toISOString();
    await renderReports({ ...PREMIUM_USER, premiumUntil });
    setOnline(false);

    act(() => jest.advanceTimersByTime(11 * 60_000));

    expect(screen.getByRole('button', LOCKED_CARD)).toBeOnTheScreen();
  });
});
