import { screen, waitFor } from '@testing-library/react-native';

import type { Job } from '../../src/redux/api';
import { createAccount } from '../api/accounts';
import { acceptOffer, requestParcel } from '../api/jobs';
import { CITY_CENTER, offsetNorth } from '../api/positions';
import { completeRide, createAcceptedRide, createRequestedRide } from '../api/rides';
import { createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { renderJob } from '../renderJob';
import { pressButton, pressControl } from '../userActions';

const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openTrackingFromHome() {
  const { customer } = await createAcceptedRide();
  const app = await renderApp({ account: customer });
  await pressButton('Diego arrives in 5 min, Toyota Corolla · SBA 4821');
  return app;
}

describe('live tracking', () => {
  it("acceptance 3: shows Accepted and the driver's marker once a driver 2 km away accepts", async () => {
    const { customer, driver, job } = await createRequestedRide();
    await renderJob(customer, job);
    await findHeading('Finding your driver');

    await acceptOffer(driver);

    expect(await screen.findByLabelText('Step 2 of 4: Accepted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driver position').props.position).toMatchObject(
      offsetNorth(CITY_CENTER, 2000),
    );
  });

  it('opens from the banner on Home', async () => {
    await openTrackingFromHome();

    expect(await findHeading('Diego is on the way')).toBeOnTheScreen();
  });

  it('requests nothing twice when opened from Home', async () => {
    const app = await openTrackingFromHome();

    await screen.findAllByTestId('map-line');

    expect(await app.listRepeatedRequests()).toEqual([]);
  });

  it('moves the marker and the ETA with each reported position', async () => {
    const { customer, driver, job } = await createAcceptedRide();
    await renderJob(customer, job);
    await screen.findByLabelText('Arrives in 5 min');
    const position = offsetNorth(CITY_CENTER, 800);

    await driver.api.post('/me/location', position);

    expect(await screen.findByLabelText('Arrives in 2 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driver position').props.position).toMatchObject(position);
  });

  it('keeps the last position while reconnecting', async () => {
    const { customer, job } = await createAcceptedRide();
    const { network } = await renderJob(customer, job);
    await findHeading('Diego is on the way');

    network.setSocketBlocked(true);

    expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driver position')).toBeOnTheScreen();
  });

  it('catches up on a missed transition after reconnecting', async () => {
    const { customer, driver, job } = await createAcceptedRide();
    const { network } = await renderJob(customer, job);
    await findHeading('Diego is on the way');
    network.setSocketBlocked(true);
    await screen.findByText('Reconnecting…');

    await driver.api.post(`/jobs/${job.id}/arrive`);
    network.setSocketBlocked(false);

    expect(await findHeading('Diego has arrived')).toBeOnTheScreen();
    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  it('calls the driver', async () => {
    const { customer, driver, job } = await createAcceptedRide();
    const { fakes } = await renderJob(customer, job);

    await pressButton('Call Diego Silva');

    expect(fakes.links.dialPhoneNumber).toHaveBeenCalledWith(driver.phone);
  });

  it("shares a parcel's drop-off code", async () => {
    const customer = await createAccount();
    await createOnlineDriver({ kind: 'partner' });
    const job = await requestParcel(customer);
    const { fakes } = await renderJob(customer, job);

    await pressButton('Share code');

    expect(fakes.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`is ${job.dropCode}.`),
    );
  });

  it('shares a link to the trip', async () => {
    const { customer, job } = await createAcceptedRide();
    const { fakes } = await renderJob(customer, job);

    await pressButton('Share trip');

    await waitFor(() =>
      expect(fakes.sharing.shareText).toHaveBeenCalledWith(
        expect.stringMatching(/http\S+\/share\/\S+$/),
      ),
    );
  });

  it('disables Share trip while offline', async () => {
    const { customer, job } = await createAcceptedRide();
    const app = await renderJob(customer, job);
    await findHeading('Diego is on the way');

    await app.setOffline(true);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share trip' })).toBeDisabled());
  });

  it('asks for a rating when the ride ends, and stores it', async () => {
    const { customer, driver, job } = await createAcceptedRide();
    await renderJob(customer, job);
    await findHeading('Diego is on the way');

    await completeRide({ driver, job });
    await pressControl('radio', '4 stars');
    await pressButton('Send rating');

    expect(await screen.findByText('You rated Diego')).toBeOnTheScreen();
    expect((await customer.api.get<Job>(`/jobs/${job.id}`)).ratings).toEqual([
      { target: 'driver', stars: 4 },
    ]);
  });

  it('sends the chosen stars when the customer presses Done', async () => {
    const { customer, driver, job } = await createAcceptedRide();
    await renderJob(customer, job);
    await findHeading('Diego is on the way');
    await completeRide({ driver, job });

    await pressControl('radio', '5 stars');
    await pressButton('Done');

    await waitFor(async () =>
      expect(await customer.api.get(`/jobs/${job.id}`)).toMatchObject({ ratings: [{ stars: 5 }] }),
    );
  });
});

describe('cancellation', () => {
  it('acceptance 5: records 10% of the estimate for an accepted ride', async () => {
    const { customer, job } = await createAcceptedRide();
    await renderJob(customer, job);

    await pressButton('Cancel ride');
    await pressButton('Cancel and pay $12.20');

    expect(await findHeading('Ride cancelled')).toBeOnTheScreen();
    expect(await customer.api.get(`/jobs/${job.id}`)).toMatchObject({
      status: 'cancelled',
      cancellationFee: 1220,
    });
  });

  it('is free before a driver accepts', async () => {
    const { customer, job } = await createRequestedRide();
    await renderJob(customer, job);

    await pressButton('Cancel ride');
    await pressButton('Yes, cancel');

    expect(await screen.findByText('Nothing was charged.')).toBeOnTheScreen();
  });

  it('asks again when a driver accepts while the sheet is open', async () => {
    const { customer, driver, job } = await createRequestedRide();
    await renderJob(customer, job);
    await pressButton('Cancel ride');

    await acceptOffer(driver);
    await pressButton('Yes, cancel');

    expect(await screen.findByText(/^The fee changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel and pay $12.20' })).toBeOnTheScreen();
    expect(await customer.api.get(`/jobs/${job.id}`)).toMatchObject({ status: 'accepted' });
  });
});
