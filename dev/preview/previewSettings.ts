import type { DevicePosition, LocationAccess } from '../../src/services/locationAdapter';

export const SETTINGS_STORAGE_KEY = 'vaiven.preview';
export const TOKEN_STORAGE_KEY = 'vaiven.token';

/** Overrides for one tab. Playwright writes them to `sessionStorage` before the app loads. */
export type PreviewSettings = {
  apiUrl?: string;
  position?: DevicePosition;
  locationAccess?: LocationAccess;
  hasDevTools?: boolean;
};

export function readPreviewSettings(): PreviewSettings {
  return JSON.parse(sessionStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}') as PreviewSettings;
}
