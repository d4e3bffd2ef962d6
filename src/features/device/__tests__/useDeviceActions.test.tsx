import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { pressButton } from '../../../../test/userActions';
import { Button } from '../../../components';
import { useDeviceActions } from '../useDeviceActions';

function ActionButtons() {
  const { dialPhoneNumber, contactSupport, shareCsv } = useDeviceActions();
  return (
    <>
      <Button label="Call" onPress={() => dialPhoneNumber('+12025550102')} />
      <Button label="Support" onPress={contactSupport} />
      <Button label="Export" onPress={() => shareCsv('trips.csv', 'Martín')} />
    </>
  );
}

it('shows the number on a device that cannot call', async () => {
  const { fakes } = await renderWithProviders(<ActionButtons />);
  fakes.links.dialPhoneNumber.mockRejectedValue(new Error('No activity found'));

  await pressButton('Call');

  expect(await screen.findByText(/The number is \+12025550102/)).toBeOnTheScreen();
});

it('writes to a support contact that is an e-mail address', async () => {
  const { fakes } = await renderWithProviders(<ActionButtons />);

  await pressButton('Support');

  expect(fakes.links.composeEmail).toHaveBeenCalledWith('support@example.com');
});

it('shares a CSV file with a byte order mark', async () => {
  const { fakes } = await renderWithProviders(<ActionButtons />);

  await pressButton('Export');

  expect(fakes.sharing.shareCsv).toHaveBeenCalledWith('trips.csv', '\uFEFFMartín');
});
