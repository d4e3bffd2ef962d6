import AsyncStorage from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '../adapters';
import { getBuildSettings } from '../buildSettings';
import { nativeDatePicker } from './nativeDatePicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativeLinks } from './nativeLinks';
import { nativeLocation } from './nativeLocation';
import { nativeMapAdapter } from './nativeMapAdapter';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotifications } from './nativeNotifications';
import { nativePhotos } from './nativePhotos';
import { createNativeRinger } from './nativeRinger';
import { nativeSharing } from './nativeSharing';
import { nativeTokenStorage } from './nativeTokenStorage';
import { createSentryReporter } from './sentryReporter';

export function createNativeAdapters(): Adapters {
  const { apiUrl, sentryDsn } = getBuildSettings();
  return {
    apiUrl,
    crashReporter: createSentryReporter(sentryDsn),
    datePicker: nativeDatePicker,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    links: nativeLinks,
    location: nativeLocation,
    map: nativeMapAdapter,
    network: createNativeNetwork(apiUrl),
    notifications: createNativeNotifications('ring.wav'),
    photos: nativePhotos,
    ringer: createNativeRinger(),
    SafeAreaProvider,
    sharing: nativeSharing,
    stateStorage: AsyncStorage,
    tokenStorage: nativeTokenStorage,
  };
}
