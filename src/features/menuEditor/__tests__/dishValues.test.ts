import { createDishValues, toMenuItemInput, validatePriceText } from '../dishValues';

describe('toMenuItemInput', () => {
  it.each([
    ['120', 12000],
    ['120.5', 12050],
    ['120,50', 12050],
    [' $ 1.200 ', 120000],
  ])('reads the price "%s" as %i minor units', (priceText, expectedPrice) => {
    const values = { ...createDishValues('pizzas'), priceText };

    expect(toMenuItemInput(values).price).toBe(expectedPrice);
  });
});

describe('validatePriceText', () => {
  it('accepts one whole unit', () => {
    expect(validatePriceText('1')).toBe(true);
  });

  it.each([
    ['', 'Enter the price as a number, such as 120.'],
    ['-5', 'Enter the price as a number, such as 120.'],
    ['0,99', 'The price must be $1 or more.'],
    ['1000000001', 'That price is too high.'],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(validatePriceText(text)).toBe(expectedMessage);
  });
});
