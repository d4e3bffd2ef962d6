import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { t } from '../translate';
import { formatCalendarDate } from './calendarDates';
import { formatTimeOfDay, toCalendarDate } from './hostTime';
import { getServerTime } from './serverClock';

/** Formats an ISO 8601 `timestamp` as "8 Jan 2027, 8:12" in the host's time zone. */
export function formatTimestamp(timestamp: string): string {
  return `${formatCalendarDate(toCalendarDate(timestamp), 'full')}, ${formatTimeOfDay(timestamp)}`;
}

/** Formats the time since an ISO 8601 `timestamp` as "just now", "5 min ago" or "2 days ago". */
export function formatTimeAgo(timestamp: string): string {
  const minutes = differenceInMinutes(getServerTime(), timestamp);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('common.timeAgo.now');
  if (hours < 1) return t('common.timeAgo.minutes', { value: minutes });
  if (hours < 24) return t('common.timeAgo.hours', { value: hours });
  return t('common.timeAgo.days', { count: Math.floor(hours / 24) });
}
