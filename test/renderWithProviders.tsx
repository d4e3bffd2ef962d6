import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { checkLocationAccess } from '../src/features/location/locationThunks';
import { api, type Profile } from '../src/redux/api';
import { tokenReceived } from '../src/redux/slices/sessionSlice';
import { createAppStore } from '../src/redux/store';
import { registerCleanup } from './cleanups';
import { createFakeAdapters, type FakeOptions } from './fakes/fakeAdapters';
import { installFakeHttp, type FakeResponses } from './fakes/fakeHttp';
import { createUnsignedToken, SAMPLE_CONFIG, SAMPLE_PROFILE } from './fakes/sampleAccount';

const Stack = createNativeStackNavigator();

type Options = FakeOptions & { profile?: Partial<Profile>; responses?: FakeResponses };

/**
 * Renders `element` as the only screen of a signed-in app, with no server. `onNavigate` receives
 * each navigation action that leaves the screen.
 */
export async function renderWithProviders(
  element: ReactElement,
  { profile, responses = {}, ...fakeOptions }: Options = {},
) {
  const requests = installFakeHttp(responses);
  const fakes = createFakeAdapters('http://api.test', fakeOptions);
  const { store, stopStore } = createAppStore(fakes);
  const onNavigate = jest.fn();
  registerCleanup(stopStore);

  store.dispatch(tokenReceived(createUnsignedToken()));
  store.dispatch(
    api.util.upsertQueryEntries([
      { endpointName: 'getConfig', arg: undefined, value: SAMPLE_CONFIG },
      { endpointName: 'getProfile', arg: undefined, value: { ...SAMPLE_PROFILE, ...profile } },
    ]),
  );
  await store.dispatch(api.endpoints.getConfig.initiate());
  await store.dispatch(api.endpoints.getProfile.initiate());
  await store.dispatch(checkLocationAccess());

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders adapters={fakes} store={store}>
        <NavigationContainer onUnhandledAction={onNavigate}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  await renderAsync(element, { wrapper: Wrapper });
  return { store, fakes, requests, onNavigate };
}
