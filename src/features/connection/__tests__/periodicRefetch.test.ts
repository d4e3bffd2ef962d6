import { waitFor } from '@testing-library/react-native';

import { buildDriverProfile } from '../../../../test/buildDriver';
import { buildJob } from '../../../../test/buildJob';
import { createErrorResponse, TIMEOUT_FAILURE } from '../../../../test/fakes/fakeHttp';
import { SAMPLE_PROFILE } from '../../../../test/fakes/sampleAccount';
import { spyOnIntervals } from '../../../../test/spyOnIntervals';
import { startServices } from '../../../../test/startServices';
import { api, type Job, type Role } from '../../../redux/api';
import type { AppThunk } from '../../../redux/types';

async function countRefetches(role: Role, items: Job[], isOpen = false) {
  const runIntervals = spyOnIntervals();
  const { store, listRequests } = await startServices({
    responses: {
      'GET /me': { ...SAMPLE_PROFILE, restaurantId: '1' },
      'GET /restaurants/1': { id: '1', isOpen },
      'GET /jobs': { items, nextCursor: null },
    },
  });
  await store.dispatch(api.endpoints.getRestaurant.initiate({ id: '1' }));
  await store.dispatch(api.endpoints.listJobs.initiate({ status: 'active', role }));

  runIntervals(15_000);

  await waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]));
  return listRequests('GET /jobs').length - 1;
}

it('refetches a list that has an active job', async () => {
  expect(await countRefetches('customer', [buildJob({ active: true })])).toBe(1);
});

it('sends no request for an idle account', async () => {
  expect(await countRefetches('customer', [])).toBe(0);
});

it('refetches the orders of an open restaurant', async () => {
  expect(await countRefetches('restaurant', [], true)).toBe(1);
});

it('sends no request for a closed restaurant', async () => {
  expect(await countRefetches('restaurant', [], false)).toBe(0);
});

const { getDriverProfile, getJob, listJobs } = api.endpoints;

/** Returns the number of refetches in two intervals, during which `route` fails with `failure`. */
async function countFailedRefetches(route: string, query: AppThunk<unknown>, failure: object) {
  const runIntervals = spyOnIntervals();
  const { store, responses, listRequests } = await startServices({
    responses: {
      'GET /jobs/job-1': buildJob({ active: true }),
      'GET /jobs': { items: [buildJob({ active: true })], nextCursor: null },
      'GET /me/driver': buildDriverProfile(),
      'GET /offers': { items: [] },
    },
  });
  await store.dispatch(query);
  responses[route] = failure;

  async function runRefetch() {
    runIntervals(15_000);
    await waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]));
  }
  await runRefetch();
  await runRefetch();

  return listRequests(route).length - 1;
}

it.each([
  ['GET /jobs/job-1', getJob.initiate('job-1')],
  ['GET /jobs', listJobs.initiate({ status: 'active' })],
  ['GET /me/driver', getDriverProfile.initiate()],
])('keeps refetching %s after a timeout', async (route, query) => {
  expect(await countFailedRefetches(route, query, TIMEOUT_FAILURE)).toBe(2);
});

it('stops refetching a job after a 404', async () => {
  const notFound = createErrorResponse(404, { code: 'not_found', message: 'Not found.' });

  expect(await countFailedRefetches('GET /jobs/job-1', getJob.initiate('job-1'), notFound)).toBe(1);
});
