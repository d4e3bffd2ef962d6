import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { t } from '../../i18n';
import { api } from '../../redux/api';
import { selectProfile } from '../../redux/api/selectors';
import { appForegrounded, socketEventReceived } from '../../redux/appEvents';
import { languageSelected } from '../../redux/slices/preferencesSlice';
import { sessionEnded, tokenReceived } from '../../redux/slices/sessionSlice';
import type { ServiceContext } from '../../redux/types';
import { toLocalNotification } from './toLocalNotification';

const { createJob, setDriverOnline, updateProfile, updateRestaurant } = api.endpoints;

/** Reports whether the user has just started something that produces notifications. */
function needsPermission(action: UnknownAction): boolean {
  return (
    createJob.matchFulfilled(action) ||
    (setDriverOnline.matchFulfilled(action) && action.payload.online) ||
    (updateRestaurant.matchFulfilled(action) && action.payload.isOpen) ||
    (updateProfile.matchFulfilled(action) &&
      action.meta.arg.originalArgs.notificationsEnabled === true)
  );
}

/** Raises a notification for each inbox entry that arrives while the app is in the background. */
export function startLocalNotifications({
  adapters,
  getState,
  startListening,
}: ServiceContext): void {
  const { notifications } = adapters;

  startListening({
    matcher: isAnyOf(tokenReceived, languageSelected),
    effect: () =>
      notifications.registerChannels({
        offers: t('system.channel.offers'),
        orders: t('system.channel.orders'),
        updates: t('system.channel.updates'),
      }),
  });

  startListening({ predicate: needsPermission, effect: () => notifications.requestPermission() });
  // The open app shows the same events.
  startListening({
    matcher: isAnyOf(appForegrounded, sessionEnded),
    effect: () => notifications.dismissAll(),
  });

  startListening({
    actionCreator: socketEventReceived,
    effect: async ({ payload: event }) => {
      if (event.type !== 'notification:new' || AppState.currentState !== 'background') {
        return;
      }
      const notification = toLocalNotification(event.data);
      if (notification.channel === 'orders' || selectProfile(getState())?.notificationsEnabled) {
        await notifications.show(notification);
      }
    },
  });
}
