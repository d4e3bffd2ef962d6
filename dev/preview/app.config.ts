import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

const config: ExpoConfig = {
  name: 'Vaiven',
  slug: 'vaiven-preview',
  platforms: ['web'],
  web: { favicon: path.resolve(__dirname, '../../assets/brand/icon.png') },
};

export default config;
