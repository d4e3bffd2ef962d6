import { AppState } from 'react-native';

import { t } from '../../i18n';
import { api, type Offer } from '../../redux/api';
import { selectDriverProfile } from '../../redux/api/selectors';
import { appForegrounded } from '../../redux/appEvents';
import { createChangePredicate } from '../../redux/createChangePredicate';
import type { RootState } from '../../redux/rootReducer';
import { selectSessionStatus } from '../../redux/slices/sessionSlice';
import type { ServiceContext } from '../../redux/types';
import { startRinging } from './startRinging';

const selectOffersQuery = api.endpoints.listOffers.select();

function selectIsDriverOnline(state: RootState): boolean {
  return selectSessionStatus(state) === 'signedIn' && selectDriverProfile(state)?.online === true;
}

function selectPendingOffer(state: RootState): Offer | undefined {
  return selectIsDriverOnline(state) ? selectOffersQuery(state).data?.items[0] : undefined;
}

/**
 * Rings and raises a notification for an offer that arrives in the background, where Android may
 * have unmounted the UI. It reads the cache, so it also covers an offer whose event was lost.
 */
export function startOfferAlerts({
  adapters,
  dispatch,
  getState,
  startListening,
}: ServiceContext): void {
  const { notifications, ringer } = adapters;

  startListening({
    predicate: createChangePredicate(selectIsDriverOnline),
    effect: async (_action, { condition }) => {
      if (selectIsDriverOnline(getState())) {
        const subscription = dispatch(api.endpoints.listOffers.initiate());
        await condition(createChangePredicate(selectIsDriverOnline));
        subscription.unsubscribe();
      }
    },
  });

  const hasOfferChanged = createChangePredicate((state) => selectPendingOffer(state)?.id);

  startListening({
    predicate: hasOfferChanged,
    effect: async (_action, { condition }) => {
      const offer = selectPendingOffer(getState());
      if (!offer || AppState.currentState !== 'background') {
        return;
      }
      const stopRinging = startRinging(ringer);
      // In the foreground, OfferSheet rings until the driver answers.
      const alertEnd = condition(
        (action, state, previousState) =>
          appForegrounded.match(action) || hasOfferChanged(action, state, previousState),
        offer.expiresInMs,
      );
      await Promise.all([
        alertEnd.finally(stopRinging),
        notifications.show({
          id: offer.id,
          channel: 'offers',
          title: t('system.offerNotification.title'),
          body: t('system.offerNotification.body'),
        }),
      ]);
      await notifications.dismiss(offer.id);
    },
  });
}
