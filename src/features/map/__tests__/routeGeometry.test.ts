import { getDisplayPoints, getRemainingRoute } from '../routeGeometry';

const start = { lat: 0, lng: 1 };
const corner = { lat: 0, lng: 2 };
const end = { lat: 1, lng: 2 };

describe('getDisplayPoints', () => {
  it('keeps both ends of a straight-line route', () => {
    const arc = getDisplayPoints([start, end]);

    expect([arc[0], arc.at(-1)]).toEqual([start, end]);
  });

  it.each([
    ['eastward', [start, corner]],
    ['westward', [corner, start]],
  ])('bends a straight %s route north by a tenth of its length', (_, route) => {
    const latitudes = getDisplayPoints(route).map(({ lat }) => lat);

    expect(Math.max(...latitudes)).toBeCloseTo(0.1);
  });

  it('leaves a road route unchanged', () => {
    expect(getDisplayPoints([start, corner, end])).toEqual([start, corner, end]);
  });
});

describe('getRemainingRoute', () => {
  it('keeps a corner that is still ahead', () => {
    const position = { lat: 0, lng: 1.9 };

    expect(getRemainingRoute([start, corner, end], position)).toEqual([position, corner, end]);
  });

  it('drops a corner that has been passed', () => {
    const position = { lat: 0.1, lng: 2 };

    expect(getRemainingRoute([start, corner, end], position)).toEqual([position, end]);
  });
});
