import { ApiError, hasErrorCode } from '@/api/errors';

import { withMealChanges } from './queueState';
import type { QueueItem, SyncOperation } from './types';

const SESSION_ERROR_CODES = ['unauthenticated', 'account_changed'];
const CONNECTION_ERROR_CODES = ['network_error', 'request_timeout', 'unexpected_response'];

function getRejectionCode(error: unknown): string | null {
  const isRejection =
    error instanceof ApiError && !error.isTransient && !SESSION_ERROR_CODES.includes(error.code);
  return isRejection ? error.code : null;
}

/** Returns how an item changes after `error`. It is retried unless it gets a rejection code. */
export function getChangesAfterError(operation: SyncOperation, error: unknown): Partial<QueueItem> {
  if (operation.type === 'saveMeal') {
    if (hasErrorCode(error, 'photo_not_found') && operation.localPhoto) {
      return { operation: withMealChanges(operation, { photoKey: null }) };
    }
    if (hasErrorCode(error, 'analysis_not_found')) {
      return { operation: withMealChanges(operation, { analysisId: null }) };
    }
  }
  // Only a save has a row on screen that can show the reason.
  const isSave = operation.type === 'saveMeal' || operation.type === 'saveGutRecord';
  return { rejectionCode: isSave ? getRejectionCode(error) : null };
}

/** A save gets one model call, so a reanalysis is not repeated after an API error. */
export function shouldRetryReanalysis(error: unknown): boolean {
  return hasErrorCode(error, ...CONNECTION_ERROR_CODES, ...SESSION_ERROR_CODES);
}
