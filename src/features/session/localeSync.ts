import { getActiveLanguage, setHostSettings, setLanguagePreference } from '../../i18n';
import { api } from '../../redux/api';
import { selectHostConfig, selectProfile } from '../../redux/api/selectors';
import { appForegrounded } from '../../redux/appEvents';
import { createChangePredicate } from '../../redux/createChangePredicate';
import { selectLanguagePreference } from '../../redux/slices/preferencesSlice';
import { selectSessionStatus } from '../../redux/slices/sessionSlice';
import type { ServiceContext } from '../../redux/types';

/** Passes the host's settings and the language to the formatters, and the language to the server. */
export function startLocaleSync({ dispatch, getState, startListening }: ServiceContext): void {
  function applyLanguage(): void {
    const state = getState();
    setLanguagePreference(selectLanguagePreference(state));

    const language = getActiveLanguage();
    const profile = selectProfile(state);
    if (selectSessionStatus(state) === 'signedIn' && profile && profile.language !== language) {
      void dispatch(api.endpoints.updateProfile.initiate({ language }, { track: false }));
      dispatch(api.util.invalidateTags(['Notification', 'Geo']));
    }
  }

  startListening({
    predicate: createChangePredicate(selectLanguagePreference),
    effect: applyLanguage,
  });
  startListening({ predicate: createChangePredicate(selectSessionStatus), effect: applyLanguage });
  startListening({ matcher: api.endpoints.getProfile.matchFulfilled, effect: applyLanguage });
  // Android changes the system language without restarting the app.
  startListening({ actionCreator: appForegrounded, effect: applyLanguage });

  startListening({
    predicate: createChangePredicate(selectHostConfig),
    effect: () => {
      const config = selectHostConfig(getState());
      if (config) {
        setHostSettings(config);
      }
    },
  });
}
