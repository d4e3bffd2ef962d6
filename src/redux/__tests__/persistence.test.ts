import type { PersistedState } from 'redux-persist';

import { SAVED_STATE_KEY, serializeSavedState } from '../../../test/savedState';
import { startServices } from '../../../test/startServices';
import { waitUntil } from '../../../test/waitUntil';
import { createStateMigrator } from '../persistence';
import { selectSelectedRole } from '../slices/roleSlice';
import { selectSessionToken } from '../slices/sessionSlice';

async function loadSavedRole(savedState: string) {
  const { store } = await startServices({
    prepareFakes: (fakes) => fakes.stateStorage.setItem(SAVED_STATE_KEY, savedState),
  });
  return selectSelectedRole(store.getState());
}

it('restores the state that version 1 saved', async () => {
  expect(await loadSavedRole(serializeSavedState({ role: { selectedRole: 'fleet' } }, 1))).toBe(
    'fleet',
  );
});

it('discards the state that a newer version saved', async () => {
  expect(await loadSavedRole(serializeSavedState({ role: { selectedRole: 'fleet' } }, 999))).toBe(
    'customer',
  );
});

it('starts with the initial state when the saved state is corrupt', async () => {
  const logSpy = jest.spyOn(console, 'log').mockImplementation();

  expect(await loadSavedRole('{"role":')).toBe('customer');
  logSpy.mockRestore();
});

it('runs, in order, only the migrations after the saved version', async () => {
  const steps: number[] = [];
  const createMigration = (version: number) => (state: PersistedState) => {
    steps.push(version);
    return state;
  };
  const migrate = createStateMigrator({
    3: createMigration(3),
    1: createMigration(1),
    2: createMigration(2),
  });

  await migrate({ _persist: { version: 1, rehydrated: true } }, 3);

  expect(steps).toEqual([2, 3]);
});

it('saves the profile but not the token', async () => {
  const { fakes, store } = await startServices();

  const savedState = await waitUntil('the profile to be saved', async () => {
    const value = await fakes.stateStorage.getItem(SAVED_STATE_KEY);
    return value?.includes('Ana Pereira') && value;
  });

  expect(savedState).not.toContain(selectSessionToken(store.getState()));
});
