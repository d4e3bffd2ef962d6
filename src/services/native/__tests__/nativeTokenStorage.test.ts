import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { nativeTokenStorage } from '../nativeTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes a token that is readable while the phone is locked', async () => {
  await nativeTokenStorage.writeToken('token-1');

  expect(setItemAsync).toHaveBeenCalledWith('vaiven.token', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects a failed read instead of reporting a missing token', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(nativeTokenStorage.readToken()).rejects.toThrow('User interaction is not allowed');
});
