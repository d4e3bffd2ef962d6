import {
  createErrorResponse,
  installFakeHttp,
  NETWORK_FAILURE,
  TIMEOUT_FAILURE,
} from '../../../../test/fakes/fakeHttp';
import { createHttpClient, type HttpRequest } from '../httpClient';

const CREATE_RIDE = { method: 'POST', url: '/jobs', body: { type: 'ride' } };
const CONFLICT = createErrorResponse(409, { code: 'total_changed', message: 'The price changed.' });

/** Sends each request in order, responds with its result, and returns what was exchanged. */
async function exchangeRequests(...exchanges: [request: HttpRequest, result: object][]) {
  const responses: Record<string, object> = {};
  const requests = installFakeHttp(responses);
  const client = createHttpClient('http://api.test');
  const results = [];
  for (const [request, result] of exchanges) {
    responses[`${request.method ?? 'GET'} ${request.url}`] = result;
    results.push(await client.send(request, 'token-1'));
  }
  return { requests, results, keys: requests.map(({ headers }) => headers['Idempotency-Key']) };
}

it('sends the token and the active language', async () => {
  const { requests } = await exchangeRequests([{ url: '/me' }, {}]);

  expect(requests[0]?.headers).toMatchObject({
    Authorization: 'Bearer token-1',
    'Accept-Language': 'en',
  });
});

it('limits a request to 15 seconds', async () => {
  const { requests } = await exchangeRequests([{ url: '/me' }, {}]);

  expect(requests[0]?.timeoutMs).toBe(15_000);
});

it.each([
  [CONFLICT, { status: 409, code: 'total_changed', message: 'The price changed.' }],
  [TIMEOUT_FAILURE, { code: 'timeout' }],
  [NETWORK_FAILURE, { code: 'network_error' }],
  [
    createErrorResponse(502, '<html>Bad Gateway</html>'),
    { status: 502, code: 'unexpected_response' },
  ],
])('converts the failure %j to %j', async (failure, expectedError) => {
  const { results } = await exchangeRequests([CREATE_RIDE, failure]);

  expect(results[0]?.error).toMatchObject(expectedError);
});

describe('idempotency key', () => {
  it.each([
    ['a timeout', TIMEOUT_FAILURE],
    ['a network error', NETWORK_FAILURE],
    ['a 500', createErrorResponse(500, '')],
    ['request_in_progress', createErrorResponse(409, { code: 'request_in_progress', message: '' })],
  ])('is reused after %s', async (_description, failure) => {
    const { keys } = await exchangeRequests([CREATE_RIDE, failure], [CREATE_RIDE, {}]);

    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('is reused after an unrelated request in between', async () => {
    const markInboxRead = { method: 'POST', url: '/me/notifications/read' };

    const { keys } = await exchangeRequests(
      [CREATE_RIDE, TIMEOUT_FAILURE],
      [markInboxRead, {}],
      [CREATE_RIDE, {}],
    );

    expect(keys[2]).toBe(keys[0]);
  });

  it.each([
    ['a success', {}],
    ['a 4xx', CONFLICT],
  ])('is new after %s', async (_description, result) => {
    const { keys } = await exchangeRequests([CREATE_RIDE, result], [CREATE_RIDE, {}]);

    expect(keys[1]).not.toBe(keys[0]);
  });

  it('is new when the body changes', async () => {
    const createParcel = { ...CREATE_RIDE, body: { type: 'parcel' } };

    const { keys } = await exchangeRequests([CREATE_RIDE, TIMEOUT_FAILURE], [createParcel, {}]);

    expect(keys[1]).not.toBe(keys[0]);
  });

  it('is new when the job of a timed-out request was cancelled in between', async () => {
    const cancelJob = { method: 'POST', url: '/jobs/1/cancel' };

    const { keys } = await exchangeRequests(
      [CREATE_RIDE, TIMEOUT_FAILURE],
      [cancelJob, {}],
      [CREATE_RIDE, {}],
    );

    expect(keys[2]).not.toBe(keys[0]);
  });

  it('can be supplied by the caller', async () => {
    const { keys } = await exchangeRequests([{ ...CREATE_RIDE, idempotencyKey: 'key-1' }, {}]);

    expect(keys).toEqual(['key-1']);
  });
});
