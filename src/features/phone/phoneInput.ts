import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

import { getHostSettings, t } from '../../i18n';
import { getCountryName } from './countries';

/** The state of a phone field: the selected country and the text as typed. */
export type PhoneInput = { country: CountryCode; text: string };

/** Returns the field state for `e164`, or an empty one in the host's region. */
export function createPhoneInput(e164 = ''): PhoneInput {
  const phoneNumber = parsePhoneNumberFromString(e164);
  return phoneNumber?.country
    ? { country: phoneNumber.country, text: phoneNumber.formatNational() }
    : { country: getHostSettings().phoneRegion as CountryCode, text: e164 };
}

/** Returns the number in E.164 format, or null if it is not a valid number. */
export function toE164({ country, text }: PhoneInput): string | null {
  // The parser rejects the narrow no-break space of pasted numbers.
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\s/g, ' '), country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Applies typed `text`. A complete international number moves its country to the selector. */
export function updatePhoneText({ country }: PhoneInput, text: string): PhoneInput {
  const e164 = text.includes('+') ? toE164({ country, text }) : null;
  return e164 ? createPhoneInput(e164) : { country, text };
}

/** A react-hook-form validator for a required phone number. */
export function validatePhoneInput(input: PhoneInput): true | string {
  if (input.text.trim() === '') return t('common.phone.required');
  return (
    toE164(input) !== null || t('common.phone.invalid', { country: getCountryName(input.country) })
  );
}

/** Formats `e164` for display, as "+598 94 123 456". */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
