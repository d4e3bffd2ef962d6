import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppText, OfflineContext, ToastHost } from '..';

const Stack = createNativeStackNavigator();

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` as a screen above one with the text "Previous screen", without a store. */
export function renderComponent(element: ReactElement, { isOffline = false } = {}) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <OfflineContext value={isOffline}>
          <ToastHost />
          <NavigationContainer
            initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">
                {() => <AppText>Previous screen</AppText>}
              </Stack.Screen>
              <Stack.Screen name="Current">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </OfflineContext>
      </SafeAreaProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
