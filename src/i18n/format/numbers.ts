import { getHostSettings } from '../hostSettings';
import { getActiveLanguage } from '../language';

// Constructing an Intl formatter is slow on Hermes, and lists format a number in every row.
const formatters: Record<string, Intl.NumberFormat> = {};

/** Formats `value` with the separators of the active language in the host's region. */
export function formatDecimal(value: number, fractionDigits = 0): string {
  const locale = `${getActiveLanguage()}-${getHostSettings().phoneRegion}`;
  const formatter = (formatters[`${locale}.${fractionDigits}`] ??= new Intl.NumberFormat(locale, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }));
  return formatter.format(value);
}
