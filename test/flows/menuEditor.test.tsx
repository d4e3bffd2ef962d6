import { screen, waitFor } from '@testing-library/react-native';

import type { Menu, Profile, Restaurant } from '../../src/redux/api';
import { createAccount } from '../api/accounts';
import { CITY_CENTER } from '../api/positions';
import { createRestaurantOwner } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderEditor() {
  const owner = await createRestaurantOwner({
    items: [
      { name: 'Margherita', price: 10_000 },
      { name: 'Flan', price: 5000 },
    ],
  });
  const path = `/restaurants/${owner.restaurant.id}`;
  await owner.api.post(`${path}/categories`, { name: 'Sweets' });
  const app = await renderApp({ account: owner, role: 'restaurant' });
  await pressControl('tab', 'Menu');
  const listCategories = async () => (await owner.api.get<Menu>(`${path}/menu`)).categories;
  return { app, listCategories };
}

function waitForEditor() {
  return screen.findByRole('button', { name: 'Arrange' });
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('dishes', () => {
  it('adds one with a photo and a decimal comma in its price', async () => {
    const { listCategories } = await renderEditor();

    await pressButton('Add a dish to Sweets');
    await fillField('Dish name', ' Chajá ');
    await fillField('Price', '120,50');
    await pressButton('Choose photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton('Add to menu');

    expect(await screen.findByText('$120.50')).toBeVisible();
    expect((await listCategories())[1]?.items).toMatchObject([
      { name: 'Chajá', price: 12_050, imageUrl: expect.any(String) },
    ]);
  });

  it('adds one once when the response is lost and the owner retries', async () => {
    const { app, listCategories } = await renderEditor();
    await pressButton('Add a dish to Sweets');
    await fillField('Dish name', 'Chajá');
    await fillField('Price', '120');
    app.network.loseNextResponse(/^POST \/categories/);

    await pressButton('Add to menu');
    await pressButton('Retry');

    await waitForEditor();
    expect((await listCategories())[1]?.items).toHaveLength(1);
  });

  it('moves one to another category', async () => {
    const { listCategories } = await renderEditor();

    await pressButton(/^Edit Flan/);
    await pressControl('radio', 'Sweets');
    await pressButton('Save');

    await waitForEditor();
    expect((await listCategories())[1]?.items).toMatchObject([{ name: 'Flan', price: 5000 }]);
  });

  it('keeps the index of an edited one', async () => {
    await renderEditor();

    await pressButton(/^Edit Margherita/);
    await fillField('Price', '110');
    await pressButton('Save');

    await screen.findByText('$110');
    expect(listTexts(/^(Margherita|Flan)$/)).toEqual(['Margherita', 'Flan']);
  });

  it('marks one as sold out', async () => {
    await renderEditor();

    await pressControl('switch', 'Flan available');

    expect(await screen.findByText('$50 · Sold out')).toBeVisible();
  });

  it('moves one up', async () => {
    await renderEditor();

    await pressButton('Arrange');
    await pressButton('Move Flan up');

    await waitFor(() => expect(listTexts(/^(Margherita|Flan)$/)).toEqual(['Flan', 'Margherita']));
  });

  it('deletes one after confirmation', async () => {
    await renderEditor();

    await pressButton(/^Edit Flan/);
    await pressButton('Delete dish');
    await pressButton('Delete');

    expect(await screen.findByText('1 dish')).toBeVisible();
  });
});

describe('categories', () => {
  it('adds one', async () => {
    await renderEditor();

    await pressButton('Add category');
    await fillField('Category name', 'Pizzas');
    await pressButton('Add category');

    expect(await screen.findByRole('button', { name: 'Edit Pizzas' })).toBeVisible();
  });

  it('moves one down', async () => {
    await renderEditor();

    await pressButton('Arrange');
    await pressButton('Move Mains down');

    await waitFor(() => expect(listTexts(/^(Mains|Sweets)$/)).toEqual(['Sweets', 'Mains']));
  });

  it('states the consequence before deleting one', async () => {
    const { listCategories } = await renderEditor();

    await pressButton('Edit Mains');
    await pressButton('Delete category');
    await screen.findByText(/^Its 2 dishes are deleted too/);
    await pressButton('Delete');

    await waitForEditor();
    expect(await listCategories()).toMatchObject([{ name: 'Sweets' }]);
  });
});

describe('restaurant form', () => {
  it('registers a restaurant and opens its console', async () => {
    const account = await createAccount();
    await renderApp({ account });
    await pressControl('tab', 'Profile');
    await pressButton(/Switch role/);
    await pressButton(/^Register a restaurant/);

    await fillField('Restaurant name', 'La Cantina');
    await pressControl('checkbox', 'Grill');
    await pressButton(/^Address/);
    await pressButton(/^Use my location/);
    await pressButton('Register restaurant');

    await screen.findByText('Start with your menu');
    const { restaurantId } = await account.api.get<Profile>('/me');
    expect(await account.api.get<Restaurant>(`/restaurants/${restaurantId}`)).toMatchObject({
      name: 'La Cantina',
      cuisine: 'Grill',
      ...CITY_CENTER,
    });
  });

  it('edits the details', async () => {
    await renderEditor();

    await pressButton(/Restaurant details/);
    await fillField('Cuisine', 'Armenian');
    await pressButton('Save');

    expect(await screen.findByText('Armenian · Sarandí 600')).toBeVisible();
  });
});
