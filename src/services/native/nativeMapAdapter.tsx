import type { ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapAdapter, MapLineProps } from '../mapAdapter';
import { toLatLng } from './mapCoordinates';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';
import { useMountOrder } from './useMountOrder';

function NativeLine({ points, color, width }: MapLineProps): ReactElement {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={useMountOrder()}
    />
  );
}

export const nativeMapAdapter: MapAdapter = {
  View: NativeMapView,
  Marker: NativeMarker,
  Line: NativeLine,
};
