import { launchImageLibraryAsync } from 'expo-image-picker';

import { showToast } from '../../src/components';
import type {
  Adapters,
  LinksAdapter,
  NetworkAdapter,
  NotificationsAdapter,
  PhotosAdapter,
  SharingAdapter,
} from '../../src/services/adapters';
import type { LocationAdapter } from '../../src/services/locationAdapter';
import { previewMapAdapter } from './map/previewMapAdapter';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewSafeArea } from './PreviewSafeArea';
import { TOKEN_STORAGE_KEY } from './previewSettings';

function doNothing(): undefined {}

async function resolveNothing(): Promise<void> {}

async function describePhoneAction(action: string): Promise<void> {
  showToast({ message: `On a phone, this ${action}.`, tone: 'info' });
}

const links: LinksAdapter = {
  openSettings: () => describePhoneAction('opens Settings'),
  openLocationSettings: () => describePhoneAction('opens the location settings'),
  dialPhoneNumber: (phone) => describePhoneAction(`calls ${phone}`),
  composeEmail: (email) => describePhoneAction(`writes to ${email}`),
  openNavigation: () => describePhoneAction('opens directions in your maps app'),
};

const network: NetworkAdapter = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

const notifications: NotificationsAdapter = {
  registerChannels: resolveNothing,
  requestPermission: resolveNothing,
  show: resolveNothing,
  dismiss: resolveNothing,
  dismissAll: resolveNothing,
  takeLaunchUrl: doNothing,
  subscribeToPresses: () => doNothing,
};

const photos: PhotosAdapter = {
  async pickPhoto() {
    const { uri, file } = (await launchImageLibraryAsync()).assets?.[0] ?? {};
    if (!uri || !file) {
      return 'cancelled';
    }
    const formData = new FormData();
    formData.append('file', file);
    return { uri, createFormData: () => formData };
  },
};

const sharing: SharingAdapter = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast({ message: 'Copied to the clipboard.', tone: 'success' });
  },
  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles: doNothing,
};

/** Both storages use `sessionStorage`, so each tab has its own sign-in. */
export function createBrowserAdapters(location: LocationAdapter, apiUrl: string): Adapters {
  return {
    apiUrl,
    crashReporter: { setUserId: doNothing, reportError: console.error },
    datePicker: { presentation: 'inline', View: PreviewDatePicker },
    haptics: { play: doNothing },
    keepAwake: { activate: resolveNothing, deactivate: resolveNothing },
    links,
    location,
    map: previewMapAdapter,
    network,
    notifications,
    photos,
    ringer: { start: doNothing, stop: doNothing },
    SafeAreaProvider: PreviewSafeArea,
    sharing,
    stateStorage: {
      getItem: async (key: string) => sessionStorage.getItem(key),
      setItem: async (key: string, value: string) => sessionStorage.setItem(key, value),
      removeItem: async (key: string) => sessionStorage.removeItem(key),
    },
    tokenStorage: {
      readToken: async () => sessionStorage.getItem(TOKEN_STORAGE_KEY),
      writeToken: async (token) => sessionStorage.setItem(TOKEN_STORAGE_KEY, token),
      deleteToken: async () => sessionStorage.removeItem(TOKEN_STORAGE_KEY),
    },
  };
}
