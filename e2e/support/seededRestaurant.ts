import type { Menu, MenuItemUpdate, Profile, Restaurant } from '../../src/redux/api';
import { signInAs } from '../../test/api/accounts';
import { registerCleanup } from '../../test/cleanups';

/** Signs in as the owner of Horno del Sur. Changes made through the result are undone after the test. */
export async function signInAsRestaurant() {
  const account = await signInAs('restaurant');
  const { api } = account;
  const path = `/restaurants/${(await api.get<Profile>('/me')).restaurantId}`;
  const restaurant = await api.get<Restaurant>(path);
  const items = (await api.get<Menu>(`${path}/menu`)).categories.flatMap(
    (category) => category.items,
  );

  function getItem(name: string) {
    const item = items.find((candidate) => candidate.name === name);
    if (!item) throw new Error(`The seeded menu has no item named "${name}"`);
    return item;
  }

  async function updateItem(name: string, update: MenuItemUpdate) {
    const { id, price, available } = getItem(name);
    registerCleanup(() => api.patch(`/menu-items/${id}`, { price, available }));
    await api.patch(`/menu-items/${id}`, update);
  }

  return { ...account, restaurant, getItem, updateItem };
}
