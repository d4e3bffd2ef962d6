import NodeFormData from 'form-data';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createSimulatedLocation } from '../../dev/shared/simulatedLocation';
import type {
  Adapters,
  DatePickerProps,
  LocalNotification,
  PhotosAdapter,
} from '../../src/services/adapters';
import type { DevicePosition, LocationAccess } from '../../src/services/locationAdapter';
import { fakeMapAdapter } from './fakeMapAdapter';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>;
}

function FakeDatePicker({ onChange }: DatePickerProps) {
  return <TextInput aria-label="Date" onChangeText={onChange} />;
}

function createPhotoFormData() {
  const formData = new NodeFormData();
  formData.append(
    'file',
    readFileSync(path.resolve(__dirname, '../../assets/brand/notification.png')),
    'photo.png',
  );
  return formData as unknown as FormData;
}

function createAsyncMock<Arguments extends unknown[] = unknown[]>() {
  return jest.fn<Promise<void>, Arguments>(async () => undefined);
}

function createEmitter<Arguments extends unknown[]>() {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    emit: (...values: Arguments) => listeners.forEach((listener) => listener(...values)),
    subscribe(listener: (...values: Arguments) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type FakeOptions = { position?: DevicePosition; locationAccess?: LocationAccess };

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters(apiUrl: string, { position, locationAccess }: FakeOptions = {}) {
  const storedValues = new Map<string, string>();
  const location = createSimulatedLocation(position, locationAccess);
  const networkChanges = createEmitter<[]>();
  const notificationPresses = createEmitter<[url: string]>();

  const adapters = {
    apiUrl,
    crashReporter: {
      setUserId: jest.fn(),
      reportError: jest.fn((error: unknown) => console.error(error)),
    },
    datePicker: { presentation: 'inline', View: FakeDatePicker },
    haptics: { play: jest.fn() },
    keepAwake: { activate: createAsyncMock(), deactivate: createAsyncMock() },
    links: {
      openSettings: createAsyncMock(),
      openLocationSettings: createAsyncMock(),
      dialPhoneNumber: createAsyncMock(),
      composeEmail: createAsyncMock(),
      openNavigation: createAsyncMock(),
    },
    location: {
      ...location,
      getAccess: jest.fn(location.getAccess),
      requestAccess: jest.fn(location.requestAccess),
      getPosition: jest.fn(location.getPosition),
      setTrackingListener: jest.fn(location.setTrackingListener),
      startTracking: jest.fn(location.startTracking),
      stopTracking: jest.fn(location.stopTracking),
    },
    map: fakeMapAdapter,
    network: { subscribe: networkChanges.subscribe },
    notifications: {
      registerChannels: createAsyncMock(),
      requestPermission: createAsyncMock(),
      show: createAsyncMock<[LocalNotification]>(),
      dismiss: createAsyncMock(),
      dismissAll: createAsyncMock(),
      takeLaunchUrl: jest.fn<string | undefined, []>(),
      subscribeToPresses: notificationPresses.subscribe,
    },
    photos: {
      pickPhoto: jest.fn<ReturnType<PhotosAdapter['pickPhoto']>, [string]>(async () => ({
        uri: 'file:///photo.jpg',
        createFormData: createPhotoFormData,
      })),
    },
    ringer: { start: jest.fn(), stop: jest.fn() },
    SafeAreaProvider: FakeSafeAreaProvider,
    sharing: {
      shareText: createAsyncMock<[string]>(),
      shareCsv: createAsyncMock<[string, string]>(),
      deleteSharedFiles: jest.fn(),
    },
    stateStorage: {
      getItem: async (key: string) => storedValues.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedValues.set(key, value),
      removeItem: async (key: string) => void storedValues.delete(key),
    },
    tokenStorage: {
      readToken: jest.fn(async () => storedValues.get('token') ?? null),
      writeToken: async (token: string) => void storedValues.set('token', token),
      deleteToken: async () => void storedValues.delete('token'),
    },
  } satisfies Adapters;

  return {
    ...adapters,
    emitNetworkChange: networkChanges.emit,
    pressNotification: notificationPresses.emit,
  };
}
