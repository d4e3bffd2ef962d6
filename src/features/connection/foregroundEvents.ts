import { AppState } from 'react-native';

import { appForegrounded } from '../../redux/appEvents';
import type { ServiceContext } from '../../redux/types';

/**
 * Dispatches `appForegrounded` on each return from the background. iOS also leaves `active` for a
 * system prompt or Control Center, which loses no event. Returns the unsubscribe function.
 */
export function startForegroundEvents({ dispatch }: ServiceContext): () => void {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      dispatch(appForegrounded());
    }
  });
  return () => subscription.remove();
}
