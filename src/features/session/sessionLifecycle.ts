import { showToast } from '../../components';
import { t } from '../../i18n';
import { api } from '../../redux/api';
import { cacheProfile } from '../../redux/api/mutationResults';
import { selectHostConfig, selectProfile } from '../../redux/api/selectors';
import { createChangePredicate } from '../../redux/createChangePredicate';
import { selectSessionStatus, sessionEnded, tokenReceived } from '../../redux/slices/sessionSlice';
import type { AppThunk, ServiceContext } from '../../redux/types';

const { endpoints, util } = api;

export function storeToken(token: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { adapters }) => {
    dispatch(tokenReceived(token));
    return adapters.tokenStorage.writeToken(token);
  };
}

/** Empties the API cache except for the host's settings, which the sign-in screens need. */
function clearAccountCache(): AppThunk {
  return (dispatch, getState) => {
    const value = selectHostConfig(getState());
    dispatch(util.resetApiState());
    if (value) {
      dispatch(util.upsertQueryEntries([{ endpointName: 'getConfig', arg: undefined, value }]));
    }
    void dispatch(endpoints.getConfig.initiate(undefined, { forceRefetch: true }));
  };
}

/** Starts and ends the session. Its cache subscriptions last until the cache is reset. */
export function startSessionLifecycle({
  adapters,
  dispatch,
  getState,
  startListening,
}: ServiceContext): void {
  startListening({
    matcher: endpoints.verifySignInCode.matchFulfilled,
    effect: async ({ payload }) => {
      dispatch(cacheProfile(payload.profile));
      await dispatch(storeToken(payload.token));
    },
  });

  startListening({
    predicate: (action, _state, previousState) =>
      tokenReceived.match(action) && selectSessionStatus(previousState) !== 'signedIn',
    effect: () => {
      void dispatch(endpoints.getConfig.initiate());
      void dispatch(endpoints.getProfile.initiate());
    },
  });

  startListening({
    matcher: endpoints.deleteAccount.matchFulfilled,
    effect: () => {
      dispatch(sessionEnded('signedOut'));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: reason }) => {
      dispatch(clearAccountCache());
      if (reason === 'expired') {
        showToast({ message: t('system.sessionExpired'), tone: 'info' });
      }
      await adapters.tokenStorage.deleteToken();
      adapters.sharing.deleteSharedFiles();
    },
  });

  startListening({
    predicate: createChangePredicate((state) => selectProfile(state)?.id),
    effect: () => adapters.crashReporter.setUserId(selectProfile(getState())?.id),
  });
}
