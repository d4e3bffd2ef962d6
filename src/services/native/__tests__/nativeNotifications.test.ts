import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from '../nativeNotifications';

const nativeNotifications = createNativeNotifications('ring.wav');
const notifications = jest.mocked(Notifications);

const RESPONSE = {
  notification: { request: { content: { data: { url: 'vaiven://jobs/1' } } } },
} as unknown as Notifications.NotificationResponse;

it('creates a channel each for offers, orders and updates on Android', async () => {
  await nativeNotifications.registerChannels({
    offers: 'Requests',
    orders: 'Orders',
    updates: 'Updates',
  });

  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      android: [
        ['offers', { name: 'Requests', sound: 'ring.wav' }],
        ['orders', { name: 'Orders', sound: 'ring.wav' }],
        ['updates', { name: 'Updates' }],
      ],
      default: [],
    }),
  );
});

it.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('with permission %j, prompts %d times', async (permission, promptCount) => {
  notifications.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );

  await nativeNotifications.requestPermission();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
});

it('shows a notification at once, with the sound of its channel', async () => {
  await nativeNotifications.show({
    id: '1',
    channel: 'orders',
    title: 'A',
    body: 'B',
    url: 'vaiven://jobs/1',
  });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1',
    content: { title: 'A', body: 'B', data: { url: 'vaiven://jobs/1' }, sound: 'ring.wav' },
    trigger: Platform.OS === 'android' ? { channelId: 'orders' } : null,
  });
});

it('returns and clears the URL of the notification that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

  expect(nativeNotifications.takeLaunchUrl()).toBe('vaiven://jobs/1');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('passes the URL of a pressed notification to the listener', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToPresses(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith('vaiven://jobs/1');
});
