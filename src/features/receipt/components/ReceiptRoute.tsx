import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Surface } from '../../../components';
import type { Job } from '../../../redux/api';
import { JobStopList } from '../../job/components/JobStopList';
import { getDrop, getPickup, isAnonymized } from '../../job/jobStops';
import { TripMap } from '../../map/components/TripMap';
import { useRoutePoints } from '../../map/useRoutePoints';

function RouteThumbnail({ job }: { job: Job }): ReactElement {
  const pickup = getPickup(job);
  const drop = getDrop(job);
  const routePoints = useRoutePoints(pickup, drop);
  return (
    <Surface padding="none" style={styles.thumbnail}>
      <TripMap
        pickup={pickup}
        drop={drop}
        routePoints={routePoints}
        topInset={0}
        isInteractive={false}
      />
    </Surface>
  );
}

export function ReceiptRoute({ job }: { job: Job }): ReactElement {
  return (
    <>
      {isAnonymized(job) ? null : <RouteThumbnail job={job} />}
      <JobStopList job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 176, pointerEvents: 'none' },
});
