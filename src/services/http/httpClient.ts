import { create } from 'axios';

import { getActiveLanguage, synchronizeServerClock } from '../../i18n';
import { hasUnknownOutcome, toApiError, type ApiError } from './apiError';
import { createIdempotencyKeys } from './idempotencyKeys';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  /** Replaces the automatic key of a state-changing request. Null sends no key. */
  idempotencyKey?: string | null;
  timeoutMs?: number;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onUploadProgress?: (ratio: number) => void;
};

export type HttpResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export type HttpClient = {
  send: <Data>(request: HttpRequest, token: string | undefined) => Promise<HttpResult<Data>>;
};

export function createHttpClient(apiUrl: string): HttpClient {
  const axios = create({ baseURL: apiUrl, transitional: { clarifyTimeoutError: true } });
  const idempotencyKeys = createIdempotencyKeys();

  async function executeRequest<Data>(
    request: HttpRequest,
    token: string | undefined,
  ): Promise<HttpResult<Data>> {
    const { onUploadProgress } = request;
    try {
      const response = await axios.request<Data>({
        url: request.url,
        method: request.method,
        params: request.params,
        data: request.body,
        timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        headers: {
          'Accept-Language': getActiveLanguage(),
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': request.idempotencyKey,
        },
        onUploadProgress:
          onUploadProgress && ((event): void => onUploadProgress(event.progress ?? 0)),
      });
      if (response.headers.date) {
        synchronizeServerClock(String(response.headers.date));
      }
      return { data: response.data };
    } catch (error) {
      return { error: toApiError(error) };
    }
  }

  async function send<Data>(
    request: HttpRequest,
    token: string | undefined,
  ): Promise<HttpResult<Data>> {
    if ((request.method ?? 'GET') === 'GET' || request.idempotencyKey !== undefined) {
      return executeRequest(request, token);
    }
    const idempotencyKey = idempotencyKeys.acquireKey(request);
    const result = await executeRequest<Data>({ ...request, idempotencyKey }, token);
    if (!result.error || !hasUnknownOutcome(result.error)) {
      idempotencyKeys.releaseKeys(request);
    }
    return result;
  }

  return { send };
}
