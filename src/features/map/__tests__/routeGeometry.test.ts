import { getRemainingRoute } from '../routeGeometry';

const start = { lat: 0, lng: 1 };
const corner = { lat: 0, lng: 2 };
const end = { lat: 1, lng: 2 };

describe('getRemainingRoute', () => {
  it('keeps a corner that is still ahead', () => {
    const position = { lat: 0, lng: 1.9 };

    expect(getRemainingRoute([start, corner, end], position)).toEqual([position, corner, end]);
  });

  it('drops a corner that has been passed', () => {
    const position = { lat: 0.1, lng: 2 };

    expect(getRemainingRoute([start, corner, end], position)).toEqual([position, end]);
  });

  it('heads straight for the destination from far off the route', () => {
    const position = { lat: -1, lng: 1.5 };

    expect(getRemainingRoute([start, corner, end], position)).toEqual([position, end]);
  });
});
