import type { Config, DriverProfile, Profile } from '../../src/redux/api';
import { CITY_CENTER } from '../api/positions';

const SECONDS_PER_DAY = 86_400;

export const SAMPLE_CONFIG: Config = {
  currency: 'UYU',
  currencySymbol: '$',
  currencyDecimals: 2,
  timeZone: 'America/Montevideo',
  phoneRegion: 'UY',
  mapCenter: CITY_CENTER,
  supportContact: 'support@example.com',
  signInMethods: ['phone', 'email'],
};

export const SAMPLE_PROFILE: Profile = {
  id: 'profile-1',
  name: 'Ana Pereira',
  phone: '+12025550101',
  phoneVerified: true,
  emailVerified: false,
  roles: ['customer'],
  language: 'en',
  notificationsEnabled: true,
  createdAt: '2027-01-01T12:00:00Z',
};

export const SAMPLE_ONLINE_DRIVER: DriverProfile = {
  profileId: SAMPLE_PROFILE.id,
  kind: 'driver',
  status: 'active',
  online: true,
  reportingDevice: true,
  rating: { count: 0 },
};

export function createUnsignedToken(remainingDays = 30) {
  const claims = { exp: Math.floor(Date.now() / 1000) + remainingDays * SECONDS_PER_DAY };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
