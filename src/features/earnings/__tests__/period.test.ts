import { getDateRange, getDateRangeError } from '../period';

describe('getDateRange', () => {
  // 22:30 on 10 January in the host's time zone, America/Montevideo.
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T01:30:00Z') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['today', '2027-01-10'],
    ['week', '2027-01-04'],
    ['month', '2026-12-12'],
  ] as const)("starts %s on %s and ends it on the host's current day", (preset, expectedFrom) => {
    expect(getDateRange(preset)).toEqual({ from: expectedFrom, to: '2027-01-10' });
  });
});

describe('getDateRangeError', () => {
  it('accepts a single day', () => {
    expect(getDateRangeError({ from: '2027-01-10', to: '2027-01-10' })).toBeUndefined();
  });

  it('accepts 366 days', () => {
    expect(getDateRangeError({ from: '2026-01-10', to: '2027-01-10' })).toBeUndefined();
  });

  it('rejects 367 days', () => {
    expect(getDateRangeError({ from: '2026-01-09', to: '2027-01-10' })).toMatch(/one year or less/);
  });

  it('rejects a last day before the first', () => {
    expect(getDateRangeError({ from: '2027-01-10', to: '2027-01-09' })).toMatch(/before the first/);
  });
});
