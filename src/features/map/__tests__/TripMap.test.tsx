import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { TripMap } from '../components/TripMap';

const pickup = { lat: -34.9, lng: -56.2 };
const drop = { lat: -34.92, lng: -56.15 };
const routeBounds = { south: -34.92, west: -56.2, north: -34.9, east: -56.15 };

const getMap = () => screen.getByTestId('map');

describe('TripMap', () => {
  beforeEach(() => renderWithProviders(<TripMap pickup={pickup} drop={drop} bottomInset={400} />));

  it('fits both stops above the sheet', () => {
    expect(getMap().props).toMatchObject({ bounds: routeBounds, bottomInset: 400 });
    expect(screen.queryByRole('button', { name: 'Recentre the map' })).toBeNull();
  });

  it('stops following once the user pans', () => {
    fireEvent(getMap(), 'userPan');

    expect(getMap().props.bounds).toBeUndefined();
  });

  it('follows again after Recentre', async () => {
    fireEvent(getMap(), 'userPan');

    await userEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));

    expect(getMap().props.bounds).toEqual(routeBounds);
  });

  it('follows again when the destination changes', async () => {
    fireEvent(getMap(), 'userPan');

    await screen.rerenderAsync(
      <TripMap pickup={pickup} drop={{ ...drop, lng: -56.1 }} bottomInset={400} />,
    );

    expect(getMap().props.bounds).toEqual({ ...routeBounds, east: -56.1 });
  });
});
