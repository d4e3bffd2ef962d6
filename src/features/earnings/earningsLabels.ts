import {
  formatDayHeading,
  formatMinorUnits,
  getMinorUnitsPerUnit,
  t,
  toCalendarDate,
} from '../../i18n';
import type { Earnings, Job } from '../../redux/api';
import { getJobTimestamp } from '../job/jobLabels';

type Totals = Pick<Earnings, 'total' | 'tripCount'>;

/** Returns "$1,846 · 12 trips". */
export function getTotalsLabel({ total, tripCount }: Totals): string {
  return `${formatMinorUnits(total)} · ${t('job.tripCount', { count: tripCount })}`;
}

/** Returns "312 trips · $155 average", with the average rounded to the whole currency unit. */
export function getTripSummary({ total, tripCount }: Totals): string {
  const trips = t('job.tripCount', { count: tripCount });
  if (tripCount < 2) return trips;
  const unit = getMinorUnitsPerUnit();
  const average = formatMinorUnits(Math.round(total / tripCount / unit) * unit);
  return t('earnings.tripsAndAverage', { trips, average });
}

/** Returns the day on which `trip` was completed, with that day's total once it is loaded. */
export function getTripDayTitle(trip: Job, earnings: Earnings | undefined): string {
  const date = toCalendarDate(getJobTimestamp(trip));
  const day = earnings?.byDay.find((candidate) => candidate.date === date);
  const heading = formatDayHeading(date);
  return day ? `${heading} · ${formatMinorUnits(day.total)}` : heading;
}
