import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildVehicle } from '../../../../test/buildDriver';
import { profileRenders } from '../../../../test/profileRenders';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { VehiclesScreen } from '../VehiclesScreen';

const VEHICLE_COUNT = 1000;
const ROW_HEIGHT = 140;
const VIEWPORT_HEIGHT = 700;

async function renderLargeFleet() {
  const items = Array.from({ length: VEHICLE_COUNT }, (_value, index) =>
    buildVehicle({ id: `vehicle-${index}`, plate: `SBT ${index}` }),
  );
  const counts = { all: VEHICLE_COUNT, unassigned: VEHICLE_COUNT, expiring: 0 };
  const result = await renderWithProviders(<VehiclesScreen />, {
    profile: { fleetId: 'fleet-1' },
    responses: { 'GET /fleets/fleet-1/vehicles': { items, counts, nextCursor: null } },
  });
  await screen.findByText('SBT 0');
  return result;
}

/** Sends the layout events of a phone, after which the list fills its render window. */
async function layOutList() {
  const list = screen.UNSAFE_getByType(FlatList).find((node) => typeof node.type === 'string');
  screen.getAllByRole('button', { name: /SBT/ }).forEach((row, index) => {
    fireEvent(row, 'layout', {
      nativeEvent: { layout: { y: index * ROW_HEIGHT, height: ROW_HEIGHT } },
    });
  });
  fireEvent(list, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(list, 'contentSizeChange', 390, VEHICLE_COUNT * ROW_HEIGHT);
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

describe('VehiclesScreen', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());

  it('mounts only the rows in and near the viewport of a 1,000-vehicle fleet', async () => {
    const renderedIds = profileRenders();
    await renderLargeFleet();

    await layOutList();

    const rowCount = [...renderedIds].filter((id) => id.startsWith('text SBT')).length;
    expect(rowCount).toBeGreaterThan(10);
    expect(rowCount).toBeLessThanOrEqual(25);
  });

  it('requests each resource once', async () => {
    const { requests } = await renderLargeFleet();

    const routes = requests.map(({ route }) => route);
    expect(routes).toEqual([...new Set(routes)]);
  });
});
