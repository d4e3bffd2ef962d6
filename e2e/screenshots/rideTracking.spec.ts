import type { Page } from '@playwright/test';

import { advanceServerClock } from '../../test/api/accounts';
import { acceptOffer, requestRide } from '../../test/api/jobs';
import { completeRide } from '../../test/api/rides';
import { createOnlineDriver } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';
import { clickButton } from '../support/clickButton';
import { createAcceptedTrip, createResident, TRIP_FIELDS } from '../support/montevideoTrip';
import type { OpenAppOptions } from '../support/openApp';

/** The app opens before the request, because an offer lasts only 20 s. */
async function openRequestedRide(openApp: (options: OpenAppOptions) => Promise<Page>) {
  const customer = await createResident();
  const driver = await createOnlineDriver();
  const page = await openApp({ account: customer });
  await expect(page.getByText('Where to today?')).toBeVisible();
  await requestRide(customer, TRIP_FIELDS);
  await clickButton(page, /^Finding your driver/);
  return { page, driver };
}

test('a ride that nobody accepts', async ({ openApp, captureScreen }) => {
  const { page, driver } = await openRequestedRide(openApp);
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
  await captureScreen(page, 'ride/tracking-requested');

  await driver.api.put('/me/driver/online', { online: false });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'ride/tracking-no-driver', { small: true });
});

test('a ride from acceptance to rating', async ({ openApp, captureScreen }) => {
  const { customer, driver, path } = await createAcceptedTrip();
  const page = await openApp({ account: customer });
  await expect(page.getByText(/^Martín arrives in/)).toBeVisible();
  await captureScreen(page, 'ride/home', { small: true });

  await clickButton(page, /^Martín arrives in/);
  await expect(page.getByRole('heading', { name: 'Martín is on the way' })).toBeVisible();
  await captureScreen(page, 'ride/tracking-accepted', { small: true });

  await driver.api.post('/me/location', { lat: -34.9074, lng: -56.2006, heading: 250 });
  await driver.api.post(`${path}/arrive`);
  await expect(page.getByRole('heading', { name: 'Martín has arrived' })).toBeVisible();
  await captureScreen(page, 'ride/tracking-arrived');

  await driver.api.post('/me/location', { lat: -34.9105, lng: -56.1845, heading: 100 });
  await driver.api.post(`${path}/start`);
  await expect(page.getByRole('heading', { name: "You're on your way" })).toBeVisible();
  await captureScreen(page, 'ride/tracking-in-progress');

  await driver.api.post(`${path}/complete`, {});
  await expect(page.getByRole('heading', { name: "You've arrived" })).toBeVisible();
  await captureScreen(page, 'ride/completed', { small: true });

  await page.getByRole('radio', { name: '5 stars' }).click();
  await captureScreen(page, 'ride/completed-rating');
});

test('a ride that loses its signal and is cancelled', async ({ openApp, captureScreen }) => {
  const { customer, path } = await createAcceptedTrip(
    'Maximiliano Bartolomé Fernández de la Sierra y Etcheverrigaray',
  );
  await advanceServerClock(61_000);
  const page = await openApp({ account: customer });
  await captureLoadingStates(page, {
    name: 'ride/tracking',
    url: new RegExp(`${path}$`),
    openScreen: () => clickButton(page, /^Maximiliano/),
  });
  await expect(page.getByRole('img', { name: 'Last known position' })).toBeVisible();
  await captureScreen(page, 'ride/tracking-stale', { small: true });

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(page, 'ride/tracking-reconnecting');
  await page.context().setOffline(false);

  await clickButton(page, 'Cancel ride');
  await expect(page.getByRole('button', { name: /^Cancel and pay/ })).toBeEnabled();
  await captureScreen(page, 'ride/cancel-sheet');

  await clickButton(page, /^Cancel and pay/);
  await expect(page.getByRole('heading', { name: 'Ride cancelled' })).toBeVisible();
  await captureScreen(page, 'ride/cancelled');
});

test('a cancellation fee that starts while the sheet is open', async ({
  openApp,
  captureScreen,
}) => {
  const { page, driver } = await openRequestedRide(openApp);
  await clickButton(page, 'Cancel ride');
  await acceptOffer(driver);
  await clickButton(page, 'Yes, cancel');
  await expect(page.getByText(/^The fee changed/)).toBeVisible();
  await captureScreen(page, 'ride/cancel-fee-changed', { small: true });
});

test('chat', async ({ openApp, captureScreen }) => {
  const { customer, driver, path } = await createAcceptedTrip();
  const page = await openApp({ account: customer, path });
  await captureLoadingStates(page, {
    name: 'ride/chat',
    url: /\/messages$/,
    openScreen: () => clickButton(page, 'Chat'),
  });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'ride/chat-empty');

  await driver.api.post(`${path}/messages`, { text: "Hi Lucía, I'm on my way" });
  await customer.api.post(`${path}/messages`, {
    text: "Great! I'm on the theatre steps, with a yellow umbrella",
  });
  await driver.api.post(`${path}/messages`, {
    text: 'Buenos Aires is closed, so I will stop on the corner of Juncal',
  });
  await expect(page.getByRole('article')).toHaveCount(3);
  await page.route(/\/messages$/, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await clickButton(page, "I'm coming out");
  await expect(page.getByText('Not sent. Tap to retry')).toBeVisible();
  await captureScreen(page, 'ride/chat', { small: true });

  await customer.api.post(`${path}/cancel`, {});
  await expect(page.getByText(/^This chat has ended/)).toBeVisible();
  await captureScreen(page, 'ride/chat-read-only');
});

test('a ride in Spanish', async ({ openApp, captureScreen }) => {
  const { customer, driver, job } = await createAcceptedTrip();
  const page = await openApp({ account: customer, language: 'es' });
  await expect(page.getByText(/^Martín llega en/)).toBeVisible();
  await captureScreen(page, 'ride/home-es', { small: true });

  await clickButton(page, /^Martín llega en/);
  await expect(page.getByRole('heading', { name: 'Martín va en camino' })).toBeVisible();
  await captureScreen(page, 'ride/tracking-es', { small: true });

  await completeRide({ driver, job });
  await expect(page.getByRole('heading', { name: 'Llegaste' })).toBeVisible();
  await captureScreen(page, 'ride/completed-es', { small: true });

  await clickButton(page, 'Ver recibo');
  await expect(page.getByRole('heading', { name: 'Recibo' })).toBeVisible();
  await captureScreen(page, 'ride/receipt-es', { small: true });

  await clickButton(page, 'Repetir viaje');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await captureScreen(page, 'ride/booking-es', { small: true });
});
