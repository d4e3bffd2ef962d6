import type { LocationAdapter, TrackingNotice } from '../../src/services/locationAdapter';
import { DEFAULT_POSITION, type SimulatedLocation } from '../shared/simulatedLocation';
import type { LocationSwitch } from '../shared/SimulationSettings';

/**
 * Starts with the simulated position. Watchers always follow `simulated`, which mirrors each real
 * position after the switch, so they need no new subscription.
 */
export function createSwitchableLocation(
  simulated: SimulatedLocation,
  real: LocationAdapter,
): LocationAdapter & LocationSwitch {
  let source: LocationAdapter = simulated;
  let activeNotice: TrackingNotice | undefined;

  return {
    getAccess: () => source.getAccess(),
    requestAccess: () => source.requestAccess(),
    watchPosition: simulated.watchPosition,
    async getPosition() {
      const position = await source.getPosition();
      simulated.setPosition(position);
      return position;
    },
    setTrackingListener(listener) {
      simulated.setTrackingListener(listener);
      real.setTrackingListener(async (position) => {
        // The system resumes the task after a restart, which resets the switch.
        if (source !== real) {
          return real.stopTracking();
        }
        simulated.setPosition(position);
        return listener(position);
      });
    },
    startTracking(notice) {
      activeNotice = notice;
      return source.startTracking(notice);
    },
    stopTracking() {
      activeNotice = undefined;
      return source.stopTracking();
    },

    isReal: () => source === real,
    async setIsReal(isReal) {
      await source.stopTracking();
      source = isReal ? real : simulated;
      simulated.setPosition(DEFAULT_POSITION);
      if ((await source.requestAccess()) === 'granted' && activeNotice) {
        await source.startTracking(activeNotice);
      }
    },
  };
}
