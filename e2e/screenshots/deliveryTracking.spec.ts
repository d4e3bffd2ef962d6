import sharp from 'sharp';

import type { UploadedFile } from '../../src/redux/api';
import { advanceServerClock, type Account } from '../../test/api/accounts';
import { acceptOffer, placeOrder, requestParcel } from '../../test/api/jobs';
import { createOnlineDriver, createRestaurantOwner } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { clickButton } from '../support/clickButton';
import {
  createResident,
  DRIVER_POSITION,
  DROP_FIELDS,
  TRIP_FIELDS,
} from '../support/montevideoTrip';

function createCourier() {
  return createOnlineDriver({
    kind: 'partner',
    name: 'Nico Pereira',
    position: DRIVER_POSITION,
    vehicle: { make: 'Yamaha', model: 'Ray', plate: 'SMK 302', seats: 1, rideClass: 'bike' },
  });
}

async function createPhoto(illustration: string) {
  const jpeg = await sharp({
    create: { width: 520, height: 390, channels: 3, background: 'wheat' },
  })
    .composite([{ input: `assets/illustrations/${illustration}.webp` }])
    .jpeg()
    .toBuffer();
  return new Blob([new Uint8Array(jpeg)]);
}

async function pickUpWithPhoto({ api }: Account, jobPath: string, illustration: string) {
  const photo = new FormData();
  photo.append('file', await createPhoto(illustration), 'photo.jpg');
  const { url } = await api.post<UploadedFile>('/files', photo);
  await api.post('/me/location', { lat: -34.9105, lng: -56.1845, heading: 100 });
  await api.post(`${jobPath}/pick-up`, { pickupPhotoUrl: url });
}

test('a parcel', async ({ openApp, captureScreen }) => {
  const customer = await createResident();
  const courier = await createCourier();
  const { id, dropCode } = await requestParcel(customer, TRIP_FIELDS);
  const path = `/jobs/${id}`;
  await acceptOffer(courier);
  const page = await openApp({ account: customer, path });
  await expect(page.getByRole('heading', { name: 'Nico is on the way' })).toBeVisible();
  await captureScreen(page, 'ride/parcel-accepted', { small: true });

  await pickUpWithPhoto(courier, path, 'package');
  await page.getByRole('img', { name: 'Pickup photo' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride/parcel-picked-up');

  await courier.api.post(`${path}/complete`, { dropCode });
  await expect(page.getByRole('heading', { name: 'Parcel delivered' })).toBeVisible();
  await captureScreen(page, 'ride/parcel-completed');

  await clickButton(page, 'View receipt');
  await expect(page.getByText('Timeline')).toBeVisible();
  await captureScreen(page, 'ride/receipt-parcel');
});

test('a parcel that finds no courier', async ({ openApp, captureScreen }) => {
  const customer = await createResident();
  await createCourier();
  const { id } = await requestParcel(customer, TRIP_FIELDS);
  const page = await openApp({ account: customer, path: `/jobs/${id}` });
  await expect(page.getByText('Drop-off code')).toBeVisible();
  await captureScreen(page, 'ride/parcel-requested');

  await advanceServerClock(20_000);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'ride/parcel-no-driver');
});

test('an order that finds no courier', async ({ openApp, captureScreen }) => {
  const customer = await createResident();
  const owner = await createRestaurantOwner();
  await createCourier();
  const { id } = await placeOrder(customer, owner, DROP_FIELDS);
  await owner.api.post(`/orders/${id}/accept`);
  const page = await openApp({ account: customer, path: `/jobs/${id}` });
  await expect(page.getByText('Drop-off code')).toBeVisible();
  await captureScreen(page, 'ride/order-requested');

  await advanceServerClock(20_000);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'ride/order-no-driver');
});

test('a food order and its receipts', async ({ openApp, captureScreen }) => {
  const customer = await createResident();
  const owner = await createRestaurantOwner({
    name: 'Pizzería Sarandí',
    items: [
      { name: 'Margherita', price: 34000 },
      { name: 'Flan with dulce de leche', price: 18000 },
    ],
  });
  const { id, dropCode } = await placeOrder(customer, owner, DROP_FIELDS);
  const path = `/jobs/${id}`;
  const page = await openApp({ account: customer, path });
  await expect(page.getByRole('heading', { name: 'Order sent' })).toBeVisible();
  await captureScreen(page, 'ride/order-placed');

  const courier = await createCourier();
  await owner.api.post(`/orders/${id}/accept`);
  await acceptOffer(courier);
  await expect(page.getByText('Nico Pereira')).toBeVisible();
  await captureScreen(page, 'ride/order-accepted');

  const spanishPage = await openApp({ account: customer, path, language: 'es' });
  await expect(spanishPage.getByText('Código de entrega')).toBeVisible();
  await captureScreen(spanishPage, 'ride/order-es', { small: true });

  await pickUpWithPhoto(courier, path, 'takeout');
  await expect(page.getByRole('heading', { name: 'Your order is on its way' })).toBeVisible();
  await captureScreen(page, 'ride/order-picked-up');

  await page.getByRole('img', { name: 'Pickup photo' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride/order-pickup-photo');

  await courier.api.post(`${path}/complete`, { dropCode });
  await expect(page.getByRole('heading', { name: 'Enjoy your meal' })).toBeVisible();
  await captureScreen(page, 'ride/order-completed');

  await clickButton(page, 'View receipt');
  await expect(page.getByRole('button', { name: 'Order again' })).toBeVisible();
  await captureScreen(page, 'ride/receipt-order');

  const restaurantPage = await openApp({ account: owner, role: 'restaurant', path });
  await expect(restaurantPage.getByText('Timeline')).toBeVisible();
  await captureScreen(restaurantPage, 'ride/receipt-restaurant');
});

test('a rejected order', async ({ openApp, captureScreen }) => {
  const customer = await createResident();
  const owner = await createRestaurantOwner();
  const { id } = await placeOrder(customer, owner, DROP_FIELDS);
  const page = await openApp({ account: customer, path: `/jobs/${id}` });
  await expect(page.getByRole('heading', { name: 'Order sent' })).toBeVisible();

  await owner.api.post(`/orders/${id}/reject`, { reason: 'Our oven broke down' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'ride/order-rejected');
});
