import { waitFor } from '@testing-library/react-native';

import { CITY_CENTER } from '../../../../test/api/positions';
import type { FakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { SAMPLE_ONLINE_DRIVER, SAMPLE_PROFILE } from '../../../../test/fakes/sampleAccount';
import { setAppState } from '../../../../test/setAppState';
import { startServices } from '../../../../test/startServices';
import { api, type DriverProfile } from '../../../redux/api';
import { signOutRequested } from '../../../redux/appEvents';

const OFFLINE_DRIVER = { ...SAMPLE_ONLINE_DRIVER, online: false };

function startDriverServices(
  driver: Partial<DriverProfile> = {},
  prepareFakes?: (fakes: FakeAdapters) => unknown,
) {
  return startServices({
    prepareFakes,
    responses: {
      'GET /me': { ...SAMPLE_PROFILE, roles: ['customer', 'driver'] },
      'GET /me/driver': { ...SAMPLE_ONLINE_DRIVER, ...driver },
      'PUT /me/driver/online': OFFLINE_DRIVER,
      'POST /me/location': '',
    },
  });
}

async function startTrackedDriver() {
  const app = await startDriverServices();
  await waitFor(() => expect(app.fakes.location.startTracking).toHaveBeenCalled());
  return app;
}

it('resumes the reports of an online driver after a restart', async () => {
  const { listRequests, fakes } = await startDriverServices();

  await waitFor(() => expect(listRequests('POST /me/location')[0]?.body).toEqual(CITY_CENTER));
  expect(fakes.location.stopTracking).not.toHaveBeenCalled();
});

it('reports while a suspended driver finishes a job', async () => {
  const { fakes } = await startDriverServices({
    online: false,
    status: 'suspended',
    activeJobId: '1',
  });

  await waitFor(() => expect(fakes.location.startTracking).toHaveBeenCalled());
});

it('does not report when another device went online last', async () => {
  const { fakes } = await startDriverServices({ reportingDevice: false });

  await waitFor(() => expect(fakes.location.stopTracking).toHaveBeenCalled());
  expect(fakes.location.startTracking).not.toHaveBeenCalled();
});

it('stops on going offline', async () => {
  const { store, fakes } = await startTrackedDriver();

  await store.dispatch(api.endpoints.setDriverOnline.initiate({ online: false }));

  await waitFor(() => expect(fakes.location.stopTracking).toHaveBeenCalled());
});

it('stops at sign-out', async () => {
  const { store, fakes } = await startTrackedDriver();

  store.dispatch(signOutRequested());

  await waitFor(() => expect(fakes.location.stopTracking).toHaveBeenCalled());
});

it('stops when the driver is suspended while the app is in the background', async () => {
  const { responses, deliverEvent, fakes } = await startTrackedDriver();
  setAppState('background');

  responses['GET /me/driver'] = { ...OFFLINE_DRIVER, status: 'suspended' };
  await deliverEvent({ type: 'driver:update', data: { online: false } });

  await waitFor(() => expect(fakes.location.stopTracking).toHaveBeenCalled());
});

it('reports from a background launch without starting the service again', async () => {
  setAppState('background');
  const { fakes, store, listRequests } = await startDriverServices();
  await store.dispatch(api.endpoints.getDriverProfile.initiate());

  await fakes.location.setTrackingListener.mock.calls[0]?.[0](CITY_CENTER);

  expect(listRequests('POST /me/location')).toHaveLength(1);
  expect(fakes.location.startTracking).not.toHaveBeenCalled();
});

it('reports the latest position that arrived before the session was restored', async () => {
  setAppState('background');

  const { listRequests } = await startDriverServices({}, ({ location }) =>
    location.setTrackingListener.mockImplementation((listener) => {
      void listener({ lat: 1, lng: 2 });
      void listener(CITY_CENTER);
    }),
  );

  await waitFor(() =>
    expect(listRequests('POST /me/location')).toMatchObject([{ body: CITY_CENTER }]),
  );
});
