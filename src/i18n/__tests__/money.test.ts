import {
  formatMinorUnits,
  formatPriceInput,
  getHostSettings,
  parseMinorUnits,
  setHostSettings,
  setLanguagePreference,
} from '..';

function setCurrency(currencySymbol: string, currencyDecimals: number) {
  setHostSettings({ ...getHostSettings(), currencySymbol, currencyDecimals });
}

beforeEach(() => {
  setLanguagePreference('en');
  setCurrency('$', 2);
});

describe('formatMinorUnits', () => {
  it.each([
    [12200, '$', 2, '$122'],
    [1220, '$', 2, '$12.20'],
    [0, '$', 2, '$0'],
    [4832000, '$', 2, '$48,320'],
    [-1220, '$', 2, '−$12.20'],
    [1220, '¥', 0, '¥1,220'],
    [12205, 'KWD', 3, 'KWD\u00A012.205'],
  ])('formats %d in %s with %d decimals as %s', (amount, symbol, decimals, expectedText) => {
    setCurrency(symbol, decimals);

    expect(formatMinorUnits(amount)).toBe(expectedText);
  });

  it('uses Spanish separators in Spanish', () => {
    setLanguagePreference('es');

    expect(formatMinorUnits(184650)).toBe('$1.846,50');
  });
});

describe('parseMinorUnits', () => {
  it.each([
    ['120', 12000],
    ['120.5', 12050],
    ['120,50', 12050],
    ['120,', 12000],
    ['19.99', 1999],
    [' $ 120 ', 12000],
    ['1 200', 120000],
    ['1.200', 120000],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
  ])('reads %j as %d', (text, expectedAmount) => {
    expect(parseMinorUnits(text)).toBe(expectedAmount);
  });

  it.each(['', 'abc', '-5', '1e3', '0.125', '1.2.3', '1234.567', '9'.repeat(20)])(
    'rejects %j',
    (text) => {
      expect(parseMinorUnits(text)).toBeNull();
    },
  );

  it('rejects a fraction in a currency without decimals', () => {
    setCurrency('¥', 0);

    expect(parseMinorUnits('120.5')).toBeNull();
  });

  it('reads three digits as the fraction in a currency with three decimals', () => {
    setCurrency('KWD', 3);

    expect(parseMinorUnits('1,250')).toBe(1250);
  });

  it.each([0, 2, 3])('reads back formatPriceInput with %d decimals', (decimals) => {
    setCurrency('$', decimals);

    expect(parseMinorUnits(formatPriceInput(123450))).toBe(123450);
  });
});
