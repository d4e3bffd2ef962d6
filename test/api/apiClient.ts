import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { getServerUrl } from '../server/testServer';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method resolves to the response body, and rejects unless the status is 2xx. */
export function createApiClient(token?: string) {
  function createMethod(method: string) {
    return async <Body = unknown>(url: string, data?: unknown): Promise<Body> => {
      const response = await axios.request<Body>({
        baseURL: getServerUrl(),
        url,
        method,
        data,
        headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
        validateStatus: null,
      });
      if (response.status >= 300) {
        throw new Error(
          `${method} ${url} returned ${response.status}: ${JSON.stringify(response.data)}`,
        );
      }
      return response.data;
    };
  }

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
