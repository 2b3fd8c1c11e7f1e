import { useSessionRefresh } from '@/api/account';
import { useBillingEvents } from '@/api/billing';
import { useEvidenceKeysQuery } from '@/api/evidence';
import { useIngredientCatalog } from '@/api/ingredients';
import { useDailyReminder } from '@/hooks/useDailyReminder';
import { useEventSocket } from '@/hooks/useEventSocket';
import { useSyncRunner } from '@/hooks/useSyncRunner';

/** Runs the background work of an account that has finished setup, whichever screen is open. */
export function SignedInEffects() {
  useSessionRefresh();
  useSyncRunner();
  useEventSocket();
  useDailyReminder();
  useBillingEvents();
  // Loaded ahead of use, so that the first meal entered offline has suggestions.
  useIngredientCatalog();
  useEvidenceKeysQuery();
  return null;
}
