import { getCuisineIllustration, listCuisineSuggestions, listDistinctCuisines } from '../cuisines';

describe('getCuisineIllustration', () => {
  it.each([
    ['PIZZERÍA', 'pizza'],
    ['Parrilla criolla', 'grill'],
    ['Café', 'coffee'],
    ['Armenian', 'plate'],
  ])('maps "%s" to %s', (cuisine, expectedName) => {
    expect(getCuisineIllustration(cuisine)).toBe(expectedName);
  });

  it('maps each suggestion to a different illustration', () => {
    const suggestions = listCuisineSuggestions();

    expect(new Set(suggestions.map(getCuisineIllustration)).size).toBe(suggestions.length);
  });
});

describe('listDistinctCuisines', () => {
  it('merges spellings that differ in case or accents', () => {
    const restaurants = [{ cuisine: 'Café' }, { cuisine: 'Pizza' }, { cuisine: 'CAFE' }];

    expect(listDistinctCuisines(restaurants)).toEqual(['Café', 'Pizza']);
  });
});
