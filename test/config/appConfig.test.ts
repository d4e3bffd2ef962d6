import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { gradients } from '../../src/theme/gradients';
import { getTheme } from '../../src/theme/themes';

type ManifestEntry = { $: Record<string, string> };

const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  API_URL: 'https://api.example.com/',
  ANDROID_MAPS_API_KEY: 'maps-key',
  SENTRY_DSN: 'https://key@sentry.example.com/1',
} as const;

async function introspectConfig(overrides = {}) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...RELEASE_SETTINGS,
        ...overrides,
      },
    },
  );
  return JSON.parse(stdout);
}

describe('with every setting', () => {
  let config: Awaited<ReturnType<typeof introspectConfig>>;

  beforeAll(async () => {
    config = await introspectConfig();
  });

  it('passes the API URL and the DSN to the app', () => {
    expect(config.extra).toMatchObject({
      apiUrl: 'https://api.example.com',
      sentryDsn: RELEASE_SETTINGS.SENTRY_DSN,
    });
  });

  it('puts the maps key in the Android manifest', () => {
    expect(
      config._internal.modResults.android.manifest.manifest.application[0]['meta-data'],
    ).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  it('requests only the Android permissions in use', () => {
    const entries: ManifestEntry[] =
      config._internal.modResults.android.manifest.manifest['uses-permission'];
    const names = entries
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.split('.').pop());

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('describes only the iOS permissions in use', () => {
    const keys = Object.keys(config.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds this key and removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('enables only the location and audio background modes on iOS', () => {
    expect(config.ios.infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  it('has no iOS entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });

  it('registers the vaiven scheme', () => {
    expect(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('vaiven');
  });

  it("uses the theme's colors", () => {
    const pluginOptions = Object.fromEntries(config.plugins);

    expect(pluginOptions['expo-splash-screen'].backgroundColor).toBe(gradients.home[0]);
    expect(pluginOptions['expo-notifications'].color).toBe(
      getTheme('light', 'brand').colors.accent,
    );
  });
});

it.each([
  [{ API_URL: '' }, 'API_URL is not set'],
  [{ API_URL: 'api.example.com' }, 'API_URL must start with'],
  [{ ANDROID_MAPS_API_KEY: ' ' }, 'ANDROID_MAPS_API_KEY is not set'],
])('fails a release build with %j', async (overrides, expectedMessage) => {
  await expect(introspectConfig(overrides)).rejects.toThrow(expectedMessage);
});
