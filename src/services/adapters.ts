import type { ComponentType, PropsWithChildren } from 'react';
import type { Storage } from 'redux-persist';

import type { LocationAdapter } from './locationAdapter';
import type { MapAdapter, MapPoint } from './mapAdapter';

export type TokenStorageAdapter = {
  /** Resolves to null without a token. Rejects while the storage is locked. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type NetworkAdapter = {
  /** Calls `listener` when the device's connectivity changes. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};

export type NotificationChannel = 'offers' | 'orders' | 'updates';

export type LocalNotification = {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The `vaiven://` link that a press opens. Without it, a press only opens the app. */
  url?: string;
};

export type NotificationsAdapter = {
  registerChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission: () => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Returns the URL of the notification that launched the app, once. */
  takeLaunchUrl: () => string | undefined;
  subscribeToPresses: (listener: (url: string) => void) => () => void;
};

/** Repeats a sound and a vibration from `start` until `stop`. */
export type RingerAdapter = { start: () => void; stop: () => void };

export type KeepAwakeAdapter = {
  activate: (tag: string) => Promise<void>;
  deactivate: (tag: string) => Promise<void>;
};

export type HapticEffect = 'selection' | 'success' | 'warning' | 'error';

export type HapticsAdapter = { play: (effect: HapticEffect) => void };

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto = {
  uri: string;
  /** Returns a multipart body with the photo as a JPEG in its `file` field. */
  createFormData: () => FormData;
};

export type PhotosAdapter = {
  pickPhoto: (source: PhotoSource) => Promise<PickedPhoto | 'cancelled' | 'denied'>;
};

export type SharingAdapter = {
  shareText: (text: string) => Promise<void>;
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Deletes the app's copies of the files that `shareCsv` shared. */
  deleteSharedFiles: () => void;
};

export type LinksAdapter = {
  openSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
  dialPhoneNumber: (phone: string) => Promise<void>;
  composeEmail: (email: string) => Promise<void>;
  openNavigation: (destination: MapPoint) => Promise<void>;
};

/** All dates are calendar dates in the format YYYY-MM-DD. */
export type DatePickerProps = {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
};

/** A dialog has its own window and buttons; an inline picker needs a sheet around it. */
export type DatePickerAdapter =
  | { presentation: 'dialog'; openDialog: (props: DatePickerProps) => void }
  | { presentation: 'inline'; View: ComponentType<DatePickerProps> };

export type CrashReporterAdapter = {
  setUserId: (userId: string | undefined) => void;
  reportError: (error: unknown) => void;
};

/** Everything that differs between a phone, a browser and a test. Each entry supplies one set. */
export type Adapters = {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  crashReporter: CrashReporterAdapter;
  datePicker: DatePickerAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  photos: PhotosAdapter;
  ringer: RingerAdapter;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  sharing: SharingAdapter;
  stateStorage: Storage;
  tokenStorage: TokenStorageAdapter;
};
