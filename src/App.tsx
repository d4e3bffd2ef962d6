import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import type { Services } from './createServices';
import { CrashBoundary } from './features/crash/components/CrashBoundary';
import { StartupGate } from './features/session/components/StartupGate';
import { NavigationRoot } from './navigation/NavigationRoot';
import { SlotsContext, type Slots } from './services/SlotsContext';
import { fontSources } from './theme';

type Props = { services: Services; slots?: Slots };

export function App({ services, slots = {} }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  // The native splash screen stays until the first view renders.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppProviders adapters={services.adapters} store={services.store}>
      <SlotsContext value={slots}>
        <CrashBoundary>
          <StartupGate>
            <NavigationRoot />
          </StartupGate>
        </CrashBoundary>
      </SlotsContext>
    </AppProviders>
  );
}
