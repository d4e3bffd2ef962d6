import { getHostSettings } from '../hostSettings';
import { getServerTime } from './serverClock';

const formattersByTimeZone: Record<string, Intl.DateTimeFormat> = {};

type DateTimeParts = Record<'year' | 'month' | 'day' | 'hour' | 'minute', string | undefined>;

function getHostDateTimeParts(timestamp: string): DateTimeParts {
  const { timeZone } = getHostSettings();
  const formatter = (formattersByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }));
  // Hermes on iOS has no reliable formatToParts, so this reads "01/08/2027, 21:05".
  const [month, day, year, hour, minute] = formatter.format(new Date(timestamp)).split(/\D+/);
  return { year, month, day, hour, minute };
}

/** Returns the calendar date (YYYY-MM-DD) of an ISO 8601 `timestamp` in the host's time zone. */
export function toCalendarDate(timestamp: string): string {
  const { year, month, day } = getHostDateTimeParts(timestamp);
  return `${year}-${month}-${day}`;
}

/** Returns the current calendar date in the host's time zone. */
export function getToday(): string {
  return toCalendarDate(new Date(getServerTime()).toISOString());
}

/** Formats an ISO 8601 `timestamp` as "8:12" in the host's time zone. */
export function formatTimeOfDay(timestamp: string): string {
  const { hour, minute } = getHostDateTimeParts(timestamp);
  return `${Number(hour)}:${minute}`;
}
