import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { AppState, Platform } from 'react-native';

import type { PurchaseInput } from '@/api/generated';
import { startSession } from '@/state/sessionStore';
import { API_URL, createTestUser, mockServer, TEST_TOKEN } from '@/testing';

import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import { createNativeBilling } from './nativeBilling';

const USER = createTestUser();
const SERVER_RESPONSES: Record<string, () => Response> = {
  active: () => HttpResponse.json({ ...USER, plan: 'premium' }),
  expired: () => HttpResponse.json(USER),
  inUse: () => HttpResponse.json({ code: 'purchase_in_use' }, { status: 409 }),
  unreachable: () => HttpResponse.error(),
};
const recordRequest = jest.fn();

/** `token` selects the server's response from `SERVER_RESPONSES`. */
function createPurchase(token: string, isFinished = false): StorePurchase {
  return { id: `${token}-id`, token, isFinished };
}

function createBilling(purchases: StorePurchase[] = []) {
  const storeModule = jest.mocked<Required<StoreBillingModule>>({
    getPrice: jest.fn(async () => '€4,99'),
    purchaseProduct: jest.fn(async () => 'purchased' as const),
    getPurchases: jest.fn(async () => purchases),
    syncPurchases: jest.fn(async () => true),
    finishPurchase: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { storeModule, billing: createNativeBilling(storeModule) };
}

beforeEach(async () => {
  await startSession({ token: TEST_TOKEN, user: USER });
  mockServer.use(
    http.post<never, PurchaseInput>(`${API_URL}/billing/purchases`, async ({ request }) => {
      const body = await request.json();
      recordRequest(body);
      return SERVER_RESPONSES[body.token]?.();
    }),
  );
});

describe('getPlan', () => {
  test("has the store's localized price", async () => {
    expect(await createBilling().billing.getPlan()).toEqual({ price: '€4,99' });
  });

  test('is null when the store does not sell the product', async () => {
    const { billing, storeModule } = createBilling();
    storeModule.getPrice.mockResolvedValue(null);

    expect(await billing.getPlan()).toBeNull();
  });
});

describe('purchaseMonthly', () => {
  test('buys the product for the signed-in user', async () => {
    const { billing, storeModule } = createBilling();

    await billing.purchaseMonthly();

    expect(storeModule.purchaseProduct).toHaveBeenCalledWith('premium_monthly', USER.id);
  });

  test("sends the token with the platform's store", async () => {
    await createBilling([createPurchase('active')]).billing.purchaseMonthly();

    const expectedStore = Platform.select({ ios: 'appStore', android: 'googlePlay' });
    expect(recordRequest).toHaveBeenCalledWith({ store: expectedStore, token: 'active' });
  });

  test('finishes a purchase that the server has verified', async () => {
    const { billing, storeModule } = createBilling([createPurchase('active')]);

    expect(await billing.purchaseMonthly()).toBe('success');
    expect(storeModule.finishPurchase).toHaveBeenCalledWith('active-id');
  });

  test('leaves a purchase unfinished when the server is unreachable', async () => {
    const { billing, storeModule } = createBilling([createPurchase('unreachable')]);

    expect(await billing.purchaseMonthly()).toBe('unconfirmed');
    expect(storeModule.finishPurchase).not.toHaveBeenCalled();
  });

  test.each(['cancelled', 'pending'] as const)('sends nothing when %s', async (status) => {
    const { billing, storeModule } = createBilling([createPurchase('active')]);
    storeModule.purchaseProduct.mockResolvedValue(status);

    expect(await billing.purchaseMonthly()).toBe(status);
    expect(recordRequest).not.toHaveBeenCalled();
  });

  test("rejects for another account's subscription", async () => {
    const { billing } = createBilling([createPurchase('inUse')]);

    await expect(billing.purchaseMonthly()).rejects.toMatchObject({ code: 'purchase_in_use' });
  });

  test('sends nothing as an account that signed in during the purchase', async () => {
    const { billing, storeModule } = createBilling([createPurchase('active')]);
    storeModule.purchaseProduct.mockImplementation(async () => {
      await startSession({ token: TEST_TOKEN, user: createTestUser({ id: 'other-user' }) });
      return 'purchased';
    });

    await billing.purchaseMonthly();

    expect(recordRequest).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('succeeds although another purchase is refused', async () => {
    const { billing } = createBilling([createPurchase('inUse'), createPurchase('active', true)]);

    expect(await billing.restore()).toBe('success');
  });

  test('works without the functions that only iOS has', async () => {
    const { storeModule } = createBilling([createPurchase('active')]);
    const { syncPurchases, finishPurchase, ...androidModule } = storeModule;

    expect(await createNativeBilling(androidModule).restore()).toBe('success');
  });

  test('finds nothing in an expired purchase', async () => {
    const { billing } = createBilling([createPurchase('expired')]);

    expect(await billing.restore()).toBe('nothingToRestore');
  });

  test('is cancelled when the user dismisses the store sign-in', async () => {
    const { billing, storeModule } = createBilling();
    storeModule.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toBe('cancelled');
  });
});

describe('onChange', () => {
  const listener = jest.fn();

  test('delivers only the unfinished purchases at start', async () => {
    const purchases = [createPurchase('active'), createPurchase('expired', true)];
    const { billing, storeModule } = createBilling(purchases);

    billing.onChange(listener);

    await waitFor(() => expect(listener).toHaveBeenCalled());
    expect(recordRequest).toHaveBeenCalledTimes(1);
    expect(storeModule.finishPurchase.mock.calls).toEqual([['active-id']]);
  });

  test('delivers a purchase that the store reports later', async () => {
    const { billing, storeModule } = createBilling();
    billing.onChange(listener);
    const [, emitStoreEvent] = storeModule.addListener.mock.lastCall!;
    storeModule.getPurchases.mockResolvedValue([createPurchase('active')]);

    emitStoreEvent();

    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
  });

  test('retries a failed delivery when the app returns to the foreground', async () => {
    const { billing, storeModule } = createBilling([createPurchase('active')]);
    storeModule.getPurchases.mockRejectedValueOnce(new Error('BillingClient disconnected'));
    billing.onChange(listener);
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitAppState('active');

    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
  });

  test('returns a function that removes the store listener', () => {
    const { billing, storeModule } = createBilling();

    billing.onChange(listener)();

    expect(storeModule.addListener.mock.results[0]?.value.remove).toHaveBeenCalled();
  });
});
