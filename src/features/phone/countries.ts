import { getName, isValid, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  type CountryCode,
} from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/mobile/examples';

import { getActiveLanguage, normalizeSearchText } from '../../i18n';

registerLocale(englishNames);
registerLocale(spanishNames);

// Two islands have no ISO 3166 code, and so no name. Their numbers can be typed with a plus sign.
const COUNTRY_CODES = getCountries().filter(isValid);

type Country = { code: CountryCode; name: string; callingCode: string };

export function getCountryName(code: CountryCode): string {
  return getName(code, getActiveLanguage()) ?? code;
}

export function formatCallingCode(code: CountryCode): string {
  return `+${getCountryCallingCode(code)}`;
}

export function formatExampleNumber(code: CountryCode): string | undefined {
  return getExampleNumber(code, exampleNumbers)?.formatNational();
}

/** Returns the countries that match `query` by name or code: `firstCode`, then the rest by name. */
export function searchCountries(query: string, firstCode: CountryCode): Country[] {
  const normalizedQuery = normalizeSearchText(query);
  const collator = new Intl.Collator(getActiveLanguage());
  return COUNTRY_CODES.map((code) => ({
    code,
    name: getCountryName(code),
    callingCode: formatCallingCode(code),
  }))
    .filter(({ code, name, callingCode }) =>
      normalizeSearchText(`${name} ${callingCode} ${code}`).includes(normalizedQuery),
    )
    .sort(
      (left, right) =>
        Number(right.code === firstCode) - Number(left.code === firstCode) ||
        collator.compare(left.name, right.name),
    );
}
