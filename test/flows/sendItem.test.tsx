import { fireEvent, screen } from '@testing-library/react-native';

import type { JobList } from '../../src/redux/api';
import { addressDraftSet, selectAddressDraft } from '../../src/redux/slices/addressDraftsSlice';
import { selectParcelDraft } from '../../src/redux/slices/parcelDraftSlice';
import { createAccount } from '../api/accounts';
import { requestParcel } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderSendItem(distanceM = 5000) {
  const account = await createAccount();
  const app = await renderApp({ account });
  const address = { text: 'Rosedal del Prado', ...offsetNorth(CITY_CENTER, distanceM) };
  app.store.dispatch(addressDraftSet({ field: 'parcelDrop', address }));
  await pressButton('Send');
  return { app, account };
}

describe('send item', () => {
  it('updates the price when the size changes', async () => {
    await renderSendItem();
    await screen.findByRole('button', { name: 'Request · $90' });

    fireEvent(screen.getByLabelText('Size'), 'valueChange', 'L', 2);

    expect(await screen.findByRole('button', { name: 'Request · $140' })).toBeEnabled();
  });

  it('requests the delivery with normalized details and clears the draft', async () => {
    await createOnlineDriver({ kind: 'partner' });
    const { app, account } = await renderSendItem();

    await pressControl('radio', 'Document');
    await fillField("Recipient's name", ' Ana Silva ');
    await fillField("Recipient's phone", '094 123 456');
    await pressButton('Request · $90');

    await screen.findByText('Finding a courier');
    const { items } = await account.api.get<JobList>('/jobs');
    expect(items).toMatchObject([
      {
        parcel: {
          itemType: 'document',
          recipientName: 'Ana Silva',
          recipientPhone: '+59894123456',
        },
      },
    ]);
    expect(selectParcelDraft(app.store.getState())).toBeUndefined();
  });

  it('shows an inline error for an incomplete phone number', async () => {
    const { app } = await renderSendItem();
    await fillField("Recipient's name", 'Ana Silva');
    await fillField("Recipient's phone", '094');

    await pressButton('Request · $90');

    expect(await screen.findByText(/Uruguay/)).toBeVisible();
    expect(app.network.requestLines).not.toContain('POST /jobs');
  });

  it('explains that the addresses are too close', async () => {
    await renderSendItem(50);

    expect(await screen.findByText(/100 m/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  });

  it('restores the draft after a restart', async () => {
    const { app } = await renderSendItem();
    await fillField("Recipient's name", 'Ana Silva');

    await app.restart();
    await pressButton('Send');

    expect(await screen.findByLabelText("Recipient's name")).toHaveDisplayValue('Ana Silva');
  });

  it('restores both chosen addresses after a restart', async () => {
    const { app } = await renderSendItem();
    await pressButton(/^Pickup:/);
    await fillField('Search a street or place', 'teatro solis');
    await pressButton(/^Teatro Solís,/);

    await app.restart();
    await pressButton('Send');

    expect(await screen.findByLabelText('Pickup: Teatro Solís')).toBeOnTheScreen();
    expect(screen.getByLabelText('Drop-off: Rosedal del Prado')).toBeOnTheScreen();
  });

  it("does not store the device's address, which may be outdated next time", async () => {
    const { app } = await renderSendItem();

    await screen.findByText('Request · $90');

    expect(selectAddressDraft(app.store.getState(), 'parcelPickup')).toBeUndefined();
  });

  it('fills the form from a past delivery', async () => {
    const account = await createAccount();
    const { id } = await requestParcel(account);
    const app = await renderApp({ account });
    await app.openLink(`jobs/${id}`);

    await pressButton('Send again');

    expect(await screen.findByRole('button', { name: 'Request · $110' })).toBeEnabled();
    expect(screen.getByLabelText("Recipient's name")).toHaveDisplayValue('Lucía Gómez');
  });

  it('asks before a past delivery replaces a typed draft', async () => {
    const { app, account } = await renderSendItem();
    await fillField("Recipient's name", 'Ana Silva');
    await pressButton('Back');
    await app.openLink(`jobs/${(await requestParcel(account)).id}`);

    await pressButton('Send again');
    expect(selectParcelDraft(app.store.getState())?.recipientName).toBe('Ana Silva');
    await pressButton('Replace');

    expect(await screen.findByLabelText("Recipient's name")).toHaveDisplayValue('Lucía Gómez');
  });
});
