export {
  addCalendarDays,
  formatCalendarDate,
  formatDateRange,
  formatDayHeading,
} from './format/calendarDates';
export { formatTimeOfDay, getToday, toCalendarDate } from './format/hostTime';
export { formatCountdown, formatDuration, formatMeters } from './format/measures';
export {
  formatMinorUnits,
  formatPriceInput,
  getMinorUnitsPerUnit,
  parseMinorUnits,
} from './format/money';
export { formatDecimal } from './format/numbers';
export { getServerTime, synchronizeServerClock } from './format/serverClock';
export { formatTimeAgo, formatTimestamp } from './format/timestamps';
export { getHostSettings, setHostSettings } from './hostSettings';
export {
  getActiveLanguage,
  setLanguagePreference,
  useActiveLanguage,
  type Language,
  type LanguagePreference,
} from './language';
export { normalizeSearchText } from './normalizeSearchText';
export { t, type MessageKey } from './translate';
