import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Job } from '../../../redux/api';
import { MapCanvas } from '../../map/components/MapCanvas';
import { RouteLine } from '../../map/components/RouteLine';
import { StopMarker } from '../../map/components/StopMarker';
import { useRoutePoints } from '../../map/useRoutePoints';
import { getDrop, getPickup, isUnderWay } from '../jobStops';
import { DriverMarker } from './DriverMarker';

/** In a shorter map, the panel would cover the caption below the next stop. */
const MIN_CAPTIONED_MAP_HEIGHT = 200;

type Props = { job: Job; bottomInset: number };

/** Shows an active job: its whole route until it has a driver, then the leg to the next stop. */
export function JobMap({ job, bottomInset }: Props): ReactElement {
  const { driverPosition } = job;
  const pickup = getPickup(job);
  const drop = getDrop(job);
  const origin = driverPosition ?? pickup;
  const nextStop = driverPosition && !isUnderWay(job) ? pickup : drop;
  const routePoints = useRoutePoints(job.status === 'arrived' ? undefined : origin, nextStop);
  const hasCaption = useWindowDimensions().height - bottomInset >= MIN_CAPTIONED_MAP_HEIGHT;
  const captionedStop = hasCaption ? nextStop : undefined;

  return (
    <MapCanvas
      fitPoints={[origin, nextStop, ...(routePoints ?? [])]}
      followKey={job.status}
      bottomInset={bottomInset}
    >
      {routePoints && !driverPosition ? <RouteLine points={routePoints} /> : null}
      <StopMarker
        kind="pickup"
        position={pickup}
        caption={captionedStop === pickup ? (job.food?.restaurantName ?? pickup.text) : undefined}
      />
      <StopMarker
        kind="drop"
        position={drop}
        caption={captionedStop === drop ? drop.text : undefined}
      />
      <DriverMarker job={job} routePoints={routePoints} />
    </MapCanvas>
  );
}
