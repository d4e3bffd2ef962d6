import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import {
  fakeReactNativeMaps as mockMaps,
  mapCommands,
} from '../../../../test/fakes/fakeReactNativeMaps';
import { getTheme } from '../../../theme';
import type { MapViewProps } from '../../mapAdapter';
import { nativeMapAdapter as map } from '../nativeMapAdapter';

jest.mock('react-native-maps', () => mockMaps);

const bounds = { south: -35, west: -57, north: -34, east: -56 };

const point = { lat: 1, lng: 2 };
const line = <map.Line key="line" points={[point]} color="blue" width={5} />;
const marker = <map.Marker key="marker" kind="drop" position={point} accessibilityLabel="Drop" />;

const getMap = () => screen.getByTestId('native-map');

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <map.View
      initialBounds={bounds}
      bounds={bounds}
      topInset={100}
      bottomInset={300}
      isInteractive
      onUserPan={jest.fn()}
      {...props}
    />
  );
}

function renderReadyMap(props?: Partial<MapViewProps>) {
  render(createMap(props));
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  fireEvent(getMap(), 'mapReady');
}

describe('NativeMapView', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('neither pads nor fits a map that has no size yet', () => {
    render(createMap());

    fireEvent(getMap(), 'mapReady');
    jest.runOnlyPendingTimers();

    expect(getMap().props.mapPadding).toBeUndefined();
    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('pads the map by the insets before it fits', () => {
    renderReadyMap();

    expect(getMap().props.mapPadding).toMatchObject({ top: 100, bottom: 300 });
    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('subtracts the safe area insets from the padding on iOS only', () => {
    renderReadyMap();

    for (const listener of screen.UNSAFE_queryAllByType(SafeAreaListener)) {
      fireEvent(listener, 'change', { insets: { top: 59, bottom: 34 } });
    }

    expect(getMap().props.mapPadding).toMatchObject(
      Platform.OS === 'ios' ? { top: 41, bottom: 266 } : { top: 100, bottom: 300 },
    );
  });

  it('fits the bounds', () => {
    renderReadyMap();
    jest.runOnlyPendingTimers();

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
    jest.runOnlyPendingTimers();

    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits with less padding above a tall sheet', () => {
    renderReadyMap({ bottomInset: 640 });
    jest.runOnlyPendingTimers();

    expect(mapCommands.fitToCoordinates.mock.lastCall?.[1]).toMatchObject({
      edgePadding: { top: 14, bottom: 14 },
    });
  });

  it('does not fit when the insets leave no area', () => {
    renderReadyMap({ bottomInset: 700 });
    jest.runOnlyPendingTimers();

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
    renderReadyMap({ children: line });

    expect(screen.getByTestId('native-line')).toHaveProp('coordinates', [
      { latitude: 1, longitude: 2 },
    ]);
  });

  it('orders a new line after an existing marker', () => {
    renderReadyMap({ children: [marker] });

    screen.rerender(createMap({ children: [line, marker] }));

    expect(screen.getByTestId('native-line').props.zIndex).toBeGreaterThan(
      screen.getByTestId('native-marker').props.zIndex,
    );
  });

  it('replaces a map that reports ready a second time', () => {
    renderReadyMap();
    const firstMap = getMap();

    fireEvent(firstMap, 'mapReady');

    expect(getMap()).not.toBe(firstMap);
    expect(getMap().props.mapPadding).toBeUndefined();
  });

  it('shows a marker at its latest position on the replacement map', () => {
    renderReadyMap({ children: marker });
    screen.rerender(
      createMap({ children: cloneElement(marker, { position: { lat: 3, lng: 4 } }) }),
    );

    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'mapReady');

    expect(screen.getByTestId('native-marker')).toHaveProp('coordinate', {
      latitude: 3,
      longitude: 4,
    });
  });

  it('uses the dark style in dark mode', () => {
    jest.mocked(useColorScheme).mockReturnValueOnce('dark');

    render(createMap());

    expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
    expect(getMap().props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: getTheme('dark', 'brand').map.water }],
    });
  });
});
