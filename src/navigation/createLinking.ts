import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { NotificationsAdapter } from '../services/adapters';
import { APP_LINK_PREFIX } from '../services/appLinks';
import type { RootStackParams } from './routeParams';

// The system returns the launch URL for the life of the process, and the navigator remounts.
let isLaunchUrlHandled = false;

async function takeLaunchUrl(): Promise<string | null> {
  const url = isLaunchUrlHandled ? null : Linking.getInitialURL();
  isLaunchUrlHandled = true;
  return url;
}

/** Routes `vaiven://` links and the presses of local notifications. */
export function createLinking(
  notifications: NotificationsAdapter,
): LinkingOptions<RootStackParams> {
  return {
    prefixes: [APP_LINK_PREFIX],
    config: {
      initialRouteName: 'RoleHome',
      screens: { JobLink: 'jobs/:jobId', Chat: 'jobs/:jobId/chat', Inbox: 'inbox' },
    },
    getInitialURL: () => notifications.takeLaunchUrl() ?? takeLaunchUrl(),
    subscribe: (listener) => {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromPresses = notifications.subscribeToPresses(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromPresses();
      };
    },
  };
}
