import {
  createMigrate,
  createTransform,
  type MigrationManifest,
  type PersistConfig,
  type PersistMigrate,
  type Storage,
} from 'redux-persist';

import { pickOfflineCache } from './api/offlineCache';
import type { RootState } from './rootReducer';
import { addressDraftCleared, pickSavedDrafts } from './slices/addressDraftsSlice';
import { selectCartRestaurant } from './slices/cartSlice';
import { pickUnsentMessages } from './slices/outboxSlice';
import type { AppThunk } from './types';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'addressDrafts',
  'api',
  'cart',
  'outbox',
  'parcelDraft',
  'preferences',
  'role',
];

/** When a persisted slice changes shape, increment this and add a migration under the new value. */
const STATE_VERSION = 1;

const MIGRATIONS: MigrationManifest = {};

/** Applies `migrations` to older state. State that a newer version saved is discarded. */
export function createStateMigrator(migrations: MigrationManifest): PersistMigrate {
  const migrate = createMigrate(migrations);
  return async (state, currentVersion) =>
    state && state._persist.version > currentVersion ? undefined : migrate(state, currentVersion);
}

export function createPersistConfig(storage: Storage): PersistConfig<RootState> {
  return {
    key: 'vaiven',
    version: STATE_VERSION,
    storage,
    whitelist: PERSISTED_SLICES,
    transforms: [
      createTransform(pickOfflineCache, null, { whitelist: ['api'] }),
      createTransform(pickSavedDrafts, null, { whitelist: ['addressDrafts'] }),
      createTransform(pickUnsentMessages, null, { whitelist: ['outbox'] }),
    ],
    migrate: createStateMigrator(MIGRATIONS),
    // The default of 5 s starts with empty state after a slow read, then overwrites the saved state.
    timeout: 0,
  };
}

/** Without a cart, the delivery address after a restart is the device's current one. */
export function discardUnusedDeliveryAddress(): AppThunk {
  return (dispatch, getState) => {
    if (!selectCartRestaurant(getState())) {
      dispatch(addressDraftCleared('foodDrop'));
    }
  };
}
