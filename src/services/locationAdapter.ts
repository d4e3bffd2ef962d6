/**
 * After `denied` the system can prompt again; after `blocked` only its settings can grant access.
 * With `approximate` access, positions can be kilometers off, which is too far for a pickup.
 */
export type LocationAccess =
  'granted' | 'undetermined' | 'denied' | 'blocked' | 'approximate' | 'servicesOff';

export type DevicePosition = {
  lat: number;
  lng: number;
  /** Degrees clockwise from north. */
  heading?: number;
};

export type TrackingListener = (position: DevicePosition) => Promise<void>;

/** The notification that Android shows while tracking runs. */
export type TrackingNotice = { title: string; body: string };

export type LocationAdapter = {
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  getPosition: () => Promise<DevicePosition>;
  /** Follows the device in the foreground. Resolves to the unsubscribe function. */
  watchPosition: (listener: (position: DevicePosition) => void) => Promise<() => void>;
  /** Must be called while the entry module loads: the system can start the app without its UI. */
  setTrackingListener: (listener: TrackingListener) => void;
  /** Calls the tracking listener every `TRACKING_INTERVAL_MS`. Idempotent, as is `stopTracking`. */
  startTracking: (notice: TrackingNotice) => Promise<void>;
  stopTracking: () => Promise<void>;
};

export const TRACKING_INTERVAL_MS = 5000;
