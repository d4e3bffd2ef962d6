import { waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE, TIMEOUT_FAILURE } from '../../../../test/fakes/fakeHttp';
import { spyOnIntervals } from '../../../../test/spyOnIntervals';
import { startServices } from '../../../../test/startServices';
import { selectIsOffline } from '../../../redux/slices/connectionSlice';

it.each([
  ['fails', NETWORK_FAILURE],
  ['times out', TIMEOUT_FAILURE],
])(
  'goes offline when the health check after a network change %s',
  async (_description, failure) => {
    const { fakes, store } = await startServices({ responses: { 'GET /healthz': failure } });

    fakes.emitNetworkChange();

    await waitFor(() => expect(selectIsOffline(store.getState())).toBe(true));
  },
);

it('comes back online without a report from the system', async () => {
  const runIntervals = spyOnIntervals();
  const { fakes, store, responses } = await startServices({
    responses: { 'GET /healthz': NETWORK_FAILURE },
  });
  fakes.emitNetworkChange();
  await waitFor(() => expect(selectIsOffline(store.getState())).toBe(true));

  responses['GET /healthz'] = '';
  runIntervals(3000);

  await waitFor(() => expect(selectIsOffline(store.getState())).toBe(false));
});
