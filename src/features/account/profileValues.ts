import type { Profile, ProfileUpdate } from '../../redux/api';
import { normalizeEmail } from '../identifier/identifier';
import { createPhoneInput, toE164, type PhoneInput } from '../phone/phoneInput';

export type ProfileValues = { name: string; phone: PhoneInput; email: string };

export function createProfileValues({ name, phone, email = '' }: Profile): ProfileValues {
  return { name, phone: createPhoneInput(phone), email };
}

export function toProfileUpdate({ name, phone, email }: ProfileValues): ProfileUpdate {
  return { name: name.trim(), phone: toE164(phone) ?? phone.text, email: normalizeEmail(email) };
}
