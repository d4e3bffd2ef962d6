import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppText, OfflineContext, ToastHost } from '..';
import { FakeSafeAreaProvider } from '../../../test/fakes/fakeAdapters';

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen above one with the text "Previous screen", without a store. */
export function renderComponent(element: ReactElement, { isOffline = false } = {}) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <FakeSafeAreaProvider>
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
      </FakeSafeAreaProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
