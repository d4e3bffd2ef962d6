import { AppState, type AppStateStatus } from 'react-native';

/** Sets the state of the preset's mocked `AppState` and notifies its listeners. */
export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (type === 'change') {
      listener(appState);
    }
  }
}
