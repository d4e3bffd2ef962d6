import type { Role } from '../src/redux/api';

export const SAVED_STATE_KEY = 'persist:vaiven';

/** Returns `slices` in the format in which redux-persist stores them. */
export function serializeSavedState(slices: object, version = 1) {
  const entries = Object.entries({ ...slices, _persist: { version, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

export function serializeSavedRole(selectedRole: Role = 'customer') {
  return serializeSavedState({ role: { selectedRole } });
}
