import { addCalendarDays } from '../../../i18n';
import { createChartBars } from '../chartBars';

function buildDays(dayCount: number) {
  return Array.from({ length: dayCount }, (_value, index) => ({
    date: addCalendarDays('2027-01-04', index),
    total: 100,
    tripCount: 1,
  }));
}

describe('createChartBars', () => {
  it('labels a week by weekday', () => {
    const labels = createChartBars(buildDays(7)).map((bar) => bar.label);

    expect(labels).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
  });

  it('keeps one bar per day for 31 days', () => {
    expect(createChartBars(buildDays(31))).toHaveLength(31);
  });

  it('sums 32 days by week', () => {
    const values = createChartBars(buildDays(32)).map((bar) => bar.value);

    expect(values).toEqual([700, 700, 700, 700, 400]);
  });

  it('fits a year in at most 31 bars without changing the total', () => {
    const bars = createChartBars(buildDays(366));

    expect(bars.length).toBeLessThanOrEqual(31);
    expect(bars.reduce((sum, bar) => sum + bar.value, 0)).toBe(36_600);
  });
});
