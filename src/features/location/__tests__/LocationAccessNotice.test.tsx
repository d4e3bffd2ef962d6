import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { LocationAccessNotice } from '../components/LocationAccessNotice';

it.each([
  ['denied', 'Location access is off', 'openSettings'],
  ['blocked', 'Location access is blocked', 'openSettings'],
  ['approximate', 'Precise location is off', 'openSettings'],
  ['servicesOff', "Your phone's location is off", 'openLocationSettings'],
] as const)('explains %s and links to the settings', async (locationAccess, title, linkName) => {
  const { fakes } = await renderWithProviders(<LocationAccessNotice purpose="driver" />, {
    locationAccess,
  });

  await userEvent.press(screen.getByText('Open settings'));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(fakes.links[linkName]).toHaveBeenCalled();
});

it('renders nothing when access is granted', async () => {
  await renderWithProviders(<LocationAccessNotice purpose="driver" />);

  expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
});
