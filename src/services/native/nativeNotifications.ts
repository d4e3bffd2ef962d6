import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannel, NotificationsAdapter } from '../adapters';

/** The expo-notifications config plugin copies this file into the native projects. */
const RING_SOUND = 'ring.wav';

const URGENT_CHANNEL = {
  importance: Notifications.AndroidImportance.MAX,
  sound: RING_SOUND,
  vibrationPattern: [0, 500, 300, 500, 300, 500],
};

const CHANNELS: Record<
  NotificationChannel,
  Omit<Notifications.NotificationChannelInput, 'name'>
> = {
  offers: URGENT_CHANNEL,
  orders: URGENT_CHANNEL,
  updates: { importance: Notifications.AndroidImportance.HIGH },
};

function takeResponseUrl(response: Notifications.NotificationResponse | null): string | undefined {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : undefined;
}

export const nativeNotifications: NotificationsAdapter = {
  async registerChannels(names) {
    if (Platform.OS === 'android') {
      for (const channel of Object.keys(CHANNELS) as NotificationChannel[]) {
        await Notifications.setNotificationChannelAsync(channel, {
          ...CHANNELS[channel],
          name: names[channel],
        });
      }
    }
  },

  async requestPermission() {
    // Android 13 reports `denied` before the first prompt, so only `canAskAgain` is reliable.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync();
    }
  },

  async show({ id, channel, title, body, url }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: url ? { url } : {}, sound: CHANNELS[channel].sound ?? true },
      trigger: Platform.OS === 'android' ? { channelId: channel } : null,
    });
  },

  dismiss: Notifications.dismissNotificationAsync,

  dismissAll: Notifications.dismissAllNotificationsAsync,

  takeLaunchUrl: () => takeResponseUrl(Notifications.getLastNotificationResponse()),

  subscribeToPresses(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const url = takeResponseUrl(response);
      if (url) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
