import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { flushSyncQueue, useSyncRunner } from '@/hooks/useSyncRunner';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';
import {
  API_URL,
  mockError,
  mockJson,
  mockNoContent,
  mockServer,
  pressControl,
  renderWithProviders,
  setOnline,
} from '@/testing';

import { ExportRow } from './ExportRow';

function SyncedExportRow() {
  useSyncRunner();
  return <ExportRow />;
}

function enqueueMealDeletion() {
  return act(() => enqueueOperation({ type: 'deleteMeal', entryId: 'lunch' }));
}

test('gives the export to the share sheet as a JSON file', async () => {
  mockJson('/me/export', { formatVersion: 1 });
  const { services } = await renderWithProviders(<ExportRow />);

  await pressControl('button', 'Export my data');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^bellyleaf-export-\d{4}-\d\d-\d\d\.json$/),
      mimeType: 'application/json',
      content: '{\n  "formatVersion": 1\n}',
    }),
  );
});

test('sends the queued changes before it requests the export', async () => {
  mockError('/meals/lunch', 503, 'unavailable');
  await renderWithProviders(<SyncedExportRow />);
  await enqueueMealDeletion();
  await flushSyncQueue();
  const syncRequests = mockNoContent('/meals/lunch');
  let syncCountAtExport = 0;
  mockServer.use(
    http.get(`${API_URL}/me/export`, () => {
      syncCountAtExport = syncRequests.length;
      return HttpResponse.json({});
    }),
  );

  await pressControl('button', 'Export my data');

  await waitFor(() => expect(syncCountAtExport).toBe(1));
});

test('asks before it exports without an entry that did not sync', async () => {
  mockJson('/me/export', {});
  const { services } = await renderWithProviders(<ExportRow />);
  await enqueueMealDeletion();

  await pressControl('button', 'Export my data');
  await pressControl('button', 'Export anyway');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
});

test('reports a failed download', async () => {
  mockError('/me/export', 500, 'server_error');
  await renderWithProviders(<ExportRow />);

  await pressControl('button', 'Export my data');

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
});

test('is disabled offline', async () => {
  await renderWithProviders(<ExportRow />);

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Export my data' })).toBeDisabled();
});
