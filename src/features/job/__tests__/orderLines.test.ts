import { calculateSubtotal, countItems, findPriceChanges } from '../orderLines';

const pizza = { menuItemId: 'pizza', nameSnapshot: 'Margherita', priceSnapshot: 34000, qty: 2 };
const flan = { menuItemId: 'flan', nameSnapshot: 'Flan', priceSnapshot: 18050, qty: 1 };

describe('countItems', () => {
  it('sums the quantities', () => {
    expect(countItems([pizza, flan])).toBe(3);
  });
});

describe('calculateSubtotal', () => {
  it('sums price times quantity', () => {
    expect(calculateSubtotal([pizza, flan])).toBe(86050);
  });
});

describe('findPriceChanges', () => {
  it('reports only the lines whose price differs', () => {
    const changes = findPriceChanges([pizza, flan], [flan, { ...pizza, priceSnapshot: 30000 }]);

    expect(changes).toEqual([
      { menuItemId: 'pizza', name: 'Margherita', oldPrice: 34000, newPrice: 30000 },
    ]);
  });

  it('ignores a quoted line that is no longer in the cart', () => {
    expect(findPriceChanges([flan], [flan, pizza])).toEqual([]);
  });
});
