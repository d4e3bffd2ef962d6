import { AppState } from 'react-native';

import { api } from '../../redux/api';
import { appForegrounded } from '../../redux/appEvents';
import type { ServiceContext } from '../../redux/types';

/**
 * Dispatches `appForegrounded` on each return from the background, and sets the focus state that
 * `skipPollingIfUnfocused` reads. iOS also leaves `active` for a system prompt or Control Center,
 * which loses no event. Returns the unsubscribe function.
 */
export function startForegroundEvents({ dispatch }: ServiceContext): () => void {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
      dispatch(api.internalActions.onFocusLost());
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      dispatch(api.internalActions.onFocus());
      dispatch(appForegrounded());
    }
  });
  return () => subscription.remove();
}
