import { formatCountdown, formatDuration, formatMeters, setLanguagePreference } from '..';

beforeEach(() => setLanguagePreference('en'));

it.each([
  [448, '450 m'],
  [996, '1.0 km'],
  [5000, '5.0 km'],
])('formats %d meters as %s', (meters, expectedText) => {
  expect(formatMeters(meters)).toBe(expectedText);
});

it('formats kilometers with a decimal comma in Spanish', () => {
  setLanguagePreference('es');

  expect(formatMeters(1250)).toBe('1,3 km');
});

it.each([
  [5, '1 min'],
  [720, '12 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [252_000, '4:12'],
  [59_001, '1:00'],
  [-500, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
