import { buildJob } from '../../../../test/buildJob';
import { getTripDayTitle, getTripSummary } from '../earningsLabels';

describe('getTripSummary', () => {
  it('rounds the average to the whole currency unit', () => {
    expect(getTripSummary({ total: 4_832_000, tripCount: 312 })).toBe('312 trips · $155 average');
  });

  it('omits the average without trips', () => {
    expect(getTripSummary({ total: 0, tripCount: 0 })).toBe('0 trips');
  });
});

describe('getTripDayTitle', () => {
  it("uses the total of the completion day in the host's time zone", () => {
    const trip = buildJob({ viewerRole: 'driver', completedAt: '2020-03-02T01:30:00Z' });
    const byDay = [
      { date: '2020-03-01', total: 12_200, tripCount: 1 },
      { date: '2020-03-02', total: 0, tripCount: 0 },
    ];
    const earnings = { from: '2020-03-01', to: '2020-03-02', total: 12_200, tripCount: 1, byDay };

    expect(getTripDayTitle(trip, earnings)).toBe('1 Mar 2020 · $122');
  });
});
