import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vaiven',
  slug: 'vaiven-preview',
  platforms: ['web'],
  web: { favicon: '../../assets/brand/icon.png' },
  extra: { apiUrl: process.env.API_URL ?? 'http://localhost:8080' },
};

export default config;
