import { t } from '../../i18n';
import type { CodeRequest, Profile, SignInMethod } from '../../redux/api';
import { formatPhone } from '../phone/phoneInput';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** A react-hook-form validator for a required e-mail address. */
export function validateEmail(text: string): true | string {
  return EMAIL_PATTERN.test(normalizeEmail(text)) || t('auth.fields.invalidEmail');
}

export function getSignInMethod(identifier: CodeRequest): SignInMethod {
  return identifier.phone ? 'phone' : 'email';
}

export function formatIdentifier({ phone, email = '' }: CodeRequest): string {
  return phone ? formatPhone(phone) : email;
}

/** Returns the unverified phone and e-mail of `profile` to which the host can send a code. */
export function findUnverifiedIdentifiers(
  profile: Profile,
  methods: SignInMethod[],
): CodeRequest[] {
  return methods
    .filter((method) => profile[method] && !profile[`${method}Verified`])
    .map((method) => ({ [method]: profile[method] }));
}
