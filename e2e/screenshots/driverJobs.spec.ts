import type { Page } from '@playwright/test';

import type { DriverKind } from '../../src/redux/api';
import { advanceServerClock, createAccount } from '../../test/api/accounts';
import { placeOrder, requestParcel, requestRide } from '../../test/api/jobs';
import { createOnlineDriver, createRestaurantOwner } from '../../test/api/roles';
import { expect, test } from '../fixtures';

// Jobs are completed at these positions, so a ride's fare is recomputed and a delivery's is not.
const POSITIONS = {
  driver: { lat: -34.9005, lng: -56.1925 },
  partner: { lat: -34.8935, lng: -56.1635 },
};
const DROP = { dropText: 'Punta Carretas Shopping', dropLat: -34.9238, dropLng: -56.1586 };
const ORDER_ITEMS = [
  { name: 'Margherita', price: 34_000 },
  { name: 'Fainá', price: 12_000 },
];

async function createSession(kind: DriverKind) {
  const position = POSITIONS[kind];
  const account = await createOnlineDriver({ kind, position });
  return { account, role: kind, position };
}

function createCustomer() {
  return createAccount({ name: 'Lucía Pérez' });
}

async function dispatchOrder() {
  const owner = await createRestaurantOwner({ items: ORDER_ITEMS });
  const job = await placeOrder(await createCustomer(), owner, DROP);
  await owner.api.post(`/orders/${job.id}/accept`);
  return job;
}

async function pressAndWait(page: Page, buttonName: string, expectedText: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByText(expectedText).last()).toBeVisible();
}

test('ride offer', async ({ openApp, captureScreen }) => {
  const page = await openApp(await createSession('driver'));
  await expect(page.getByText('Looking for rides')).toBeVisible();
  await requestRide(await createCustomer(), DROP);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'driver/offer-ride', { small: true });
});

test('expired offer', async ({ openApp, captureScreen }) => {
  const page = await openApp(await createSession('driver'));
  await requestRide(await createCustomer(), DROP);
  await expect(page.getByRole('timer')).toBeVisible();
  await advanceServerClock(20_000);
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'driver/offer-expired');
});

test('ride steps', async ({ openApp, captureScreen }) => {
  const page = await openApp(await createSession('driver'));
  await expect(page.getByText('Looking for rides')).toBeVisible();
  const customer = await createCustomer();
  await requestRide(customer, DROP);
  await pressAndWait(page, 'Accept', 'Arrived');
  await captureScreen(page, 'driver/ride-accepted', { small: true });
  await pressAndWait(page, 'Back', 'Continue job');
  await captureScreen(page, 'driver/home-current-job');
  await pressAndWait(page, 'Continue job', 'Arrived');
  await pressAndWait(page, 'Arrived', 'Start ride');
  await expect(page.getByRole('button', { name: 'Start ride' })).toBeEnabled();
  await captureScreen(page, 'driver/ride-arrived');
  await pressAndWait(page, "Can't complete?", 'What went wrong?');
  await page.getByRole('radio', { name: 'Nobody answers' }).click();
  await captureScreen(page, 'driver/cannot-complete', { small: true });
  await pressAndWait(page, 'Close', 'Start ride');
  await pressAndWait(page, 'Start ride', 'Complete ride');
  await captureScreen(page, 'driver/ride-in-progress');
  await pressAndWait(page, 'Complete ride', 'How was Lucía?');
  await captureScreen(page, 'driver/ride-completed', { small: true });

  const job = await requestRide(customer, DROP);
  await pressAndWait(page, 'Accept', 'Arrived');
  await customer.api.post(`/jobs/${job.id}/cancel`, { reason: 'My plans changed' });
  await expect(page.getByRole('heading', { name: 'Ride cancelled' })).toBeVisible();
  await captureScreen(page, 'driver/ride-cancelled');
});

test('parcel steps', async ({ openApp, captureScreen }) => {
  const page = await openApp(await createSession('partner'));
  await expect(page.getByText('Looking for deliveries')).toBeVisible();
  const job = await requestParcel(await createAccount(), DROP);
  const wrongCode = job.dropCode === '4821' ? '4822' : '4821';
  const codeField = page.getByRole('textbox', { name: 'Ask for the drop-off code' });
  await pressAndWait(page, 'Accept', 'Pickup photo');
  await captureScreen(page, 'driver/parcel-pickup');
  await pressAndWait(page, 'Picked up', 'Complete delivery');
  await codeField.fill(wrongCode);
  await captureScreen(page, 'driver/parcel-code', { small: true });
  await pressAndWait(page, 'Complete delivery', '2 attempts left');
  await captureScreen(page, 'driver/parcel-code-wrong');
  for (const expectedText of ['1 attempt left', 'Too many wrong codes']) {
    await codeField.fill(wrongCode);
    await pressAndWait(page, 'Complete delivery', expectedText);
  }
  await captureScreen(page, 'driver/parcel-code-blocked');
});

for (const { language, suffix, labels } of [
  {
    language: 'en',
    suffix: '',
    labels: {
      accept: 'Accept',
      pickUp: 'Picked up',
      complete: 'Complete delivery',
      receipt: 'View receipt',
    },
  },
  {
    language: 'es',
    suffix: '-es',
    labels: {
      accept: 'Aceptar',
      pickUp: 'Ya lo retiré',
      complete: 'Finalizar entrega',
      receipt: 'Ver recibo',
    },
  },
] as const) {
  test(`food offer${suffix}`, async ({ openApp, captureScreen }) => {
    const page = await openApp({ ...(await createSession('partner')), language });
    await expect(page.getByRole('switch')).toBeChecked();
    await dispatchOrder();
    await expect(page.getByRole('timer')).toBeVisible();
    await captureScreen(page, `driver/offer-food${suffix}`, { small: true });
  });

  test(`food steps${suffix}`, async ({ openApp, captureScreen }) => {
    const page = await openApp({ ...(await createSession('partner')), language });
    await expect(page.getByRole('switch')).toBeChecked();
    const job = await dispatchOrder();
    await pressAndWait(page, labels.accept, labels.pickUp);
    await captureScreen(page, `driver/food-pickup${suffix}`, { small: true });
    await pressAndWait(page, labels.pickUp, labels.complete);
    await page.getByRole('textbox').fill(String(job.dropCode));
    await captureScreen(page, `driver/food-code${suffix}`, { small: true });
    await pressAndWait(page, labels.complete, labels.receipt);
    await captureScreen(page, `driver/food-completed${suffix}`, { small: true });
  });
}
