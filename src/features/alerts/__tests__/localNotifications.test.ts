import { buildJob } from '../../../../test/buildJob';
import { SAMPLE_PROFILE } from '../../../../test/fakes/sampleAccount';
import { setAppState } from '../../../../test/setAppState';
import { startServices } from '../../../../test/startServices';
import { api, type NotificationCategory, type SocketEvent } from '../../../redux/api';

function createNotificationEvent(category: NotificationCategory, jobId?: string): SocketEvent {
  const data = {
    id: category,
    category,
    jobId,
    title: 'Title',
    body: 'Body',
    read: false,
    createdAt: '',
  };
  return { type: 'notification:new', data };
}

async function deliverInBackground(events: SocketEvent[], notificationsEnabled = true) {
  const { fakes, deliverEvent } = await startServices({
    responses: { 'GET /me': { ...SAMPLE_PROFILE, notificationsEnabled } },
  });
  setAppState('background');
  for (const event of events) {
    await deliverEvent(event);
  }
  return fakes.notifications;
}

it.each([
  [
    'an order',
    createNotificationEvent('order', '1'),
    { channel: 'orders', url: 'vaiven://jobs/1' },
  ],
  [
    'a job update',
    createNotificationEvent('job', '1'),
    { channel: 'updates', url: 'vaiven://jobs/1' },
  ],
  ['a message', createNotificationEvent('message', '1'), { url: 'vaiven://jobs/1/chat' }],
  ['an invite', createNotificationEvent('invite'), { url: 'vaiven://inbox' }],
])('raises a notification for %s in the background', async (_description, event, expected) => {
  const { show } = await deliverInBackground([event]);

  expect(show.mock.calls).toMatchObject([[expected]]);
});

it('raises none in the foreground', async () => {
  const { fakes, deliverEvent } = await startServices();

  await deliverEvent(createNotificationEvent('order', '1'));

  expect(fakes.notifications.show).not.toHaveBeenCalled();
});

it('silences updates, but not orders, when notifications are turned off', async () => {
  const events = [createNotificationEvent('job', '1'), createNotificationEvent('order', '1')];

  const { show } = await deliverInBackground(events, false);

  expect(show.mock.calls.map(([{ channel }]) => channel)).toEqual(['orders']);
});

it('dismisses its notifications on a return to the foreground', async () => {
  const { dismissAll } = await deliverInBackground([createNotificationEvent('order', '1')]);

  setAppState('active');

  expect(dismissAll).toHaveBeenCalledTimes(1);
});

it('asks for permission at the first booking, not at launch', async () => {
  const { fakes, store } = await startServices({ responses: { 'POST /jobs': buildJob() } });
  expect(fakes.notifications.requestPermission).not.toHaveBeenCalled();

  await store.dispatch(
    api.endpoints.createJob.initiate({ type: 'ride', dropText: 'A', dropLat: 1, dropLng: 1 }),
  );

  expect(fakes.notifications.requestPermission).toHaveBeenCalled();
});
