import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinksAdapter } from '../adapters';

async function openLink(url: string): Promise<void> {
  await openURL(url);
}

export const nativeLinks: LinksAdapter = {
  openSettings,
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
  dialPhoneNumber: (phone) => openLink(`tel:${phone.replace(/[^+\d]/g, '')}`),
  composeEmail: (email) => openLink(`mailto:${email}`),
  openNavigation: ({ lat, lng }) =>
    openLink(
      Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:0,0?q=${lat},${lng}`,
    ),
};
