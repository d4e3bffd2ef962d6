import type { MapPoint } from '../../services/mapAdapter';

/** Returns a distance in degrees of latitude, which is accurate at the scale of a city. */
function getPlanarDistance(from: MapPoint, to: MapPoint): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}

/**
 * Returns `position` followed by the route points beyond its closest segment. The further
 * `position` is off the route, the later the line rejoins it, which avoids a sharp corner.
 */
export function getRemainingRoute(routePoints: MapPoint[], position: MapPoint): MapPoint[] {
  const detours = routePoints.slice(1).map((end, index) => {
    const start = routePoints[index] ?? end;
    return (
      getPlanarDistance(start, position) +
      getPlanarDistance(position, end) -
      getPlanarDistance(start, end)
    );
  });
  const minDetour = Math.min(...detours);
  const pointsAhead = routePoints.slice(detours.indexOf(minDetour) + 1);
  // An index of -1 keeps only the destination.
  const rejoinIndex = pointsAhead.findIndex(
    (point) => getPlanarDistance(position, point) > 2 * minDetour,
  );
  return [position, ...pointsAhead.slice(rejoinIndex)];
}
