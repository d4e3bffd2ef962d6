import { t } from '../translate';
import { formatDecimal } from './numbers';

/** Formats a distance as "450 m" or "5.0 km". */
export function formatMeters(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? t('common.units.meters', { value: roundedMeters })
    : t('common.units.kilometers', { value: formatDecimal(meters / 1000, 1) });
}

/** Formats a duration as "12 min" or "1 h 5 min". The minimum is "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && t('common.units.hours', { value: hours }),
    minutes > 0 && t('common.units.minutes', { value: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Formats a remaining time as "4:12", rounded up to the second. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
