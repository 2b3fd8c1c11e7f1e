import { http, HttpResponse, type JsonBodyType } from 'msw';

import { ApiError } from '@/api/errors';
import type { GutRecord, GutRecordInput, Meal } from '@/api/generated';

import { API_URL } from './environment';
import { createTestUsage } from './factories';
import { createApiError, FakeJournalServer } from './FakeJournalServer';
import { createTestMeal } from './mealFixtures';
import { mockServer } from './mockServer';

type EntryParams = { id: string };

function createResponse(handleRequest: () => JsonBodyType | void) {
  try {
    return HttpResponse.json(handleRequest() ?? null);
  } catch (error) {
    if (error instanceof ApiError && error.status) {
      return HttpResponse.json({ code: error.code }, { status: error.status });
    }
    throw error;
  }
}

function createEntryHandlers(
  path: string,
  server: FakeJournalServer,
  entries: Map<string, Meal | GutRecord>,
) {
  function getEntry(entryId: string) {
    if (!entries.has(entryId)) {
      throw createApiError(404, 'not_found');
    }
    return entries.get(entryId);
  }
  return [
    http.get(`${API_URL}${path}`, () =>
      HttpResponse.json({ results: [...entries.values()], nextCursor: null }),
    ),
    http.get<EntryParams>(`${API_URL}${path}/:id`, ({ params }) =>
      createResponse(() => getEntry(params.id)),
    ),
    http.delete<EntryParams>(`${API_URL}${path}/:id`, ({ params }) =>
      createResponse(() => server.deleteEntry(params.id)),
    ),
  ];
}

/** Serves the journal's routes from a `FakeJournalServer`, and returns that server. */
export function mockJournalApi(entries: { meals?: Meal[]; gutRecords?: GutRecord[] } = {}) {
  const server = new FakeJournalServer();
  entries.meals?.forEach((meal) => server.meals.set(meal.id, meal));
  entries.gutRecords?.forEach((record) => server.gutRecords.set(record.id, record));

  mockServer.use(
    http.get(`${API_URL}/me/usage`, () => HttpResponse.json(createTestUsage())),
    http.post(`${API_URL}/media`, () => HttpResponse.json({ photoKey: server.uploadPhoto('') })),
    http.put<EntryParams, Meal>(`${API_URL}/meals/:id`, async ({ params, request }) => {
      const meal = createTestMeal({ ...(await request.json()), id: params.id });
      return createResponse(() => server.saveMeal(meal));
    }),
    http.post<EntryParams>(`${API_URL}/meals/:id/reanalyze`, ({ params }) =>
      createResponse(() => server.reanalyzeMeal(params.id)),
    ),
    http.put<EntryParams, GutRecordInput>(
      `${API_URL}/gut-records/:id`,
      async ({ params, request }) => {
        const input = await request.json();
        return createResponse(() => server.saveGutRecord(params.id, input));
      },
    ),
    ...createEntryHandlers('/meals', server, server.meals),
    ...createEntryHandlers('/gut-records', server, server.gutRecords),
  );
  return server;
}
