import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { z } from 'zod';

import { sendRequest } from '@/api/client';
import type { BillingService } from '@/services';

import { getDevFlag, setDevFlag } from './devFlags';

/** In a browser this is a localStorage key, which Playwright sets. */
const MODE_STORAGE_KEY = 'dev-billing-mode';
const STORE_DELAY_MS = 600;

const modeSchema = z.enum(['success', 'cancel', 'failure', 'pending', 'unavailable']);
export type BillingMode = z.infer<typeof modeSchema>;

const listeners = new Set<() => void>();

export async function getBillingMode(): Promise<BillingMode> {
  return modeSchema.catch('success').parse(await AsyncStorage.getItem(MODE_STORAGE_KEY));
}

export function setBillingMode(mode: BillingMode): Promise<void> {
  return AsyncStorage.setItem(MODE_STORAGE_KEY, mode);
}

async function setSubscription(isActive: boolean): Promise<void> {
  const premiumUntil = isActive ? dayjs().add(1, 'month').toISOString() : null;
  await sendRequest({ method: 'PUT', url: '/dev/premium', data: { premiumUntil } });
  await setDevFlag('dev-store-subscribed', isActive);
}

/** Simulates a change outside the app: the approval of a pending purchase, or an expiry. */
export async function emitSubscriptionChange(isActive: boolean): Promise<void> {
  await setSubscription(isActive);
  listeners.forEach((listener) => listener());
}

async function simulateStoreRequest(): Promise<BillingMode> {
  await new Promise((resolve) => setTimeout(resolve, STORE_DELAY_MS));
  const mode = await getBillingMode();
  if (mode === 'failure' || mode === 'unavailable') {
    throw new Error(`The fake store's mode is ${mode}`);
  }
  return mode;
}

export const fakeBilling: BillingService = {
  getPlan: async () => ((await getBillingMode()) === 'unavailable' ? null : { price: '$4.99' }),

  async purchaseMonthly() {
    const mode = await simulateStoreRequest();
    if (mode === 'cancel') return 'cancelled';
    if (mode === 'pending') return 'pending';
    await setSubscription(true);
    return 'success';
  },

  async restore() {
    if ((await simulateStoreRequest()) === 'cancel') return 'cancelled';
    if (!(await getDevFlag('dev-store-subscribed'))) return 'nothingToRestore';
    await setSubscription(true);
    return 'success';
  },

  onChange(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
