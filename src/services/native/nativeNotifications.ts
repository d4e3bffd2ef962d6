import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannel, NotificationsAdapter } from '../adapters';

type ChannelOptions = Omit<Notifications.NotificationChannelInput, 'name'>;

function takeResponseUrl(response: Notifications.NotificationResponse | null): string | undefined {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : undefined;
}

/**
 * `ringSound` names a file that the expo-notifications config plugin has copied into the native
 * project. Without it, offers and orders have the system's default sound.
 */
export function createNativeNotifications(ringSound?: string): NotificationsAdapter {
  const urgentChannel = {
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 500, 300, 500, 300, 500],
    // A `sound` key without a value would make an Android channel silent.
    ...(ringSound !== undefined && { sound: ringSound }),
  };
  const channels: Record<NotificationChannel, ChannelOptions> = {
    offers: urgentChannel,
    orders: urgentChannel,
    updates: { importance: Notifications.AndroidImportance.HIGH },
  };

  return {
    async registerChannels(names) {
      if (Platform.OS === 'android') {
        for (const channel of Object.keys(channels) as NotificationChannel[]) {
          await Notifications.setNotificationChannelAsync(channel, {
            ...channels[channel],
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
        content: { title, body, data: url ? { url } : {}, sound: channels[channel].sound ?? true },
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
}
