import { act, screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';

import { ApiError } from '@/api/errors';
import type { BillingService } from '@/services';
import { createNativeBilling } from '@/services/nativeBilling';
import { updateSession } from '@/state/sessionStore';
import {
  API_URL,
  createFakeServices,
  createTestUser,
  mockServer,
  renderScreen,
  setOnline,
} from '@/testing';
import { APP_STORE } from '@/utils/appStore';

import { PaywallScreen } from './PaywallScreen';

const PLANS = {
  free: { analyses: 7, explanations: 3, aiPosts: 5 },
  premium: { analyses: 70, explanations: 100, aiPosts: 20 },
};
const PREMIUM_USER = createTestUser({ plan: 'premium', premiumUntil: '2099-02-09T12:00:00Z' });

async function renderPaywall(overrides: Partial<BillingService> = {}, user = createTestUser()) {
  const billing = { ...createFakeServices().billing, ...overrides };
  const view = await renderScreen('Paywall', PaywallScreen, { user, services: { billing } });
  await screen.findByText('70');
  return view;
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

beforeEach(() => mockServer.use(http.get(`${API_URL}/plans`, () => HttpResponse.json(PLANS))));

test("compares the server's limits", async () => {
  await renderPaywall();

  expect(
    screen.getByLabelText('Photo analyses. Free: 7 a day. Premium: 70 a day.'),
  ).toBeOnTheScreen();
});

test('reloads limits that failed to load', async () => {
  mockServer.use(http.get(`${API_URL}/plans`, () => HttpResponse.error(), { once: true }));
  await renderScreen('Paywall', PaywallScreen);

  await pressButton('Reload limits');

  expect(await screen.findByText('70')).toBeOnTheScreen();
});

test('says that the limits need a connection when they were never loaded', async () => {
  setOnline(false);

  await renderScreen('Paywall', PaywallScreen);

  expect(await screen.findByText('Connect to see the daily limits.')).toBeOnTheScreen();
});

test("shows the store's price", async () => {
  await renderPaywall({ getPlan: async () => ({ price: '¥600' }) });

  expect(await screen.findByText('¥600 a month')).toBeOnTheScreen();
});

test.each(['Subscribe monthly', 'Restore purchases'])(
  '%s leads back to the previous screen',
  async (buttonName) => {
    const { getCurrentRoute } = await renderPaywall();

    await pressButton(buttonName);
    await pressButton('Continue');

    expect(getCurrentRoute()?.name).toBe('Feed');
  },
);

test.each([
  ['cancelled', /You haven't been charged/],
  ['pending', /Waiting for approval/],
  ['unconfirmed', /Your purchase is safe/],
] as const)('explains the purchase result %s', async (result, expectedText) => {
  await renderPaywall({ purchaseMonthly: async () => result });

  await pressButton('Subscribe monthly');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('explains a failed purchase', async () => {
  await renderPaywall({ purchaseMonthly: jest.fn().mockRejectedValue(new Error('Declined')) });

  await pressButton('Subscribe monthly');

  expect(await screen.findByText(/The purchase didn't go through/)).toBeOnTheScreen();
});

test('disables both actions during a purchase', async () => {
  await renderPaywall({ purchaseMonthly: () => new Promise(() => {}) });

  await pressButton('Subscribe monthly');

  expect(await screen.findByRole('button', { name: /Subscribe/, busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('shows the success when the plan changes in the background', async () => {
  await renderPaywall();

  act(() => updateSession(PREMIUM_USER.id, { user: PREMIUM_USER }));

  expect(screen.getByRole('heading', { name: 'Welcome to Premium' })).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderPaywall({ restore: async () => 'nothingToRestore' });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('says when the subscription belongs to another account', async () => {
  const error = new ApiError({ code: 'purchase_in_use', message: '' }, 409);
  await renderPaywall({ restore: jest.fn().mockRejectedValue(error) });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/another Bellyleaf account/)).toBeOnTheScreen();
});

test('says that the store is unavailable in a build without the module', async () => {
  await renderPaywall(createNativeBilling(null));

  expect(await screen.findByText(/The store is unavailable/)).toBeOnTheScreen();
});

test('shows the price when an unavailable store responds to a retry', async () => {
  const getPlan = jest.fn().mockResolvedValue({ price: '¥600' });
  await renderPaywall({ getPlan: getPlan.mockRejectedValueOnce(new Error('Disconnected')) });

  await pressButton('Try again');

  expect(await screen.findByText('¥600 a month')).toBeOnTheScreen();
});

test('disables subscribing offline', async () => {
  await renderPaywall();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Subscribe monthly' })).toBeDisabled();
});

test('leads a Premium user to the store to manage the subscription', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderPaywall({}, PREMIUM_USER);

  await pressButton('Manage subscription');

  expect(Linking.openURL).toHaveBeenCalledWith(APP_STORE.subscriptionsUrl);
});

test.each([
  ['Terms', 'terms'],
  ['Privacy', 'privacy'],
])('the %s link opens its document', async (name, document) => {
  const { getCurrentRoute } = await renderPaywall();

  await userEvent.press(screen.getByRole('link', { name }));

  expect(getCurrentRoute()).toMatchObject({ name: 'LegalDocument', params: { document } });
});
