import { AppState, Platform } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { verifyPurchase } from '@/api/generated';
import { getSession } from '@/state/sessionStore';
import { PREMIUM_PRODUCT_ID } from '@/utils/appConfig';

import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import type { BillingService } from './types';

function rejectWithoutModule(): Promise<never> {
  return Promise.reject(new Error('This build does not contain the StoreBilling module'));
}

const unavailableBilling: BillingService = {
  getPlan: async () => null,
  purchaseMonthly: rejectWithoutModule,
  restore: rejectWithoutModule,
  onChange: () => () => {},
};

function getUserId(): string {
  const session = getSession();
  if (!session) {
    throw new Error('BillingService requires a session');
  }
  return session.user.id;
}

export function createNativeBilling(storeModule: StoreBillingModule | null): BillingService {
  return storeModule ? createStoreBilling(storeModule) : unavailableBilling;
}

function createStoreBilling(storeModule: StoreBillingModule): BillingService {
  const store = Platform.OS === 'android' ? 'googlePlay' : 'appStore';
  let isPurchasing = false;

  async function deliverPurchase({ id, token, isFinished }: StorePurchase, userId: string) {
    const user = await verifyPurchase({ store, token }, { userId });
    // Until it is finished, the store keeps reporting the purchase, so a failed request loses nothing.
    if (!isFinished) {
      await storeModule.finishPurchase?.(id);
    }
    return user.plan;
  }

  /** Resolves to whether the user has Premium. A refused purchase does not block the others. */
  async function deliverPurchases(purchases: StorePurchase[], userId: string): Promise<boolean> {
    const results = await Promise.allSettled(
      purchases.map((purchase) => deliverPurchase(purchase, userId)),
    );
    if (results.some((result) => result.status === 'fulfilled' && result.value === 'premium')) {
      return true;
    }
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    return false;
  }

  async function confirmPurchase(userId: string) {
    try {
      const isPremium = await deliverPurchases(await storeModule.getPurchases(), userId);
      return isPremium ? 'success' : 'unconfirmed';
    } catch (error) {
      if (hasErrorCode(error, 'purchase_in_use')) {
        throw error;
      }
      // The user has paid, so this must not be reported as a failed purchase.
      return 'unconfirmed';
    }
  }

  async function deliverUnfinishedPurchases(userId: string, onDelivered: () => void) {
    const purchases = (await storeModule.getPurchases()).filter(({ isFinished }) => !isFinished);
    if (purchases.length > 0) {
      await deliverPurchases(purchases, userId);
      onDelivered();
    }
  }

  return {
    async getPlan() {
      const price = await storeModule.getPrice(PREMIUM_PRODUCT_ID);
      return price ? { price } : null;
    },

    async purchaseMonthly() {
      const userId = getUserId();
      isPurchasing = true;
      try {
        const status = await storeModule.purchaseProduct(PREMIUM_PRODUCT_ID, userId);
        return status === 'purchased' ? await confirmPurchase(userId) : status;
      } finally {
        isPurchasing = false;
      }
    },

    async restore() {
      const userId = getUserId();
      if ((await storeModule.syncPurchases?.()) === false) {
        return 'cancelled';
      }
      const isPremium = await deliverPurchases(await storeModule.getPurchases(), userId);
      return isPremium ? 'success' : 'nothingToRestore';
    },

    onChange(listener) {
      const userId = getUserId();

      function startDelivery() {
        // purchaseMonthly delivers its own purchase. After a failure, the next event retries.
        if (!isPurchasing) {
          void Promise.allSettled([deliverUnfinishedPurchases(userId, listener)]);
        }
      }

      startDelivery();
      const subscriptions = [
        storeModule.addListener('onPurchasesChange', startDelivery),
        // Google Play sends no event for a payment that completes while the app is not running.
        AppState.addEventListener('change', (appState) => {
          if (appState === 'active') startDelivery();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
