import { skipToken } from '@reduxjs/toolkit/query';

import { useGetRouteQuery, type Point } from '../../redux/api';

/** Returns the route line between two points, or a straight line when routing fails. */
export function useRoutePoints(from?: Point, to?: Point): Point[] | undefined {
  const { data, isError } = useGetRouteQuery(
    from && to ? { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng } : skipToken,
  );
  if (!from || !to) return undefined;
  return isError ? [from, to] : data?.points;
}
