import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { nativeLinks } from '../nativeLinks';

jest.mock('expo-linking');

it("navigates in Apple Maps or the user's Android maps app", async () => {
  await nativeLinks.openNavigation({ lat: -34.9, lng: -56.2 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=-34.9,-56.2&dirflg=d',
      android: 'geo:0,0?q=-34.9,-56.2',
    }),
  );
});

it('calls a number without its formatting', async () => {
  await nativeLinks.dialPhoneNumber('+1 (202) 555-0101');

  expect(openURL).toHaveBeenCalledWith('tel:+12025550101');
});

it("opens Android's location settings, and the app's settings on iOS", async () => {
  await nativeLinks.openLocationSettings();

  expect(Platform.OS === 'android' ? sendIntent : openSettings).toHaveBeenCalled();
});
