import type { MapBounds, MapPoint } from '../../services/mapAdapter';

/** About 400 m, so that a single point still shows the surrounding streets. */
const MIN_SPAN_DEGREES = 0.0036;

function getRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function calculateBounds(points: MapPoint[]): MapBounds {
  const [south, north] = getRange(points.map(({ lat }) => lat));
  const [west, east] = getRange(points.map(({ lng }) => lng));
  return { south, west, north, east };
}
