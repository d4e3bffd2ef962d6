import type { ReactElement } from 'react';

import type { Point } from '../../../redux/api';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { RouteLine } from './RouteLine';
import { StopMarker } from './StopMarker';

type Props = Pick<MapCanvasProps, 'topInset' | 'bottomInset' | 'isInteractive' | 'children'> & {
  pickup?: Point;
  drop?: Point;
  routePoints?: Point[];
  dropCaption?: string;
  extraFitPoints?: Point[];
};

export function TripMap({
  pickup,
  drop,
  routePoints,
  dropCaption,
  extraFitPoints = [],
  children,
  ...canvasProps
}: Props): ReactElement {
  const stops = [pickup, drop].filter((stop) => stop !== undefined);
  return (
    <MapCanvas
      {...canvasProps}
      fitPoints={[...stops, ...(routePoints ?? []), ...extraFitPoints]}
      followKey={JSON.stringify(stops)}
    >
      {routePoints ? <RouteLine points={routePoints} /> : null}
      {pickup ? <StopMarker kind="pickup" position={pickup} /> : null}
      {drop ? <StopMarker kind="drop" position={drop} caption={dropCaption} /> : null}
      {children}
    </MapCanvas>
  );
}
