import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createAccount, generatePhone, getLatestCode, type Account } from '../api/accounts';
import { requestRide } from '../api/jobs';
import { createDriver, createFleetOwner, createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillCode, fillField, pressButton, pressControl } from '../userActions';

async function renderProfile(existingAccount?: Account) {
  const account = existingAccount ?? (await createAccount());
  const app = await renderApp({ account });
  await pressControl('tab', 'Profile');
  return { account, app };
}

async function saveField(label: string, text: string) {
  await pressButton('Edit profile');
  await fillField(label, text);
  await pressButton('Save');
}

async function confirmIdentifier(identifier: string) {
  await screen.findByLabelText('6-digit code');
  await fillCode(await getLatestCode(identifier));
}

describe('editing', () => {
  it('shows a saved name on the profile', async () => {
    await renderProfile();

    await saveField('Name', ' Ana María Pereira ');

    expect(await screen.findByText('Ana María Pereira')).toBeOnTheScreen();
  });

  it('verifies a new phone with a code', async () => {
    const phone = generatePhone();
    const { account } = await renderProfile();

    await saveField('Phone number', phone);
    await confirmIdentifier(phone);

    await screen.findByText('Phone confirmed.');
    expect(await account.api.get('/me')).toMatchObject({ phone, phoneVerified: true });
  });

  it('offers to verify an unverified e-mail address later', async () => {
    const account = await createAccount();
    const email = `${account.id}@example.com`;
    await account.api.patch('/me', { email });
    await renderProfile(account);

    await pressButton('Send code');
    await confirmIdentifier(email);

    await screen.findByText('E-mail confirmed.');
    expect(await account.api.get('/me')).toMatchObject({ email, emailVerified: true });
  });

  it("explains that another account's phone cannot be taken", async () => {
    const otherAccount = await createAccount();
    await renderProfile();

    await saveField('Phone number', otherAccount.phone);
    await confirmIdentifier(otherAccount.phone);

    expect(await screen.findByText(/Another account already uses/)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('stores the notification toggle', async () => {
    const { account } = await renderProfile();

    await pressControl('switch', 'Notifications');

    await screen.findByRole('switch', { name: 'Notifications', checked: false });
    expect(await account.api.get('/me')).toMatchObject({ notificationsEnabled: false });
  });

  it('changes the language and stays on the profile', async () => {
    await renderProfile();

    await pressButton(/^Language/);
    await pressControl('radio', 'Español');

    expect(await screen.findByRole('heading', { name: 'Perfil' })).toBeOnTheScreen();
  });
});

describe('roles', () => {
  it('opens the home of the chosen role', async () => {
    await renderProfile(await createFleetOwner());

    await pressButton('Switch role');
    await pressButton('Fleet operator');

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  });

  it('stays in the customer role after the fleet is renamed', async () => {
    const owner = await createFleetOwner();
    await renderProfile(owner);

    await pressButton('Rename fleet');
    await fillField('Fleet name', 'Rambla Cars');
    await pressButton('Save name');

    expect(await screen.findByRole('tab', { name: 'Activity' })).toBeOnTheScreen();
    expect(await owner.api.get(`/fleets/${owner.fleet.id}`)).toMatchObject({ name: 'Rambla Cars' });
  });

  it('offers only the roles that the account lacks', async () => {
    await renderProfile(await createDriver());

    await pressButton('Switch role');

    const offers = await screen.findAllByText(/^(Become|Register) a/);
    expect(offers.map((offer) => offer.props.children)).toEqual([
      'Become a partner',
      'Register a restaurant',
      'Register a fleet',
    ]);
  });
});

describe('sign-out and deletion', () => {
  async function deleteAccount() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete forever');
  }

  async function signOut() {
    await pressButton('Sign out');
    const sheet = within(await screen.findByLabelText('Sign out of Vaiven?'));
    await userEvent.press(sheet.getByRole('button', { name: 'Sign out' }));
    await screen.findByRole('button', { name: 'Send code' });
  }

  it('revokes the token at sign-out', async () => {
    const { account } = await renderProfile();

    await signOut();

    await waitFor(() => expect(account.api.get('/me')).rejects.toThrow(/401/));
  });

  it("shows the next account none of the previous account's jobs", async () => {
    const account = await createAccount();
    const { dropText } = await requestRide(account);
    const { phone } = await createAccount({ name: 'Lucía Pérez' });
    await renderProfile(account);
    await pressControl('tab', 'Activity');
    await screen.findByText(dropText);
    await pressControl('tab', 'Profile');

    await signOut();
    await fillField('Phone number', phone);
    await pressButton('Send code');
    await confirmIdentifier(phone);
    await pressControl('tab', 'Activity');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(screen.queryByText(dropText, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('signs out without a connection', async () => {
    const { app } = await renderProfile();
    await app.setOffline(true);

    await signOut();

    expect(await app.fakes.tokenStorage.readToken()).toBeNull();
  });

  it('revokes the token of an offline sign-out when the connection returns', async () => {
    const { account, app } = await renderProfile();
    await app.setOffline(true);
    await signOut();

    await app.setOffline(false);

    await waitFor(() => expect(account.api.get('/me')).rejects.toThrow(/401/));
  });

  it('deletes the account and returns to Welcome', async () => {
    const { account } = await renderProfile();

    await deleteAccount();

    await screen.findByRole('button', { name: 'Send code' });
    await expect(account.api.get('/me')).rejects.toThrow(/401/);
  });

  it('says why deletion is refused during an active job', async () => {
    const account = await createAccount();
    await createOnlineDriver();
    await requestRide(account);
    await renderProfile(account);

    await deleteAccount();

    expect(await screen.findByText(/Wait until your active rides/)).toBeOnTheScreen();
  });
});
