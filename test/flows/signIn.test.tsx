import { screen } from '@testing-library/react-native';

import { signOutRequested } from '../../src/redux/appEvents';
import { advanceServerClock, createAccount, generatePhone, getLatestCode } from '../api/accounts';
import { registerCleanup } from '../cleanups';
import { renderApp } from '../renderApp';
import { startTestServer } from '../server/testServer';
import { fillCode, fillField, pressButton, pressControl } from '../userActions';

const CODE_LIFETIME_MS = 600_000;

async function requestCode(label: string, text: string) {
  await fillField(label, text);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

async function enterLatestCode(identifier: string) {
  await fillCode(await getLatestCode(identifier));
}

async function enterWrongCode(phone: string) {
  await fillCode((await getLatestCode(phone)) === '000000' ? '111111' : '000000');
}

async function renderCodeScreen() {
  const phone = generatePhone();
  await renderApp();
  await requestCode('Phone number', phone);
  return phone;
}

async function completeProfile() {
  await fillField('Name', 'Lucía Pérez');
  await pressButton("Let's go");
}

it('acceptance 1: a new phone and a name lead to Customer home and an empty Activity', async () => {
  const phone = await renderCodeScreen();

  await enterLatestCode(phone);
  await completeProfile();

  expect(await screen.findByText('Where to today?')).toBeOnTheScreen();
  await pressControl('tab', 'Activity');
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

it('gives 06 12 34 56 78 and +33612345678 one account on a host in region FR', async () => {
  registerCleanup(await startTestServer({ PHONE_REGION: 'FR' }));
  const app = await renderApp();
  await requestCode('Phone number', '06 12 34 56 78');
  await enterLatestCode('+33612345678');
  await completeProfile();
  await screen.findByText('Where to today?');
  app.store.dispatch(signOutRequested());

  await requestCode('Phone number', '+33612345678');
  await enterLatestCode('+33612345678');

  expect(await screen.findByText(/Lucía/)).toBeOnTheScreen();
});

it('signs in with the national number of a selected country', async () => {
  await createAccount({ name: 'Amélie Roux', phone: '+33612345678' });
  await renderApp();

  await pressButton('Country: Uruguay');
  await fillField('Search by name or code', 'france');
  await pressControl('radio', 'France, +33');
  await requestCode('Phone number', '06 12 34 56 78');
  await enterLatestCode('+33612345678');

  expect(await screen.findByText(/Amélie/)).toBeOnTheScreen();
});

it('accepts an e-mail address with capitals and spaces, then asks for a phone', async () => {
  const email = `lucia${generatePhone()}@example.com`;
  await renderApp();

  await pressButton('Use e-mail instead');
  await requestCode('E-mail', ` ${email.toUpperCase()} `);
  await enterLatestCode(email);
  await completeProfile();

  expect(await screen.findByText('Enter a phone number.')).toBeOnTheScreen();
});

it('does not let an invalid phone block signing in by e-mail', async () => {
  await renderApp();
  await fillField('Phone number', '123');
  await pressButton('Send code');
  await screen.findByText("That isn't a valid number for Uruguay.");

  await pressButton('Use e-mail instead');
  await requestCode('E-mail', `ana${generatePhone()}@example.com`);

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});

it('clears a wrong code and states the remaining attempts', async () => {
  const phone = await renderCodeScreen();

  await enterWrongCode(phone);

  expect(await screen.findByText(/You have 4 tries left/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('replaces the code field with a countdown after five wrong codes', async () => {
  const phone = await renderCodeScreen();

  for (const remainingCount of [4, 3, 2, 1]) {
    await enterWrongCode(phone);
    await screen.findByText(new RegExp(`You have ${remainingCount} tr`));
  }
  await enterWrongCode(phone);

  expect(await screen.findByText(/New code in (10|9):\d\d/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen();
});

it('offers a new code at once when the code has expired', async () => {
  const phone = await renderCodeScreen();
  await advanceServerClock(CODE_LIFETIME_MS);
  await enterLatestCode(phone);
  await screen.findByText(/That code has expired/);

  await pressButton('Send a new code');
  await screen.findByText('We sent you a new code.');
  await enterLatestCode(phone);

  expect(await screen.findByText('Welcome to Vaiven')).toBeOnTheScreen();
});

it('disables Send code while offline', async () => {
  const app = await renderApp();

  await app.setOffline(true);

  expect(
    await screen.findByRole('button', { name: 'Send code', disabled: true }),
  ).toBeOnTheScreen();
});
