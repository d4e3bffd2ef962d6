import { startLocalNotifications } from './features/alerts/localNotifications';
import { startOfferAlerts } from './features/alerts/offerAlerts';
import { startForegroundEvents } from './features/connection/foregroundEvents';
import { startPeriodicRefetch } from './features/connection/periodicRefetch';
import { startReachabilityChecks } from './features/connection/reachability';
import { startSocketSync } from './features/connection/socketSync';
import { startLocationReporting } from './features/location/locationReporting';
import { startLocaleSync } from './features/session/localeSync';
import { startSessionLifecycle } from './features/session/sessionLifecycle';
import { startSessionRestore } from './features/session/sessionRestore';
import { startSignOutHandler } from './features/session/signOut';
import { startTokenRefresh } from './features/session/tokenRefresh';
import { createAppStore, type AppStore } from './redux/store';
import type { ServiceContext } from './redux/types';
import type { Adapters } from './services/adapters';

export type Services = {
  adapters: Adapters;
  store: AppStore;
  /** Closes the socket and cancels every timer, listener and cache subscription. */
  stop: () => Promise<void>;
};

/**
 * Creates the store and starts everything that must also run without a mounted UI. Each entry
 * calls it at module scope, because the system starts the background location task that way.
 */
export function createServices(adapters: Adapters): Services {
  const { store, startListening, stopStore } = createAppStore(adapters);
  const { dispatch, getState } = store;
  const context: ServiceContext = { adapters, dispatch, getState, startListening };

  startLocaleSync(context);
  startSessionRestore(context);
  startSessionLifecycle(context);
  startSignOutHandler(context);
  startLocationReporting(context);
  startLocalNotifications(context);
  startOfferAlerts(context);
  const stopFunctions = [
    startTokenRefresh(context),
    startReachabilityChecks(context),
    startSocketSync(context),
    startPeriodicRefetch(context),
    startForegroundEvents(context),
  ];

  function stop(): Promise<void> {
    stopFunctions.forEach((stopFunction) => stopFunction());
    return stopStore();
  }

  return { adapters, store, stop };
}
