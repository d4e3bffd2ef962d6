import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { useRinging } from '../useRinging';
import { useScreenAwake } from '../useScreenAwake';

function Alerts({ hasOffer = false, hasOrder = false }) {
  useRinging(hasOffer);
  useRinging(hasOrder);
  useScreenAwake(hasOrder);
  return null;
}

it('rings until the last caller is answered', async () => {
  const { fakes } = await renderWithProviders(<Alerts hasOffer hasOrder />);

  await screen.rerenderAsync(<Alerts hasOrder />);
  expect(fakes.ringer.stop).not.toHaveBeenCalled();
  await screen.rerenderAsync(<Alerts />);

  expect(fakes.ringer.start).toHaveBeenCalledTimes(1);
  expect(fakes.ringer.stop).toHaveBeenCalledTimes(1);
});

it('releases the wake lock that it acquired', async () => {
  const { fakes } = await renderWithProviders(<Alerts hasOrder />);

  await screen.rerenderAsync(<Alerts />);

  expect(fakes.keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(fakes.keepAwake.deactivate.mock.calls).toEqual(fakes.keepAwake.activate.mock.calls);
});
