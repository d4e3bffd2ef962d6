import * as SecureStore from 'expo-secure-store';

import type { TokenStorageAdapter } from '../adapters';

const TOKEN_KEY = 'vaiven.token';

// The default is unreadable while an iPhone is locked, which is when the location task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorageAdapter = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
