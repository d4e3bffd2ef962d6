import { registerCleanup } from '../../../test/cleanups';
import { createSimulatedLocation, DEFAULT_POSITION } from '../../shared/simulatedLocation';
import { createSwitchableLocation } from '../switchableLocation';

const REAL_POSITION = { lat: 43.74, lng: 7.42 };

function createLocation() {
  const location = createSwitchableLocation(
    createSimulatedLocation(),
    createSimulatedLocation(REAL_POSITION),
  );
  registerCleanup(location.stopTracking);
  return location;
}

it('starts at the simulated position', async () => {
  expect(await createLocation().getPosition()).toEqual(DEFAULT_POSITION);
});

it('moves running tracking to the real position', async () => {
  const location = createLocation();
  const listener = jest.fn();
  location.setTrackingListener(listener);
  await location.startTracking({ title: '', body: '' });

  await location.setIsReal(true);

  expect(listener.mock.calls).toEqual([[DEFAULT_POSITION], [REAL_POSITION]]);
});

it('returns to the simulated position when switched back', async () => {
  const location = createLocation();
  await location.setIsReal(true);
  await location.getPosition();

  await location.setIsReal(false);

  expect(await location.getPosition()).toEqual(DEFAULT_POSITION);
});
