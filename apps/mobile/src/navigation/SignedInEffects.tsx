import { useSessionRefresh } from '@/api/account';

/** Runs the background work of an account that has finished setup, whichever screen is open. */
export function SignedInEffects() {
  useSessionRefresh();
  return null;
}
