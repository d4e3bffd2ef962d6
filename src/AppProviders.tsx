import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { ToastHost } from './components';
import type { Services } from './createServices';
import { OfflineProvider } from './features/connection/components/OfflineProvider';
import { AdaptersContext } from './services/AdaptersContext';

type Props = PropsWithChildren<Pick<Services, 'adapters' | 'store'>>;

export function AppProviders({ adapters, store, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <adapters.SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <Provider store={store}>
              <OfflineProvider>
                {children}
                <ToastHost />
              </OfflineProvider>
            </Provider>
          </AdaptersContext>
        </KeyboardProvider>
      </adapters.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
