import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '../adapters';

export const nativeKeepAwake: KeepAwakeAdapter = {
  activate: activateKeepAwakeAsync,
  // Android rejects once the activity is destroyed, which has already released the lock.
  deactivate: (tag) => deactivateKeepAwake(tag).catch(() => undefined),
};
