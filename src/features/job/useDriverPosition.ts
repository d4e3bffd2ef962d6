import { useEffect, useState } from 'react';

import { api, useReceivedAt, type DriverPosition, type Job } from '../../redux/api';
import { useAppSelector } from '../../redux/hooks';
import { selectLivePosition } from '../../redux/slices/livePositionsSlice';
import { STALE_POSITION_MS } from '../map/positionAge';

type TrackedPosition = { position: DriverPosition | undefined; isStale: boolean };

/**
 * Returns the newer of the job's position and the latest `driver:position` event. Every event
 * re-renders the caller, so call it in a leaf component.
 */
export function useDriverPosition(job: Job): TrackedPosition {
  const jobReceivedAtMs = useReceivedAt(api.endpoints.getJob.useQueryState(job.id));
  const event = useAppSelector((state) => selectLivePosition(state, job.id));
  const newerEvent =
    job.driverPosition && event && event.receivedAtMs > jobReceivedAtMs ? event : undefined;
  const position = newerEvent ?? job.driverPosition;
  const receivedAtMs = newerEvent?.receivedAtMs ?? jobReceivedAtMs;
  const [expiredPosition, setExpiredPosition] = useState<DriverPosition>();

  useEffect(() => {
    if (!position) return undefined;
    const ageMs = position.ageMs + performance.now() - receivedAtMs;
    const timer = setTimeout(() => setExpiredPosition(position), STALE_POSITION_MS - ageMs);
    return () => clearTimeout(timer);
  }, [position, receivedAtMs]);

  const isStale =
    position !== undefined && (position.ageMs > STALE_POSITION_MS || position === expiredPosition);
  return { position, isStale };
}
