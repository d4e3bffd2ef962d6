import { screen } from '@testing-library/react-native';

import { pressButton } from './userActions';

/** Opens the menu of an open restaurant from the restaurant list. */
export function openMenu(restaurantName = 'La Esquina') {
  return pressButton(new RegExp(`^${restaurantName}, Open`));
}

/** Adds one of each of `dishNames` from Home and waits for the priced Checkout. */
export async function openCheckout(dishNames: string[]) {
  await pressButton('Food');
  await openMenu();
  for (const name of dishNames) {
    await pressButton(`Add ${name}`);
  }
  await pressButton(/^View cart, /);
  await screen.findByText('Subtotal');
}
