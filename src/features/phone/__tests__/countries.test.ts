import { setLanguagePreference } from '../../../i18n';
import { searchCountries } from '../countries';

function findNames(query: string) {
  return searchCountries(query, 'UY').map((country) => country.name);
}

beforeEach(() => setLanguagePreference('en'));

it('lists the selected country first and the rest by name', () => {
  expect(findNames('').slice(0, 2)).toEqual(['Uruguay', 'Afghanistan']);
});

it('finds a country by calling code', () => {
  expect(findNames('+33')).toEqual(['France']);
});

it('finds a Spanish name typed without accents', () => {
  setLanguagePreference('es');

  expect(findNames(' PERU ')).toEqual(['Perú']);
});
