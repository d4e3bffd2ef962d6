import { screen } from '@testing-library/react-native';

import { CITY_CENTER, offsetNorth } from '../api/positions';
import { completeRide, createAcceptedRide } from '../api/rides';
import { renderApp } from '../renderApp';
import { renderJob } from '../renderJob';
import { pressButton, pressControl } from '../userActions';

async function openReceiptFromActivity() {
  const ride = await createAcceptedRide();
  await completeRide(ride);
  const app = await renderApp({ account: ride.customer });
  await pressControl('tab', 'Activity');
  await pressButton(/^Rosedal del Prado/);
  return { app, ride };
}

describe('Activity', () => {
  it('moves a ride from Active to Past when it ends', async () => {
    const ride = await createAcceptedRide();
    await renderApp({ account: ride.customer });
    await pressControl('tab', 'Activity');
    await screen.findByRole('button', { name: /^Rosedal del Prado, Ride.*Accepted$/ });

    await completeRide(ride);

    expect(await screen.findByRole('button', { name: /\$122, Completed$/ })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Past' })).toBeSelected();
  });

  it('opens the receipt of a past ride', async () => {
    const { ride } = await openReceiptFromActivity();

    expect(await screen.findByText(`#${ride.job.reference}`)).toBeOnTheScreen();
  });

  it('requests nothing twice on the way to a receipt', async () => {
    const { app } = await openReceiptFromActivity();

    await screen.findAllByTestId('map-line');

    expect(await app.listRepeatedRequests()).toEqual([]);
  });
});

describe('receipt', () => {
  it('books the same ride again', async () => {
    const ride = await createAcceptedRide();
    await completeRide(ride);
    await renderJob(ride.customer, ride.job);

    await pressButton('Book again');

    expect(await screen.findByRole('button', { name: 'Request Economy · $122' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Drop-off: Rosedal del Prado' })).toBeOnTheScreen();
  });

  it('explains a recomputed fare', async () => {
    const ride = await createAcceptedRide();
    await completeRide(ride, offsetNorth(CITY_CENTER, 2500));

    await renderJob(ride.customer, ride.job);

    expect(
      await screen.findByText(/2\.5 km instead of 5\.0 km.*\$122 became \$86/),
    ).toBeOnTheScreen();
  });

  it("keeps the driver's earnings, without names or a map, after the customer's account is deleted", async () => {
    const ride = await createAcceptedRide();
    await completeRide(ride);
    await ride.customer.api.delete('/me');

    await renderJob(ride.driver, ride.job);

    expect(await screen.findAllByText('Address removed')).toHaveLength(2);
    expect(screen.getAllByText('$122')).not.toHaveLength(0);
    expect(screen.queryByText(/Ana/)).toBeNull();
    expect(screen.queryByTestId('map')).toBeNull();
  });
});
