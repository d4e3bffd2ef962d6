import { render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  fakeReactNativeMaps as mockMaps,
  mapCommands,
} from '../../../../test/fakes/fakeReactNativeMaps';
import type { MapPoint } from '../../mapAdapter';
import { NativeMarker } from '../NativeMarker';

jest.mock('react-native-maps', () => mockMaps);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const carProps = { kind: 'car', position: { lat: 1, lng: 2 }, accessibilityLabel: 'Car' } as const;

function moveMarker(position: MapPoint, elapsedMs: number) {
  screen.rerender(<NativeMarker {...carProps} position={position} />);
  jest.advanceTimersByTime(elapsedMs);
}

describe('NativeMarker', () => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(false);
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('rotates an image marker on Android and a child image on iOS', () => {
    render(<NativeMarker {...carProps} heading={90} />);

    const rotatedStyle = expect.arrayContaining([{ transform: [{ rotate: '90deg' }] }]);
    expect(screen.getByTestId('native-marker').props).toMatchObject(
      Platform.OS === 'android'
        ? { image: expect.anything(), rotation: 90, tracksViewChanges: false }
        : { children: { props: { style: rotatedStyle } } },
    );
  });

  it('animates to a new position instead of jumping to it', () => {
    render(<NativeMarker {...carProps} />);

    moveMarker({ lat: 3, lng: 4 }, 5000);

    expect(mapCommands.animateMarkerToCoordinate.mock.calls).toEqual([
      [{ latitude: 3, longitude: 4 }, 1000],
    ]);
    expect(screen.getByTestId('native-marker')).toHaveProp('coordinate', {
      latitude: 1,
      longitude: 2,
    });
  });

  it('sends no command directly after mounting', () => {
    render(<NativeMarker {...carProps} />);

    moveMarker({ lat: 3, lng: 4 }, 100);

    expect(mapCommands.animateMarkerToCoordinate).not.toHaveBeenCalled();
  });

  it('moves to the latest position once the running animation has ended', () => {
    render(<NativeMarker {...carProps} />);
    jest.advanceTimersByTime(5000);

    moveMarker({ lat: 3, lng: 4 }, 500);
    moveMarker({ lat: 5, lng: 6 }, 500);
    moveMarker({ lat: 7, lng: 8 }, 500);

    expect(mapCommands.animateMarkerToCoordinate.mock.calls).toEqual([
      [{ latitude: 3, longitude: 4 }, 1000],
      [{ latitude: 7, longitude: 8 }, 1000],
    ]);
  });

  it('moves to a position from the background when a refetch repeats it', () => {
    render(<NativeMarker {...carProps} />);
    AppState.currentState = 'background';
    moveMarker({ lat: 3, lng: 4 }, 5000);
    moveMarker({ lat: 5, lng: 6 }, 5000);

    AppState.currentState = 'active';
    moveMarker({ lat: 5, lng: 6 }, 5000);

    expect(mapCommands.animateMarkerToCoordinate.mock.calls).toEqual([
      [{ latitude: 5, longitude: 6 }, 1000],
    ]);
  });

  it('does not animate when a refetch repeats the position', () => {
    render(<NativeMarker {...carProps} />);

    moveMarker({ ...carProps.position }, 5000);

    expect(mapCommands.animateMarkerToCoordinate).not.toHaveBeenCalled();
  });

  it('jumps to a new position when motion is reduced', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    render(<NativeMarker {...carProps} />);

    moveMarker({ lat: 3, lng: 4 }, 5000);

    expect(mapCommands.animateMarkerToCoordinate).not.toHaveBeenCalled();
    expect(screen.getByTestId('native-marker')).toHaveProp('coordinate', {
      latitude: 3,
      longitude: 4,
    });
  });

  it("opens a stop's caption without a tap on iOS only", () => {
    render(<NativeMarker {...carProps} kind="drop" caption="Teatro Solís" />);

    expect(screen.getByTestId('native-marker')).toHaveProp('title', 'Teatro Solís');
    expect(mapCommands.showCallout).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
