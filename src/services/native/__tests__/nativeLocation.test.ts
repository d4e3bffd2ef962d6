import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { registerCleanup } from '../../../../test/cleanups';
import { nativeLocation } from '../nativeLocation';

jest.mock('expo-location');

const location = jest.mocked(Location);

function createLocation(latitude: number, heading = 90) {
  return { coords: { latitude, longitude: -56, heading }, timestamp: 0 } as Location.LocationObject;
}

function mockPermission(status: string, canAskAgain: boolean, areServicesEnabled = true) {
  location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
  } as Location.LocationPermissionResponse);
}

function registerTask() {
  const listener = jest.fn();
  const clock = jest.spyOn(performance, 'now');
  registerCleanup(() => clock.mockRestore());
  nativeLocation.setTrackingListener(listener);

  async function runTask(timeMs: number, data: unknown) {
    clock.mockReturnValue(timeMs);
    await jest
      .mocked(defineTask)
      .mock.lastCall?.[1]({ data, error: null, executionInfo: { eventId: '', taskName: '' } });
  }

  return { listener, runTask };
}

it.each([
  ['granted', true, true, 'granted'],
  ['undetermined', true, true, 'undetermined'],
  ['denied', true, true, 'denied'],
  ['denied', false, true, 'blocked'],
  ['granted', true, false, 'servicesOff'],
])(
  'maps status %s, canAskAgain %s, services %s to %s',
  async (status, canAskAgain, services, expected) => {
    mockPermission(status, canAskAgain, services);

    expect(await nativeLocation.getAccess()).toBe(expected);
  },
);

it.each([
  ['undetermined', true, 1],
  ['denied', true, 1],
  ['denied', false, 0],
  ['granted', true, 0],
])(
  'with status %s and canAskAgain %s, prompts %d times',
  async (status, canAskAgain, promptCount) => {
    mockPermission(status, canAskAgain);

    await nativeLocation.requestAccess();

    expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  },
);

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'maps a grant with %j to approximate',
  async (details) => {
    location.hasServicesEnabledAsync.mockResolvedValue(true);
    location.getForegroundPermissionsAsync.mockResolvedValue({
      status: 'granted',
      granted: true,
      ...details,
    } as Location.LocationPermissionResponse);

    expect(await nativeLocation.getAccess()).toBe('approximate');
  },
);

it('requests a new position when there is no recent one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(createLocation(-34));

  expect(await nativeLocation.getPosition()).toEqual({ lat: -34, lng: -56, heading: 90 });
});

it('omits the heading -1, which the API rejects', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(createLocation(-34, -1));

  expect(await nativeLocation.getPosition()).toEqual({ lat: -34, lng: -56 });
});

it('tracks in a foreground service that continues while parked', async () => {
  await nativeLocation.startTracking({ title: 'Online', body: 'Sharing' });

  expect(location.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Online', notificationBody: 'Sharing' },
  });
});

it.each([
  [true, 1],
  [false, 0],
])(
  'when hasStartedLocationUpdatesAsync is %s, stops the task %d times',
  async (hasStarted, stopCount) => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await nativeLocation.stopTracking();

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stopCount);
  },
);

it('throttles updates of one per second to one every five', async () => {
  const { listener, runTask } = registerTask();

  for (let second = 0; second <= 10; second += 1) {
    await runTask(second * 1000, { locations: [createLocation(second)] });
  }

  expect(listener.mock.calls.map(([{ lat }]) => lat)).toEqual([0, 5, 10]);
});

it('reports the newest location of a batch', async () => {
  const { listener, runTask } = registerTask();

  await runTask(0, { locations: [createLocation(1), createLocation(2)] });

  expect(listener.mock.calls).toMatchObject([[{ lat: 2 }]]);
});

it('ignores a task run without data', async () => {
  const { listener, runTask } = registerTask();

  await runTask(0, null);

  expect(listener).not.toHaveBeenCalled();
});
