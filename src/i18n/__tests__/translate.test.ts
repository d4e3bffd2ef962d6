import { act, renderHook } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import {
  getActiveLanguage,
  normalizeSearchText,
  setLanguagePreference,
  t,
  useActiveLanguage,
} from '..';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

beforeEach(() => setLanguagePreference('en'));

describe('t', () => {
  it.each([
    ['en', 0, '0 stars'],
    ['en', 1, '1 star'],
    ['en', 1204, '1,204 stars'],
    ['es', 1, '1 estrella'],
    ['es', 1204, '1.204 estrellas'],
  ] as const)('pluralizes in %s for a count of %d', (language, count, expectedText) => {
    setLanguagePreference(language);

    expect(t('common.rating.stars', { count })).toBe(expectedText);
  });

  it('keeps placeholders and replacement patterns in a parameter as text', () => {
    expect(t('common.unread', { label: '{{count}} $&', count: 2 })).toBe('{{count}} $&, 2 unread');
  });
});

describe('setLanguagePreference', () => {
  it.each([
    [['es', 'en'], 'es'],
    [['pt', 'es'], 'es'],
    [['pt'], 'en'],
  ])('resolves the system languages %j to %s', (languageCodes, expectedLanguage) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }));
    jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);

    setLanguagePreference('system');

    expect(getActiveLanguage()).toBe(expectedLanguage);
  });

  it('re-renders users of useActiveLanguage', () => {
    const { result } = renderHook(useActiveLanguage);

    act(() => setLanguagePreference('es'));

    expect(result.current).toBe('es');
  });
});

describe('normalizeSearchText', () => {
  it('ignores case, accents and extra spaces', () => {
    expect(normalizeSearchText('  Teatro   SOLÍS ')).toBe('teatro solis');
  });
});
