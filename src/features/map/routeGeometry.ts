import type { MapPoint } from '../../services/mapAdapter';

const ARC_SEGMENT_COUNT = 32;

/** The arc's height as a fraction of the distance between its ends. */
const ARC_HEIGHT_RATIO = 0.1;

/** Returns the length of a degree of longitude relative to a degree of latitude. */
function getLongitudeScale({ lat }: MapPoint): number {
  return Math.cos((lat * Math.PI) / 180);
}

function createArc(start: MapPoint, end: MapPoint): MapPoint[] {
  const scale = getLongitudeScale(start);
  const latDelta = end.lat - start.lat;
  const lngDelta = end.lng - start.lng;
  const northwardSign = lngDelta >= 0 ? 1 : -1;

  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / ARC_SEGMENT_COUNT;
    const offset = 4 * progress * (1 - progress) * ARC_HEIGHT_RATIO * northwardSign;
    return {
      lat: start.lat + latDelta * progress + lngDelta * scale * offset,
      lng: start.lng + lngDelta * progress - (latDelta / scale) * offset,
    };
  });
}

/** Returns the line to draw: a straight-line route as a shallow arc, a road route unchanged. */
export function getDisplayPoints(routePoints: MapPoint[]): MapPoint[] {
  const [start, end] = routePoints;
  return start && end && routePoints.length === 2 ? createArc(start, end) : routePoints;
}

function getPlanarDistance(from: MapPoint, to: MapPoint): number {
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * getLongitudeScale(from));
}

/** Returns `position` followed by the route points beyond the segment that it is closest to. */
export function getRemainingRoute(routePoints: MapPoint[], position: MapPoint): MapPoint[] {
  const detours = routePoints.slice(1).map((end, index) => {
    const start = routePoints[index] ?? end;
    return (
      getPlanarDistance(start, position) +
      getPlanarDistance(position, end) -
      getPlanarDistance(start, end)
    );
  });
  return [position, ...routePoints.slice(detours.indexOf(Math.min(...detours)) + 1)];
}
