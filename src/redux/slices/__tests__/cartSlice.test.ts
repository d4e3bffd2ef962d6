import { cartLineSet, cartLinesRemoved, cartSlice } from '../cartSlice';

const { reducer } = cartSlice;
const restaurant = { id: 'pizzeria', name: 'Horno del Sur' };
const pizza = { menuItemId: 'pizza', nameSnapshot: 'Margherita', priceSnapshot: 34000, qty: 2 };
const flan = { menuItemId: 'flan', nameSnapshot: 'Flan', priceSnapshot: 18000, qty: 1 };
const cart = { restaurant, lines: [pizza, flan], note: 'No basil' };

describe('cartLineSet', () => {
  it('appends a new line', () => {
    const nextCart = reducer({ ...cart, lines: [pizza] }, cartLineSet({ restaurant, line: flan }));

    expect(nextCart).toEqual(cart);
  });

  it('updates an existing line at its index', () => {
    const line = { ...pizza, qty: 3 };

    expect(reducer(cart, cartLineSet({ restaurant, line })).lines).toEqual([line, flan]);
  });

  it('removes a line whose quantity is 0', () => {
    const line = { ...pizza, qty: 0 };

    expect(reducer(cart, cartLineSet({ restaurant, line })).lines).toEqual([flan]);
  });

  it('discards the lines and the note of another restaurant', () => {
    const otherRestaurant = { id: 'sushi', name: 'Sakura' };
    const line = { ...pizza, menuItemId: 'roll' };

    const nextCart = reducer(cart, cartLineSet({ restaurant: otherRestaurant, line }));

    expect(nextCart).toEqual({ restaurant: otherRestaurant, lines: [line], note: '' });
  });
});

describe('cartLinesRemoved', () => {
  it('keeps the other lines and the note', () => {
    expect(reducer(cart, cartLinesRemoved(['flan']))).toEqual({ ...cart, lines: [pizza] });
  });

  it('resets the cart when no line remains', () => {
    expect(reducer(cart, cartLinesRemoved(['pizza', 'flan']))).toEqual(cartSlice.getInitialState());
  });
});
