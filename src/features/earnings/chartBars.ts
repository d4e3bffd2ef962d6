import { formatCalendarDate, formatDateRange } from '../../i18n';
import type { DayEarnings } from '../../redux/api';

const DAYS_PER_WEEK = 7;
const MAX_BAR_COUNT = 31;

type ChartBar = { key: string; label: string; accessibilityLabel: string; value: number };

function calculateDaysPerBar(dayCount: number): number {
  if (dayCount <= MAX_BAR_COUNT) return 1;
  return Math.ceil(dayCount / DAYS_PER_WEEK / MAX_BAR_COUNT) * DAYS_PER_WEEK;
}

/** Returns one bar per day, or per whole number of weeks when `days` exceeds `MAX_BAR_COUNT`. */
export function createChartBars(days: DayEarnings[]): ChartBar[] {
  const daysPerBar = calculateDaysPerBar(days.length);
  const labelPattern = days.length <= DAYS_PER_WEEK ? 'weekday' : 'dayMonth';

  return days
    .filter((_day, dayIndex) => dayIndex % daysPerBar === 0)
    .map(({ date }, barIndex) => {
      const barDays = days.slice(barIndex * daysPerBar, (barIndex + 1) * daysPerBar);
      return {
        key: date,
        label: formatCalendarDate(date, labelPattern),
        accessibilityLabel: formatDateRange(date, barDays.at(-1)?.date ?? date),
        value: barDays.reduce((sum, day) => sum + day.total, 0),
      };
    });
}
