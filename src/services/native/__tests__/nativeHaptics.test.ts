import { notificationAsync, selectionAsync } from 'expo-haptics';

import { nativeHaptics } from '../nativeHaptics';

jest.mock('expo-haptics');

it('plays the selection effect', () => {
  nativeHaptics.play('selection');

  expect(selectionAsync).toHaveBeenCalled();
});

it.each(['success', 'warning', 'error'] as const)('plays the %s effect', (effect) => {
  nativeHaptics.play(effect);

  expect(notificationAsync).toHaveBeenCalledWith(effect);
});
