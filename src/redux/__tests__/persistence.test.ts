import type { PersistedState } from 'redux-persist';

import { SAVED_STATE_KEY, serializeSavedState } from '../../../test/savedState';
import { startServices } from '../../../test/startServices';
import { waitUntil } from '../../../test/waitUntil';
import { createStateMigrator } from '../persistence';
import { selectAddressDraft } from '../slices/addressDraftsSlice';
import { outgoingMessageSet, selectOutbox } from '../slices/outboxSlice';
import { selectSelectedRole } from '../slices/roleSlice';
import { selectSessionToken } from '../slices/sessionSlice';

async function loadSavedState(savedState: string) {
  const { store } = await startServices({
    prepareFakes: (fakes) => fakes.stateStorage.setItem(SAVED_STATE_KEY, savedState),
  });
  return store.getState();
}

async function loadSavedRole(savedState: string) {
  return selectSelectedRole(await loadSavedState(savedState));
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

it('discards the saved delivery address of an empty cart', async () => {
  const addressDrafts = { foodDrop: { text: 'Colonia 1234', lat: -34.9, lng: -56.19 } };

  const state = await loadSavedState(serializeSavedState({ addressDrafts }));

  expect(selectAddressDraft(state, 'foodDrop')).toBeUndefined();
});

it('restores a message that was being sent as failed, and omits a sent one', async () => {
  const message = { jobId: 'job-1', driverId: 'driver-1', text: 'Blue door', hasFailed: false };
  const { fakes, store } = await startServices();
  store.dispatch(outgoingMessageSet({ ...message, idempotencyKey: 'key-1', messageId: '1' }));
  store.dispatch(outgoingMessageSet({ ...message, idempotencyKey: 'key-2' }));

  const savedState = await waitUntil('the outbox to be saved', async () => {
    const value = await fakes.stateStorage.getItem(SAVED_STATE_KEY);
    return value?.includes('key-2') && value;
  });

  expect(selectOutbox(await loadSavedState(savedState))).toEqual([
    { ...message, idempotencyKey: 'key-2', hasFailed: true },
  ]);
});
