import {
  addCalendarDays,
  formatDateRange,
  formatDayHeading,
  formatTimeAgo,
  formatTimestamp,
  getHostSettings,
  setHostSettings,
  setLanguagePreference,
  toCalendarDate,
} from '..';

function setTimeZone(timeZone: string) {
  setHostSettings({ ...getHostSettings(), timeZone });
}

beforeEach(() => {
  // 22:00 on 10 January in Montevideo.
  jest.useFakeTimers({ now: new Date('2027-01-11T01:00:00Z') });
  setLanguagePreference('en');
  setTimeZone('America/Montevideo');
});

afterEach(() => jest.useRealTimers());

it("splits days at midnight in the host's time zone", () => {
  setTimeZone('Asia/Kolkata');

  expect(toCalendarDate('2027-01-08T18:29:00Z')).toBe('2027-01-08');
  expect(toCalendarDate('2027-01-08T18:31:00Z')).toBe('2027-01-09');
});

it.each([
  ['2027-01-08T11:12:00Z', '8 Jan 2027, 8:12'],
  ['2027-01-09T00:05:00Z', '8 Jan 2027, 21:05'],
  ['2027-01-09T03:00:00Z', '9 Jan 2027, 0:00'],
])('formats the timestamp %s as %s', (timestamp, expectedText) => {
  expect(formatTimestamp(timestamp)).toBe(expectedText);
});

it('adds calendar days across a year boundary', () => {
  expect(addCalendarDays('2027-01-03', -6)).toBe('2026-12-28');
});

it.each([
  ['en', '2027-01-10', 'Today'],
  ['en', '2027-01-09', 'Yesterday'],
  ['en', '2027-01-08', 'Friday 8 January'],
  ['en', '2026-12-24', '24 Dec 2026'],
  ['es', '2027-01-08', 'Viernes 8 de enero'],
] as const)('formats the %s heading of %s as %s', (language, date, expectedText) => {
  setLanguagePreference(language);

  expect(formatDayHeading(date)).toBe(expectedText);
});

it.each([
  ['2027-01-10', '2027-01-10', '10 January'],
  ['2027-01-04', '2027-01-10', '4 – 10 January'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-12-12', '2027-01-10', '12 Dec 2026 – 10 Jan 2027'],
])('formats the range from %s to %s as %s', (from, to, expectedText) => {
  expect(formatDateRange(from, to)).toBe(expectedText);
});

it.each([
  ['2027-01-11T01:10:00Z', 'just now'],
  ['2027-01-11T00:55:00Z', '5 min ago'],
  ['2027-01-10T22:00:00Z', '3 h ago'],
  ['2027-01-10T00:00:00Z', '1 day ago'],
])('formats the time since %s as %s', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp)).toBe(expectedText);
});
