import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Adapters } from '../services/adapters';
import { createHttpClient } from '../services/http/httpClient';
import { api } from './api';
import { cacheMutationResults } from './api/mutationResults';
import { createPersistConfig, discardUnusedDeliveryAddress } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch, AppThunkDispatch, StartListening, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

type StoreSetup = {
  store: AppStore;
  startListening: StartListening;
  /** Saves the state, then cancels every listener, request and cache timer. */
  stopStore: () => Promise<void>;
};

export function createAppStore(adapters: Adapters): StoreSetup {
  const extraArgument: ThunkExtra = { adapters, httpClient: createHttpClient(adapters.apiUrl) };
  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppThunkDispatch
  >({
    onError: (error) => adapters.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(adapters.stateStorage), rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse the whole API cache on every action, which a large menu makes slow.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, and a background app must still ring for an offer.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  cacheMutationResults(startListening);
  const persistor = persistStore(store, null, () => store.dispatch(discardUnusedDeliveryAddress()));

  async function stopStore(): Promise<void> {
    clearListeners();
    persistor.pause();
    store.dispatch(api.util.resetApiState());
    await persistor.flush();
  }

  return { store, startListening, stopStore };
}
