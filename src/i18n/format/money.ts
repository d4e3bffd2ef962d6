import { getHostSettings } from '../hostSettings';
import { formatDecimal } from './numbers';

const NO_BREAK_SPACE = '\u00A0';

// Each pattern captures the integer part and the fraction.
const PRICE_PATTERNS = [
  /^(\d+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

export function getMinorUnitsPerUnit(): number {
  return 10 ** getHostSettings().currencyDecimals;
}

/** Formats 12200 as "$122" and 1220 as "$12.20" in a currency with two decimals. */
export function formatMinorUnits(amount: number): string {
  const { currencySymbol, currencyDecimals } = getHostSettings();
  const units = Math.abs(amount) / getMinorUnitsPerUnit();
  const digits = formatDecimal(units, Number.isInteger(units) ? 0 : currencyDecimals);
  const separator = /[A-Za-z]$/.test(currencySymbol) ? NO_BREAK_SPACE : '';
  return `${amount < 0 ? '−' : ''}${currencySymbol}${separator}${digits}`;
}

/** Formats `amount` as the text of a price field, which `parseMinorUnits` reads back. */
export function formatPriceInput(amount: number): string {
  const units = amount / getMinorUnitsPerUnit();
  return units.toFixed(Number.isInteger(units) ? 0 : getHostSettings().currencyDecimals);
}

/**
 * Parses a typed price such as "120", "120.5", "120,50" or "1.200,50", or returns null. A separator
 * before exactly three digits groups thousands, unless the currency has three decimals.
 */
export function parseMinorUnits(text: string): number | null {
  const { currencySymbol, currencyDecimals } = getHostSettings();
  const compactText = text.replace(currencySymbol, '').replace(/\s/g, '');
  for (const pattern of PRICE_PATTERNS) {
    const [, integerPart, fraction = ''] = pattern.exec(compactText) ?? [];
    if (integerPart && fraction.length <= currencyDecimals) {
      const digits = integerPart.replace(/\D/g, '') + fraction.padEnd(currencyDecimals, '0');
      return Number.isSafeInteger(Number(digits)) ? Number(digits) : null;
    }
  }
  return null;
}
