import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import {
  fakeReactNativeMaps as mockMaps,
  mapCommands,
} from '../../../../test/fakes/fakeReactNativeMaps';
import { getTheme } from '../../../theme';
import type { MapViewProps } from '../../mapAdapter';
import { nativeMapAdapter as map } from '../nativeMapAdapter';

jest.mock('react-native-maps', () => mockMaps);

const bounds = { south: -35, west: -57, north: -34, east: -56 };

const getMap = () => screen.getByTestId('native-map');

function renderMap(props: Partial<MapViewProps> = {}) {
  render(
    <map.View
      initialBounds={bounds}
      bounds={bounds}
      topInset={100}
      bottomInset={300}
      isInteractive
      onUserPan={jest.fn()}
      {...props}
    />,
  );
}

function renderReadyMap(props?: Partial<MapViewProps>) {
  renderMap(props);
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  fireEvent(getMap(), 'mapReady');
}

describe('NativeMapView', () => {
  it('neither pads nor fits a map that has no size yet', () => {
    renderMap();

    fireEvent(getMap(), 'mapReady');

    expect(getMap().props.mapPadding).toBeUndefined();
    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits the bounds between the insets', () => {
    renderReadyMap();

    expect(getMap().props.mapPadding).toMatchObject({ top: 100, bottom: 300 });
    expect(mapCommands.fitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: -35, longitude: -57 },
        { latitude: -34, longitude: -56 },
      ],
      expect.objectContaining({ animated: true }),
    );
  });

  it('leaves the camera alone without bounds', () => {
    renderReadyMap({ bounds: undefined });

    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits with less padding above a tall sheet', () => {
    renderReadyMap({ bottomInset: 640 });

    expect(mapCommands.fitToCoordinates.mock.lastCall?.[1]).toMatchObject({
      edgePadding: { top: 14, bottom: 14 },
    });
  });

  it('does not fit when the insets leave no area', () => {
    renderReadyMap({ bottomInset: 700 });

    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('reports a drag, but not a camera animation, as a pan', () => {
    const onUserPan = jest.fn();
    renderReadyMap({ onUserPan });

    fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: false });
    fireEvent(getMap(), 'panDrag');

    expect(onUserPan).toHaveBeenCalledTimes(1);
  });

  it('reports the point midway between the insets as the center', async () => {
    const onCenterChange = jest.fn();
    mapCommands.coordinateForPoint.mockResolvedValue({ latitude: -34.5, longitude: -56.5 });
    renderReadyMap({ onCenterChange });

    fireEvent(getMap(), 'regionChangeComplete');

    await waitFor(() => expect(onCenterChange).toHaveBeenCalledWith({ lat: -34.5, lng: -56.5 }));
    expect(mapCommands.coordinateForPoint).toHaveBeenCalledWith({ x: 200, y: 300 });
  });

  it('draws a line through its points', () => {
    renderReadyMap({ children: <map.Line points={[{ lat: 1, lng: 2 }]} color="blue" width={5} /> });

    expect(screen.getByTestId('native-line')).toHaveProp('coordinates', [
      { latitude: 1, longitude: 2 },
    ]);
  });

  it('uses the dark style in dark mode', () => {
    jest.mocked(useColorScheme).mockReturnValueOnce('dark');

    renderMap();

    expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
    expect(getMap().props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: getTheme('dark', 'brand').map.water }],
    });
  });
});
