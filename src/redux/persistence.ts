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
import { pickParcelDrafts } from './slices/addressDraftsSlice';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'addressDrafts',
  'api',
  'cart',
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
      createTransform(pickParcelDrafts, null, { whitelist: ['addressDrafts'] }),
    ],
    migrate: createStateMigrator(MIGRATIONS),
    // The default of 5 s starts with empty state after a slow read, then overwrites the saved state.
    timeout: 0,
  };
}
