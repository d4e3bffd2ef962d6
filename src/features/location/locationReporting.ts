import { AppState } from 'react-native';

import { t } from '../../i18n';
import { api } from '../../redux/api';
import { selectDriverProfile, selectProfile } from '../../redux/api/selectors';
import { sendRequest } from '../../redux/api/sendRequest';
import { appForegrounded, trackingTicked } from '../../redux/appEvents';
import { createChangePredicate } from '../../redux/createChangePredicate';
import type { RootState } from '../../redux/rootReducer';
import { selectLocationAccess } from '../../redux/slices/locationAccessSlice';
import { selectSessionStatus } from '../../redux/slices/sessionSlice';
import type { ServiceContext } from '../../redux/types';
import type { DevicePosition } from '../../services/locationAdapter';
import { checkLocationAccess } from './locationThunks';

function selectHasDriverRole(state: RootState): boolean | undefined {
  switch (selectSessionStatus(state)) {
    case 'restoring':
      return undefined;
    case 'signedOut':
      return false;
    case 'signedIn':
      return selectProfile(state)?.roles.some((role) => role === 'driver' || role === 'partner');
  }
}

/** Undefined while the session or the profiles load, so that a restart does not stop tracking. */
function selectShouldReport(state: RootState): boolean | undefined {
  const driver = selectHasDriverRole(state) && selectDriverProfile(state);
  return driver && driver.reportingDevice && (driver.online || driver.activeJobId !== undefined);
}

/** Reports the position while this device's driver is online or on a job. */
export function startLocationReporting({
  adapters,
  dispatch,
  getState,
  startListening,
}: ServiceContext): void {
  const { location, crashReporter } = adapters;
  let pendingUpdate = Promise.resolve();

  async function updateTracking(): Promise<void> {
    const access = await dispatch(checkLocationAccess());
    const shouldReport = selectShouldReport(getState());
    // Android starts a location service only from the foreground.
    const canStart = access === 'granted' && AppState.currentState !== 'background';

    if (shouldReport === false) {
      await location.stopTracking();
    } else if (shouldReport && canStart) {
      await location.startTracking({
        title: t('system.tracking.title'),
        body: t('system.tracking.body'),
      });
    }
  }

  // Updates run in order, so that a slow start cannot finish after a later stop.
  function enqueueUpdate(): void {
    pendingUpdate = pendingUpdate.then(updateTracking).catch(crashReporter.reportError);
  }

  startListening({ predicate: createChangePredicate(selectShouldReport), effect: enqueueUpdate });
  startListening({ predicate: createChangePredicate(selectLocationAccess), effect: enqueueUpdate });
  startListening({ actionCreator: appForegrounded, effect: enqueueUpdate });

  startListening({
    predicate: createChangePredicate(selectHasDriverRole),
    effect: () => {
      if (selectHasDriverRole(getState())) {
        void dispatch(api.endpoints.getDriverProfile.initiate());
      }
    },
  });

  const stateRestoration = new Promise<void>((resolve) => {
    startListening({
      predicate: (_action, state) => selectShouldReport(state) !== undefined,
      effect: (_action, { unsubscribe }) => {
        unsubscribe();
        resolve();
      },
    });
  });
  let latestPosition: DevicePosition | undefined;

  location.setTrackingListener(async (body) => {
    latestPosition = body;
    dispatch(trackingTicked());
    // Android can start a headless runtime for each position, and destroys it after this call.
    await stateRestoration;
    if (body === latestPosition && selectShouldReport(getState())) {
      await dispatch(
        sendRequest({ url: '/me/location', method: 'POST', body, idempotencyKey: null }),
      );
    }
  });
}
