import { screen } from '@testing-library/react-native';

import { createAccount } from '../api/accounts';
import { CITY_CENTER } from '../api/positions';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderSavedAddresses() {
  const account = await createAccount();
  await account.api.post('/me/addresses', {
    label: 'Home',
    text: 'Canelones 1420',
    ...CITY_CENTER,
  });
  await renderApp({ account });
  await pressControl('tab', 'Profile');
  await pressButton('Saved addresses');
}

it('adds an address from the search with a suggested label', async () => {
  await renderSavedAddresses();

  await pressButton('Add address');
  await pressButton(/^Address,/);
  await fillField('Search a street or place', 'av italia 2507');
  await pressButton(/^Avenida Italia 2507/);
  await pressControl('radio', 'Work');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Work, Avenida Italia 2507' }),
  ).toBeOnTheScreen();
});

it('requires an address and a label', async () => {
  await renderSavedAddresses();

  await pressButton('Add address');
  await pressButton('Save');

  expect(await screen.findByText('Choose an address.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('renames an address and keeps its text', async () => {
  await renderSavedAddresses();

  await pressButton('Home, Canelones 1420');
  await fillField('Label', 'Studio');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Studio, Canelones 1420' })).toBeOnTheScreen();
});

it('deletes an edited address without asking to discard the edit', async () => {
  await renderSavedAddresses();

  await pressButton('Home, Canelones 1420');
  await fillField('Label', 'Studio');
  await pressButton('Delete address');
  await pressButton('Delete');

  expect(await screen.findByText('No saved addresses')).toBeOnTheScreen();
});
