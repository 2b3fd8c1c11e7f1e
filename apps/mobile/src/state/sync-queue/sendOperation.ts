import { hasErrorCode } from '@/api/errors';

import type { SyncOperation, SyncResult, SyncTransport } from './types';

/** Resolves to null when `request` fails with `errorCode`, which means that the entry is deleted. */
async function resolveNullOnError<Result>(errorCode: string, request: Promise<Result>) {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, errorCode)) {
      return null;
    }
    throw error;
  }
}

export async function sendOperation(
  transport: SyncTransport,
  operation: SyncOperation,
): Promise<SyncResult> {
  const { entryId } = operation;
  switch (operation.type) {
    case 'saveMeal': {
      const entry = await resolveNullOnError('entry_deleted', transport.saveMeal(operation.meal));
      return { kind: 'meal', entryId, entry };
    }
    case 'reanalyzeMeal':
      return { kind: 'meal', entryId, entry: await transport.reanalyzeMeal(entryId) };
    case 'deleteMeal':
      await resolveNullOnError('not_found', transport.deleteMeal(entryId));
      return { kind: 'meal', entryId, entry: null };
    case 'saveGutRecord':
    case 'relinkGutRecord': {
      const request = transport.saveGutRecord(entryId, operation.request);
      const entry = await resolveNullOnError('entry_deleted', request);
      return { kind: 'gutRecord', entryId, entry };
    }
    case 'deleteGutRecord':
      await resolveNullOnError('not_found', transport.deleteGutRecord(entryId));
      return { kind: 'gutRecord', entryId, entry: null };
  }
}
