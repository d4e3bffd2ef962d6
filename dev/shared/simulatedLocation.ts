import type {
  DevicePosition,
  LocationAccess,
  LocationAdapter,
} from '../../src/services/locationAdapter';
import { createForegroundTracking } from './foregroundTracking';

/** Near Plaza Independencia in Montevideo, where the server's simulation also starts. */
export const DEFAULT_POSITION = { lat: -34.9075, lng: -56.199 };

export type SimulatedLocation = LocationAdapter & {
  setPosition: (position: DevicePosition) => void;
};

export function createSimulatedLocation(
  initialPosition: DevicePosition = DEFAULT_POSITION,
  initialAccess: LocationAccess = 'granted',
): SimulatedLocation {
  const watchers = new Set<(position: DevicePosition) => void>();
  let position = initialPosition;
  let access = initialAccess;

  async function getPosition(): Promise<DevicePosition> {
    return position;
  }

  return {
    ...createForegroundTracking(getPosition),
    getPosition,
    getAccess: async () => access,
    async requestAccess() {
      access = access === 'undetermined' ? 'granted' : access;
      return access;
    },
    async watchPosition(listener) {
      watchers.add(listener);
      return () => void watchers.delete(listener);
    },
    setPosition(newPosition) {
      position = newPosition;
      watchers.forEach((watcher) => watcher(position));
    },
  };
}
