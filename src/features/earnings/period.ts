import { addCalendarDays, getToday, t } from '../../i18n';

const MAX_RANGE_DAY_COUNT = 366;
const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };

/** Inclusive calendar dates in the host's time zone. */
export type DateRange = { from: string; to: string };

export type PeriodPreset = keyof typeof PRESET_DAY_COUNTS;

/** A preset that ends today, or a custom range. */
export type Period = PeriodPreset | DateRange;

export function getDateRange(period: Period): DateRange {
  if (typeof period !== 'string') return period;
  const today = getToday();
  return { from: addCalendarDays(today, 1 - PRESET_DAY_COUNTS[period]), to: today };
}

export function getDateRangeError({ from, to }: DateRange): string | undefined {
  if (to < from) return t('earnings.range.reversed');
  if (to >= addCalendarDays(from, MAX_RANGE_DAY_COUNT)) return t('earnings.range.tooLong');
  return undefined;
}
