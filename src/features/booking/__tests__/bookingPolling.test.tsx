import { act } from '@testing-library/react-native';

import { registerCleanup } from '../../../../test/cleanups';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { setAppState } from '../../../../test/setAppState';
import type { ServiceContext } from '../../../redux/types';
import type { TripAddresses } from '../../address/useTripAddresses';
import { startForegroundEvents } from '../../connection/foregroundEvents';
import { NearbyCars } from '../components/NearbyCars';
import { useRideBooking } from '../useRideBooking';

const pickup = { text: 'Teatro Solís', lat: -34.9078, lng: -56.2011 };
const drop = { text: 'Tres Cruces', lat: -34.894, lng: -56.166 };
const addresses: TripAddresses = { pickup, drop, isLocating: false, type: 'ride' };

function Booking() {
  useRideBooking(addresses);
  return <NearbyCars center={pickup} />;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes the first requests and returns a function that counts the later ones to `route`. */
async function renderBooking(route: string) {
  const { store, requests } = await renderWithProviders(<Booking />, {
    responses: {
      'POST /quotes': { distanceM: 5000, durationS: 720, points: [], options: [] },
      'GET /drivers/nearby': { items: [] },
    },
  });
  registerCleanup(startForegroundEvents({ dispatch: store.dispatch } as ServiceContext));
  await advanceTime(0);
  requests.length = 0;
  return () => requests.filter((request) => request.route === route).length;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

afterEach(() => jest.useRealTimers());

describe.each([
  ['POST /quotes', 15_000],
  ['GET /drivers/nearby', 10_000],
])('polling of %s every %d ms', (route, intervalMs) => {
  it('runs in the foreground', async () => {
    const countRequests = await renderBooking(route);

    await advanceTime(intervalMs);

    expect(countRequests()).toBe(1);
  });

  it('pauses in the background', async () => {
    const countRequests = await renderBooking(route);

    await act(async () => setAppState('background'));
    await advanceTime(4 * intervalMs);

    expect(countRequests()).toBe(0);
  });

  it('resumes on a return to the foreground', async () => {
    const countRequests = await renderBooking(route);
    await act(async () => setAppState('background'));
    await advanceTime(intervalMs);

    await act(async () => setAppState('active'));
    await advanceTime(intervalMs);

    expect(countRequests()).toBe(1);
  });
});
