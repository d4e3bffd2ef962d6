import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';

import { registerCleanup } from '../../test/cleanups';
import { installFakeHttp } from '../../test/fakes/fakeHttp';
import { SAMPLE_CONFIG } from '../../test/fakes/sampleAccount';
import { createServices } from '../createServices';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.test' } } }));
jest.mock('expo-secure-store');
jest.mock('@sentry/react-native', () => ({ setUser: jest.fn(), captureException: console.error }));
jest.mock('react-native-maps', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../createServices', () => ({
  createServices: jest.fn(jest.requireActual('../createServices').createServices),
}));

it('defines the location task and renders sign-in with the native adapters', async () => {
  installFakeHttp({ 'GET /config': SAMPLE_CONFIG });
  jest.mocked(getItemAsync).mockResolvedValue(null);

  jest.requireActual('../../index');
  registerCleanup(jest.mocked(createServices).mock.results[0]?.value.stop);
  expect(defineTask).toHaveBeenCalled();

  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  await renderAsync(<Root />);

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
