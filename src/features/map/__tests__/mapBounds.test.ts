import { calculateBounds } from '../mapBounds';

describe('calculateBounds', () => {
  it('encloses every point', () => {
    const points = [
      { lat: -35, lng: -56 },
      { lat: -34, lng: -57 },
      { lat: -34.5, lng: -55 },
    ];

    expect(calculateBounds(points)).toEqual({ south: -35, west: -57, north: -34, east: -55 });
  });

  it('centers a single point in a minimum area', () => {
    const { south, north } = calculateBounds([{ lat: 10, lng: 20 }]);

    expect(north).toBeCloseTo(10.0018, 5);
    expect(south).toBeCloseTo(9.9982, 5);
  });
});
