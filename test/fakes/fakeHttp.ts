import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export type RecordedRequest = {
  /** The method and the path, such as `GET /me`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
  timeoutMs: number | undefined;
};

/** Response bodies by route. A function computes the body from the request and may be async. */
export type FakeResponses = Record<
  string,
  object | string | ((request: RecordedRequest) => unknown)
>;

class FailedResponse {
  constructor(
    readonly axiosCode: string,
    readonly status?: number,
    readonly data?: unknown,
  ) {}
}

export const NETWORK_FAILURE = new FailedResponse(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new FailedResponse(AxiosError.ETIMEDOUT);

export function createErrorResponse(status: number, body: unknown) {
  return new FailedResponse(AxiosError.ERR_BAD_RESPONSE, status, body);
}

const NOT_FOUND = createErrorResponse(404, { code: 'not_found', message: 'Not found.' });

/**
 * Makes the axios instances created from now on answer from `responses`, which a test may change
 * later. Returns the list to which each request is appended.
 */
export function installFakeHttp(responses: FakeResponses) {
  const requests: RecordedRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
      timeoutMs: config.timeout,
    };
    requests.push(request);

    const entry = responses[request.route] ?? NOT_FOUND;
    const result = await (typeof entry === 'function' ? entry(request) : entry);
    const response = { config, headers: {}, status: 200, statusText: '', data: result ?? '' };
    if (result instanceof FailedResponse) {
      const { axiosCode, status, data } = result;
      throw new AxiosError(
        axiosCode,
        axiosCode,
        config,
        {},
        status ? { ...response, status, data } : undefined,
      );
    }
    return response;
  };

  return requests;
}
