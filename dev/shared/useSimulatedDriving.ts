import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { api, useGetJobQuery, type Job, type Point } from '../../src/redux/api';
import { selectDriverProfile } from '../../src/redux/api/selectors';
import { useAppDispatch, useAppSelector } from '../../src/redux/hooks';
import type { DevicePosition } from '../../src/services/locationAdapter';
import type { SimulatedLocation } from './simulatedLocation';

const STEP_INTERVAL_MS = 1000;
const STEPS_PER_LEG = 20;

function getNextStop(job: Job | undefined): Partial<Point> {
  switch (job?.status) {
    case 'accepted':
    case 'arrived':
      return { lat: job.pickupLat, lng: job.pickupLng };
    case 'in_progress':
    case 'picked_up':
      return { lat: job.dropLat, lng: job.dropLng };
    default:
      return {};
  }
}

/** Returns `STEPS_PER_LEG` positions along `points`. The last one is the end of the route. */
function sampleRoute(points: Point[]): DevicePosition[] {
  const segmentCount = points.length - 1;
  return Array.from({ length: STEPS_PER_LEG }, (_value, stepIndex) => stepIndex + 1).flatMap(
    (step) => {
      const offset = (step / STEPS_PER_LEG) * segmentCount;
      const segmentIndex = Math.ceil(offset) - 1;
      const [from, to] = points.slice(segmentIndex);
      if (!from || !to) {
        return [];
      }
      const ratio = offset - segmentIndex;
      const north = to.lat - from.lat;
      const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
      return {
        lat: from.lat + north * ratio,
        lng: from.lng + (to.lng - from.lng) * ratio,
        heading: ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360,
      };
    },
  );
}

/** Moves the simulated position along the route to the next stop of the driver's active job. */
export function useSimulatedDriving(location: SimulatedLocation): void {
  const dispatch = useAppDispatch();
  const jobId = useAppSelector((state) => selectDriverProfile(state)?.activeJobId);
  const { lat: toLat, lng: toLng } = getNextStop(useGetJobQuery(jobId ?? skipToken).currentData);

  useEffect(() => {
    if (toLat === undefined || toLng === undefined) {
      return undefined;
    }
    let remainingPositions: DevicePosition[] = [];
    void location.getPosition().then(async ({ lat: fromLat, lng: fromLng }) => {
      const { data } = await dispatch(
        api.endpoints.getRoute.initiate({ fromLat, fromLng, toLat, toLng }, { subscribe: false }),
      );
      remainingPositions = sampleRoute(data?.points ?? []);
    });
    const timer = setInterval(() => {
      const position = remainingPositions.shift();
      if (position) {
        location.setPosition(position);
      }
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, location, toLat, toLng]);
}
