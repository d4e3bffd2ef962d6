import { LogBox } from 'react-native';

import type { Adapters } from '../../src/services/adapters';
import { createNativeNotifications } from '../../src/services/native/nativeNotifications';
import { createForegroundTracking } from '../shared/foregroundTracking';

/** Replaces what Expo Go lacks: background location and the app's notification sound. */
export function adaptToExpoGo(adapters: Adapters): Adapters {
  // Importing expo-notifications warns about remote notifications, which the app does not use.
  LogBox.ignoreLogs([/expo-notifications.* in Expo Go/]);
  const { location } = adapters;
  return {
    ...adapters,
    location: { ...location, ...createForegroundTracking(location.getPosition) },
    notifications: createNativeNotifications(),
  };
}
