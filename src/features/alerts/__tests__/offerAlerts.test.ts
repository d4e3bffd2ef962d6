import { waitFor } from '@testing-library/react-native';

import { buildOffer } from '../../../../test/buildDriver';
import { SAMPLE_ONLINE_DRIVER, SAMPLE_PROFILE } from '../../../../test/fakes/sampleAccount';
import { setAppState } from '../../../../test/setAppState';
import { startServices } from '../../../../test/startServices';
import { api, type Offer } from '../../../redux/api';
import { signOutRequested } from '../../../redux/appEvents';

const OFFER = buildOffer({ expiresInMs: 600_000 });

function startOnlineDriver(offers: Offer[]) {
  return startServices({
    responses: {
      'GET /me': { ...SAMPLE_PROFILE, roles: ['driver'], notificationsEnabled: false },
      'GET /me/driver': SAMPLE_ONLINE_DRIVER,
      'GET /offers': { items: offers },
    },
  });
}

async function startRingingDriver(offer = OFFER) {
  setAppState('background');
  const app = await startOnlineDriver([offer]);
  await waitFor(() => expect(app.fakes.ringer.start).toHaveBeenCalled());
  return app;
}

it('rings without a UI for an offer that arrives in the background', async () => {
  const { fakes, responses, listRequests, deliverEvent } = await startOnlineDriver([]);
  await waitFor(() => expect(listRequests('GET /offers')).toHaveLength(1));
  setAppState('background');

  responses['GET /offers'] = { items: [OFFER] };
  await deliverEvent({ type: 'offer:new', data: OFFER });

  await waitFor(() => expect(fakes.ringer.start).toHaveBeenCalledTimes(1));
  expect(fakes.ringer.stop).not.toHaveBeenCalled();
});

it('raises a notification without a socket event, also with notifications turned off', async () => {
  const { fakes } = await startRingingDriver();

  expect(fakes.notifications.show.mock.calls).toMatchObject([
    [{ id: OFFER.id, channel: 'offers' }],
  ]);
});

it('stops ringing and dismisses the notification when the server ends the offer', async () => {
  const { fakes, responses, deliverEvent } = await startRingingDriver();

  responses['GET /offers'] = { items: [] };
  await deliverEvent({ type: 'offer:expired', data: OFFER });

  await waitFor(() => expect(fakes.notifications.dismiss).toHaveBeenCalledWith(OFFER.id));
  expect(fakes.ringer.stop).toHaveBeenCalledTimes(1);
});

it('stops ringing when another device accepts the offer', async () => {
  const { fakes, responses, deliverEvent } = await startRingingDriver();

  responses['GET /offers'] = { items: [] };
  await deliverEvent({ type: 'job:update', data: { jobId: OFFER.jobId, status: 'accepted' } });

  await waitFor(() => expect(fakes.ringer.stop).toHaveBeenCalledTimes(1));
});

it('stops ringing at the expiry, without an event from the server', async () => {
  const { fakes } = await startRingingDriver(buildOffer({ expiresInMs: 0 }));

  await waitFor(() => expect(fakes.ringer.stop).toHaveBeenCalledTimes(1));
});

it('releases the ringer on a return to the foreground', async () => {
  const { fakes } = await startRingingDriver();

  setAppState('active');

  await waitFor(() => expect(fakes.ringer.stop).toHaveBeenCalledTimes(1));
});

it('stops ringing at sign-out', async () => {
  const { fakes, store } = await startRingingDriver();

  store.dispatch(signOutRequested());

  await waitFor(() => expect(fakes.ringer.stop).toHaveBeenCalledTimes(1));
});

it('raises no notification in the foreground', async () => {
  const { fakes, store } = await startOnlineDriver([OFFER]);

  await waitFor(() =>
    expect(api.endpoints.listOffers.select()(store.getState()).isSuccess).toBe(true),
  );

  expect(fakes.notifications.show).not.toHaveBeenCalled();
});
