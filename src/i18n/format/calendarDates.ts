import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import type { common } from '../en/common';
import { getActiveLanguage } from '../language';
import { t } from '../translate';
import { getToday } from './hostTime';

// A calendar date is a YYYY-MM-DD string. It is parsed and formatted in the device's time zone,
// so the zone has no effect on the result.

const dateLocales = { en: enUS, es };

type DatePattern = keyof typeof common.datePatterns;

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function formatCalendarDate(date: string, pattern: DatePattern): string {
  return format(parseISO(date), t(`common.datePatterns.${pattern}`), {
    locale: dateLocales[getActiveLanguage()],
  });
}

/** Formats `date` as "Today", "Yesterday" or "Friday 8 January", with the year if it differs. */
export function formatDayHeading(date: string): string {
  const today = getToday();
  if (date === today) return t('common.today');
  if (date === addCalendarDays(today, -1)) return t('common.yesterday');
  const pattern = isSameYear(parseISO(date), parseISO(today)) ? 'heading' : 'full';
  const heading = formatCalendarDate(date, pattern);
  return heading.charAt(0).toUpperCase() + heading.slice(1);
}

/** Formats an inclusive range as "4 – 10 January", omitting the parts that both ends share. */
export function formatDateRange(from: string, to: string): string {
  if (from === to) return formatCalendarDate(to, 'dayLongMonth');
  if (isSameMonth(parseISO(from), parseISO(to))) {
    return `${formatCalendarDate(from, 'day')} – ${formatCalendarDate(to, 'dayLongMonth')}`;
  }
  const pattern = isSameYear(parseISO(from), parseISO(to)) ? 'dayMonth' : 'full';
  return `${formatCalendarDate(from, pattern)} – ${formatCalendarDate(to, pattern)}`;
}
