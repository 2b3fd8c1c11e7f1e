import { http, HttpResponse } from 'msw';

import { API_URL } from './environment';
import { mockServer } from './mockServer';

export function mockJson(path: string, body: object): void {
  mockServer.use(http.get(API_URL + path, () => HttpResponse.json(body)));
}

export function mockList(path: string, results: object[]): void {
  mockJson(path, { results, nextCursor: null });
}

export function mockError(path: string, status: number, code: string): void {
  mockServer.use(
    http.all(API_URL + path, () => HttpResponse.json({ code, message: code }, { status })),
  );
}

export function mockPendingResponse(path: string): void {
  mockServer.use(http.all(API_URL + path, () => new Promise<never>(() => {})));
}

/** Responds to every method with 204. The returned array collects the requests. */
export function mockNoContent(path: string): Request[] {
  const requests: Request[] = [];
  mockServer.use(
    http.all(API_URL + path, ({ request }) => {
      requests.push(request.clone());
      return new HttpResponse(null, { status: 204 });
    }),
  );
  return requests;
}
