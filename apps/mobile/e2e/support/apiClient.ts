import type { APIRequestContext } from '@playwright/test';

import { createJpeg, toJpegFile } from './photos';

type FetchOptions = Parameters<APIRequestContext['fetch']>[1];

/** Calls the real server. A method returns the parsed body, and throws on an error status. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly apiUrl: string,
    private readonly token?: string,
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.request, this.apiUrl, token);
  }

  get<Body>(path: string, params?: Record<string, string>) {
    return this.sendRequest<Body>('GET', path, { params });
  }

  post<Body>(path: string, data: object = {}) {
    return this.sendRequest<Body>('POST', path, { data });
  }

  put<Body>(path: string, data: object = {}) {
    return this.sendRequest<Body>('PUT', path, { data });
  }

  delete<Body>(path: string) {
    return this.sendRequest<Body>('DELETE', path, {});
  }

  /** Returns the `photoKey`. */
  async uploadPhoto(jpeg = createJpeg()): Promise<string> {
    const { photoKey } = await this.sendRequest<{ photoKey: string }>('POST', '/media', {
      multipart: { file: toJpegFile(jpeg) },
    });
    return photoKey;
  }

  /** Sets today's used counts. */
  async setUsage(usedCounts: { analyses?: number; explanations?: number; aiPosts?: number }) {
    await this.put('/dev/usage', usedCounts);
  }

  async getSignInCode(email: string): Promise<string> {
    const { code } = await this.get<{ code: string }>('/dev/sign-in-code', { email });
    return code;
  }

  private async sendRequest<Body>(method: string, path: string, options: FetchOptions) {
    const response = await this.request.fetch(`${this.apiUrl}${path}`, {
      ...options,
      method,
      headers: {
        'X-Timezone-Offset': '0',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
    });
    const bodyText = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${bodyText}`);
    }
    return (bodyText ? JSON.parse(bodyText) : undefined) as Body;
  }
}
