import { waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../../test/buildJob';
import { setAppState } from '../../../../test/setAppState';
import { startServices } from '../../../../test/startServices';
import { api } from '../../../redux/api';
import { signOutRequested } from '../../../redux/appEvents';
import { selectIsReconnecting } from '../../../redux/slices/connectionSlice';
import { selectLivePosition } from '../../../redux/slices/livePositionsSlice';
import { selectSessionToken } from '../../../redux/slices/sessionSlice';

const ARRIVAL_EVENT = { type: 'job:update', data: { jobId: '1', status: 'arrived' } } as const;

/** Loads an accepted job, then changes it to `arrived` on the server without an event. */
async function startWithStaleJob() {
  const app = await startServices({
    responses: { 'GET /jobs/1': buildJob({ id: '1', status: 'accepted' }) },
  });
  await app.socketServer.waitForClientCount(1);
  await app.store.dispatch(api.endpoints.getJob.initiate('1'));
  app.responses['GET /jobs/1'] = buildJob({ id: '1', status: 'arrived' });
  const getCachedStatus = () => api.endpoints.getJob.select('1')(app.store.getState()).data?.status;
  return { ...app, getCachedStatus };
}

it('sends the token as a subprotocol', async () => {
  const { socketServer, store } = await startServices();
  await socketServer.waitForClientCount(1);

  expect(socketServer.handshakeProtocols).toEqual([
    `vaiven.v1,bearer.${selectSessionToken(store.getState())}`,
  ]);
});

it('refetches a job on job:update', async () => {
  const { deliverEvent, getCachedStatus } = await startWithStaleJob();

  await deliverEvent(ARRIVAL_EVENT);

  await waitFor(() => expect(getCachedStatus()).toBe('arrived'));
});

it('refetches a job whose update arrives during its first request', async () => {
  const { responses, store, deliverEvent } = await startServices();
  responses['GET /jobs/1'] = async () => {
    responses['GET /jobs/1'] = buildJob({ id: '1', status: 'arrived' });
    await deliverEvent(ARRIVAL_EVENT);
    return buildJob({ id: '1', status: 'accepted' });
  };

  await store.dispatch(api.endpoints.getJob.initiate('1'));

  await waitFor(() =>
    expect(api.endpoints.getJob.select('1')(store.getState()).data?.status).toBe('arrived'),
  );
});

it('reports reconnecting until a dropped socket is open again', async () => {
  const { socketServer, store } = await startWithStaleJob();

  socketServer.dropClients();

  await waitFor(() => expect(selectIsReconnecting(store.getState())).toBe(true));
  await waitFor(() => expect(selectIsReconnecting(store.getState())).toBe(false));
});

it('refetches after a reconnection', async () => {
  const { socketServer, getCachedStatus } = await startWithStaleJob();

  socketServer.dropClients();

  await waitFor(() => expect(getCachedStatus()).toBe('arrived'));
});

it('refetches on a return to the foreground', async () => {
  const { getCachedStatus } = await startWithStaleJob();

  setAppState('background');
  setAppState('active');

  await waitFor(() => expect(getCachedStatus()).toBe('arrived'));
});

it('does not refetch after a system prompt', async () => {
  const { store } = await startWithStaleJob();

  setAppState('inactive');
  setAppState('active');

  expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]);
});

it('replaces the socket when the network changes', async () => {
  const { fakes, socketServer } = await startWithStaleJob();

  fakes.emitNetworkChange();

  await waitFor(() => expect(socketServer.handshakeProtocols).toHaveLength(2));
});

it('stores driver:position without refetching the job', async () => {
  const { socketServer, store, listRequests } = await startWithStaleJob();
  const position = { jobId: '1', lat: -34.9, lng: -56.2, ageMs: 0 };

  await socketServer.emitEvent({ type: 'driver:position', data: position });

  await waitFor(() => expect(selectLivePosition(store.getState(), '1')).toMatchObject(position));
  expect(listRequests('GET /jobs/1')).toHaveLength(1);
});

it('closes the socket at sign-out', async () => {
  const { socketServer, store } = await startWithStaleJob();

  store.dispatch(signOutRequested());

  await expect(socketServer.waitForClientCount(0)).resolves.toBe(true);
});
