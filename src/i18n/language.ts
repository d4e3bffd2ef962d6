import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { useSyncExternalStore } from 'react';

import { en } from './en';
import { es } from './es';

const catalogues = { en, es };

export type Language = keyof typeof catalogues;
export type LanguagePreference = Language | 'system';

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in catalogues;
}

function getSystemLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find(isSupportedLanguage) ?? 'en';
}

export const i18n = new I18n(catalogues, { locale: getSystemLanguage() });

export function setLanguagePreference(preference: LanguagePreference): void {
  i18n.locale = preference === 'system' ? getSystemLanguage() : preference;
}

export function getActiveLanguage(): Language {
  return i18n.locale as Language;
}

function subscribeToLanguage(listener: () => void): () => void {
  return i18n.onChange(listener);
}

export function useActiveLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getActiveLanguage);
}
