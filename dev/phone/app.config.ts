import type { ExpoConfig } from 'expo/config';

// Expo Go or a development build supplies the native settings.
const config: ExpoConfig = {
  name: 'Vaiven',
  slug: 'vaiven',
  scheme: 'vaiven',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL },
};

export default config;
