import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import {
  TRACKING_INTERVAL_MS,
  type DevicePosition,
  type LocationAccess,
  type LocationAdapter,
} from '../locationAdapter';

const TRACKING_TASK = 'vaiven-driver-tracking';
const MAX_POSITION_AGE_MS = 10_000;
const MAX_POSITION_ERROR_M = 100;
const WATCH_DISTANCE_M = 5;

/** Updates arrive slightly early at times; without this tolerance every other one is dropped. */
const THROTTLE_TOLERANCE_MS = 500;

function toDevicePosition({ coords }: Location.LocationObject): DevicePosition {
  // iOS reports an unknown heading as -1.
  const heading = coords.heading !== null && coords.heading >= 0 ? coords.heading : undefined;
  return { lat: coords.latitude, lng: coords.longitude, heading };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  const { status, granted, canAskAgain, android, ios } =
    await Location.getForegroundPermissionsAsync();
  if (granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced')) {
    return 'approximate';
  }
  return status === Location.PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}

export const nativeLocation: LocationAdapter = {
  getAccess,

  async requestAccess() {
    // Android pauses the activity for every request, even when it shows no prompt.
    const access = await getAccess();
    if (access !== 'undetermined' && access !== 'denied') {
      return access;
    }
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },

  async getPosition() {
    const recentLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: MAX_POSITION_ERROR_M,
    });
    return toDevicePosition(
      recentLocation ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
    );
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: WATCH_DISTANCE_M,
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(toDevicePosition(location)),
    );
    return () => subscription.remove();
  },

  setTrackingListener(listener) {
    let reportedAtMs = -Infinity;
    defineTask<{ locations: Location.LocationObject[] } | null>(TRACKING_TASK, async ({ data }) => {
      const location = data?.locations?.at(-1);
      // iOS ignores `timeInterval` and delivers about one update per second.
      const isDue =
        performance.now() - reportedAtMs >= TRACKING_INTERVAL_MS - THROTTLE_TOLERANCE_MS;
      if (location && isDue) {
        reportedAtMs = performance.now();
        await listener(toDevicePosition(location));
      }
    });
  },

  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TRACKING_TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: TRACKING_INTERVAL_MS,
      // With the defaults of these two options, a parked driver stops reporting.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK);
    }
  },
};
