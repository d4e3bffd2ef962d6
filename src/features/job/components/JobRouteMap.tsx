import type { ReactElement } from 'react';

import { Surface } from '../../../components';
import type { Job } from '../../../redux/api';
import { TripMap } from '../../map/components/TripMap';
import { useRoutePoints } from '../../map/useRoutePoints';
import { getDrop, getPickup } from '../jobStops';

const VISIBLE_HEIGHT = 176;

type Props = { job: Job; bottomInset?: number };

/** A card with a still map of the route from the pickup to the drop-off. */
export function JobRouteMap({ job, bottomInset = 0 }: Props): ReactElement {
  const pickup = getPickup(job);
  const drop = getDrop(job);
  const routePoints = useRoutePoints(pickup, drop);
  return (
    <Surface padding="none" style={{ height: VISIBLE_HEIGHT + bottomInset }}>
      <TripMap
        pickup={pickup}
        drop={drop}
        routePoints={routePoints}
        topInset={0}
        bottomInset={bottomInset}
        isInteractive={false}
      />
    </Surface>
  );
}
