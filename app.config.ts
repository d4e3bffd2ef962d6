import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const APP_IDENTIFIER = 'app.vaiven.mobile';

// The native splash screen and notifications cannot read the theme. A test compares the values.
const SPLASH_COLOR = '#0E1330';
const BRAND_COLOR = '#5B34DA';

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Vaiven uses your location to set your pickup and, while you are online as a driver, to send you nearby requests and show customers where you are.',
    NSCameraUsageDescription:
      'Vaiven uses the camera for photos of pickups, dishes and restaurants.',
    NSPhotoLibraryUsageDescription:
      'Vaiven uses the photos you choose for pickups, dishes and restaurants.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Vaiven usa tu ubicación para fijar el punto de partida y, mientras estás en línea como conductor, para enviarte solicitudes cercanas y mostrar a los clientes dónde estás.',
    NSCameraUsageDescription: 'Vaiven usa la cámara para fotos de retiros, platos y restaurantes.',
    NSPhotoLibraryUsageDescription:
      'Vaiven usa las fotos que elijas para retiros, platos y restaurantes.',
  },
};

/** Expo sets NODE_ENV to `production` when it bundles a release build. */
function readReleaseSetting(name: string, description: string): string | undefined {
  const value = process.env[name]?.trim() || undefined;
  if (!value && process.env.NODE_ENV === 'production') {
    throw new Error(`${name} is not set. A release build needs ${description}.`);
  }
  return value;
}

function readApiUrl(): string | undefined {
  const apiUrl = readReleaseSetting(
    'API_URL',
    "the server's address, such as https://api.example.com",
  );
  if (apiUrl && !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`API_URL must start with https:// or http://, but is "${apiUrl}".`);
  }
  return apiUrl?.replace(/\/+$/, '');
}

/** expo-notifications adds it for remote notifications, and a free Apple account cannot sign it. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * `audio` lets an offer ring in the background; expo-audio's own option would also add an unused
 * Android service. The list omits `fetch`, which expo-task-manager adds and the app does not use.
 */
function setBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location', 'audio'];
    return modConfig;
  });
}

const apiUrl = readApiUrl();
const androidGoogleMapsApiKey = readReleaseSetting(
  'ANDROID_MAPS_API_KEY',
  'a Google Maps key, without which the map crashes on Android',
);

const config: ExpoConfig = {
  name: 'Vaiven',
  slug: 'vaiven',
  scheme: 'vaiven',
  version: '1.0.1',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  extra: { apiUrl, sentryDsn: process.env.SENTRY_DSN?.trim() || undefined },
  ios: { bundleIdentifier: APP_IDENTIFIER, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
    },
    // expo-task-manager delivers locations through persisted jobs, which need this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // expo-image-picker needs WRITE_EXTERNAL_STORAGE for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/brand/notification.png',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification.png',
        color: BRAND_COLOR,
        sounds: ['./assets/sounds/ring.wav'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: SPLASH_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default removePushEntitlement(setBackgroundModes(config));
