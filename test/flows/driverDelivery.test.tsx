import { screen } from '@testing-library/react-native';

import type { Config, Job } from '../../src/redux/api';
import { createAccount } from '../api/accounts';
import { acceptOffer, placeOrder, requestParcel } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { createOnlineDriver, createRestaurantOwner } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function renderParcel({ isPickedUp = true } = {}) {
  const account = await createOnlineDriver({ kind: 'partner' });
  const customer = await createAccount();
  const job = await requestParcel(customer);
  await acceptOffer(account);
  if (isPickedUp) await account.api.post(`/jobs/${job.id}/pick-up`, {});
  const { fakes, network } = await renderApp({ account, role: 'partner' });
  await pressButton('Continue job');
  return { fakes, network, customer, job, wrongCode: job.dropCode === '0000' ? '1111' : '0000' };
}

async function renderOrder() {
  const account = await createOnlineDriver({ kind: 'partner' });
  const owner = await createRestaurantOwner({ items: [{ name: 'Fainá', price: 12_000 }] });
  const customer = await createAccount();
  const job = await placeOrder(customer, owner);
  await owner.api.post(`/orders/${job.id}/accept`);
  await acceptOffer(account);
  await renderApp({ account, role: 'partner' });
  await pressButton('Continue job');
  return { customer, job };
}

async function pickUpWithPhoto() {
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /^Remove/ });
  await pressButton('Picked up');
  await screen.findByRole('button', { name: 'Complete delivery' });
}

async function submitDropCode(code: string) {
  await fillField('Ask for the drop-off code', code);
  await pressButton('Complete delivery');
}

describe('a parcel', () => {
  it('sends the optional photo with Picked up', async () => {
    const { customer, job } = await renderParcel({ isPickedUp: false });

    await pickUpWithPhoto();

    const { parcel } = await customer.api.get<Job>(`/jobs/${job.id}`);
    expect(parcel?.pickupPhotoUrl).toMatch(/^\/files\//);
  });

  it('calls the recipient after the pickup', async () => {
    const { fakes, job } = await renderParcel();

    await pressButton(/^Call Lucía/);

    expect(fakes.links.dialPhoneNumber).toHaveBeenCalledWith(job.parcel?.recipientPhone);
  });

  it("is completed with the customer's code", async () => {
    const { job } = await renderParcel();

    await submitDropCode(String(job.dropCode));

    expect(await screen.findByText('Delivery completed')).toBeOnTheScreen();
  });

  it('acceptance 8: is blocked with the support message after three wrong codes', async () => {
    const { customer, wrongCode } = await renderParcel();
    const { supportContact } = await customer.api.get<Config>('/config');

    for (const expectedText of [/2 attempts left/, /1 attempt left/, 'Too many wrong codes']) {
      await submitDropCode(wrongCode);
      await screen.findByText(expectedText);
    }

    expect(
      screen.getByText(`Contact support at ${supportContact}`, { exact: false }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete delivery' })).toBeDisabled();
  });

  it('counts a wrong code once when it is retried from another position', async () => {
    const { fakes, network, wrongCode } = await renderParcel();
    network.loseNextResponse(/POST .*complete/);
    await submitDropCode(wrongCode);
    await screen.findByRole('button', { name: 'Retry' });
    fakes.location.getPosition.mockResolvedValue(offsetNorth(CITY_CENTER, 20));

    await pressButton('Retry');

    expect(await screen.findByText('Wrong code. 2 attempts left.')).toBeOnTheScreen();
  });
});

describe('a food order', () => {
  it('sends the optional photo with Picked up', async () => {
    const { customer, job } = await renderOrder();

    await pickUpWithPhoto();

    const { food } = await customer.api.get<Job>(`/jobs/${job.id}`);
    expect(food?.pickupPhotoUrl).toMatch(/^\/files\//);
  });

  it('shows the lines and the subtotal at the restaurant, then the total to collect', async () => {
    await renderOrder();
    expect(await screen.findByText('Fainá')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(/Pay the restaurant\$120/);

    await pressButton('Picked up');
    await screen.findByText('Collect in cash');
    expect(screen.root).toHaveTextContent(/Collect in cash\$190/);
  });
});
