import { getDayPeriod } from '../dayPeriod';

describe('getDayPeriod', () => {
  it.each([
    [4, 'evening'],
    [5, 'morning'],
    [12, 'afternoon'],
    [19, 'evening'],
  ])('maps hour %d to %s', (hour, expectedPeriod) => {
    expect(getDayPeriod(hour)).toBe(expectedPeriod);
  });
});
