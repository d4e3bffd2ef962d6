import Constants from 'expo-constants';

type BuildSettings = { apiUrl: string; sentryDsn?: string };

/** Returns the settings that the app config read from the environment. */
export function getBuildSettings(): BuildSettings {
  const { apiUrl, sentryDsn } = (Constants.expoConfig?.extra ?? {}) as Partial<BuildSettings>;
  if (!apiUrl) {
    throw new Error('API_URL was not set when the app was built');
  }
  return { apiUrl, sentryDsn };
}
