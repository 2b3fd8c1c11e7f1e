import { getErrorMessage } from '@/api/errorMessages';

import { showErrorToast, showSuccessToast } from './toasts';

/**
 * Shows the error of `request`, or else `successText`. Unlike the callbacks of `mutate`, it also
 * does so after the calling component has unmounted.
 */
export function showOutcomeToast(request: Promise<unknown>, successText?: string): void {
  request.then(
    () => successText && showSuccessToast(successText),
    (error: unknown) => showErrorToast(getErrorMessage(error)),
  );
}
