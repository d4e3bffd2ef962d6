import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { registerCleanup } from '../../../../test/cleanups';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import { CrashBoundary } from '../components/CrashBoundary';

const RENDER_ERROR = new Error('render failed');

async function renderCrashingScreen() {
  // React logs every error that a boundary catches.
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => errorSpy.mockRestore());
  const Content = jest.fn().mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const { fakes } = await renderWithProviders(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  return { fakes, Content };
}

it('reports the error', async () => {
  const { fakes } = await renderCrashingScreen();

  expect(fakes.crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders the app again after Back to home', async () => {
  const { Content } = await renderCrashingScreen();
  Content.mockImplementation(() => <Text>Home</Text>);

  await pressButton('Back to home');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
