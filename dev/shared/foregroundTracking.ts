import {
  TRACKING_INTERVAL_MS,
  type LocationAdapter,
  type TrackingListener,
} from '../../src/services/locationAdapter';

type Tracking = Pick<LocationAdapter, 'setTrackingListener' | 'startTracking' | 'stopTracking'>;

/** Tracks with a JavaScript timer, for environments that have no background location. */
export function createForegroundTracking(getPosition: LocationAdapter['getPosition']): Tracking {
  let trackingListener: TrackingListener | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function reportPosition(): void {
    getPosition().then(trackingListener, console.warn);
  }

  return {
    setTrackingListener(listener) {
      trackingListener = listener;
    },
    async startTracking() {
      timer ??= setInterval(reportPosition, TRACKING_INTERVAL_MS);
      reportPosition();
    },
    async stopTracking() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
