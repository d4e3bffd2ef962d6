import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  fakeReactNativeMaps as mockMaps,
  mapCommands,
} from '../../../../test/fakes/fakeReactNativeMaps';
import { NativeMarker } from '../NativeMarker';

jest.mock('react-native-maps', () => mockMaps);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const carProps = { kind: 'car', position: { lat: 1, lng: 2 }, accessibilityLabel: 'Car' } as const;

describe('NativeMarker', () => {
  beforeEach(() => {
    jest.mocked(useReducedMotion).mockReturnValue(false);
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

    screen.rerender(<NativeMarker {...carProps} position={{ lat: 3, lng: 4 }} />);

    expect(mapCommands.animateMarkerToCoordinate.mock.calls).toEqual([
      [{ latitude: 3, longitude: 4 }, 1000],
    ]);
    expect(screen.getByTestId('native-marker')).toHaveProp('coordinate', {
      latitude: 1,
      longitude: 2,
    });
  });

  it('does not animate when a refetch repeats the position', () => {
    render(<NativeMarker {...carProps} />);

    screen.rerender(<NativeMarker {...carProps} position={{ ...carProps.position }} />);

    expect(mapCommands.animateMarkerToCoordinate).not.toHaveBeenCalled();
  });

  it('jumps to a new position when motion is reduced', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    render(<NativeMarker {...carProps} />);

    screen.rerender(<NativeMarker {...carProps} position={{ lat: 3, lng: 4 }} />);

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
