import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import type { Job, Point } from '../../../redux/api';
import { RemainingRouteLine } from '../../map/components/RemainingRouteLine';
import { VehicleMarker } from '../../map/components/VehicleMarker';
import { isViewedByDriver } from '../jobParties';
import { useDriverPosition } from '../useDriverPosition';

type Props = { job: Job; routePoints?: Point[] };

/** Draws the driver's live position and the part of `routePoints` that is still ahead of it. */
export function DriverMarker({ job, routePoints }: Props): ReactElement | null {
  const { position, isStale } = useDriverPosition(job);
  if (!position) return null;
  const kind = job.type === 'ride' ? 'driver' : 'partner';

  return (
    <>
      {routePoints ? <RemainingRouteLine points={routePoints} position={position} /> : null}
      <VehicleMarker
        kind={kind}
        position={position}
        isOwn={isViewedByDriver(job)}
        isStale={isStale}
        caption={isStale ? t('job.marker.staleCaption') : undefined}
        accessibilityLabel={t(`job.marker.${isStale ? 'stale' : kind}`)}
      />
    </>
  );
}
