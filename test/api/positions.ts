import type { Point } from '../../src/redux/api';

const METERS_PER_DEGREE = 111_195;

export { DEFAULT_POSITION as CITY_CENTER } from '../../dev/shared/simulatedLocation';

export function offsetNorth({ lat, lng }: Point, meters: number): Point {
  return { lat: lat + meters / METERS_PER_DEGREE, lng };
}
