import { waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../../test/buildJob';
import { SAMPLE_PROFILE } from '../../../../test/fakes/sampleAccount';
import { spyOnIntervals } from '../../../../test/spyOnIntervals';
import { startServices } from '../../../../test/startServices';
import { api, type Job, type Role } from '../../../redux/api';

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
