import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The native commands of every map and marker. */
export const mapCommands = {
  fitToCoordinates: jest.fn(),
  coordinateForPoint: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
  showCallout: jest.fn(),
};

function createNativeComponent(testID: string) {
  return function NativeComponent({ ref, ...props }: ViewProps & { ref?: Ref<unknown> }) {
    useImperativeHandle(ref, () => mapCommands);
    return <View testID={testID} {...props} />;
  };
}

/** A module for `jest.mock('react-native-maps')`. */
export const fakeReactNativeMaps = {
  __esModule: true,
  default: createNativeComponent('native-map'),
  Marker: createNativeComponent('native-marker'),
  Polyline: createNativeComponent('native-line'),
};
