import { api } from '../../redux/api';
import { selectProfile } from '../../redux/api/selectors';
import { trackingTicked } from '../../redux/appEvents';
import type { RootState } from '../../redux/rootReducer';
import { selectIsOffline } from '../../redux/slices/connectionSlice';
import type { ServiceContext } from '../../redux/types';

const REFETCH_INTERVAL_MS = 15_000;

function selectHasOpenRestaurant(state: RootState): boolean {
  const id = selectProfile(state)?.restaurantId;
  return (
    id !== undefined && api.endpoints.getRestaurant.select({ id })(state).data?.isOpen === true
  );
}

/**
 * Covers lost socket events. Entries carry the `Live` tag only while they show an active job or an
 * online driver, or after a failed request, so an idle account sends no request. Returns the
 * function that stops the timer.
 */
export function startPeriodicRefetch({
  dispatch,
  getState,
  startListening,
}: ServiceContext): () => void {
  let refetchedAtMs = performance.now();

  function refetchLiveEntries(): void {
    refetchedAtMs = performance.now();
    const state = getState();
    if (!selectIsOffline(state)) {
      dispatch(
        api.util.invalidateTags(selectHasOpenRestaurant(state) ? ['Live', 'LiveOrders'] : ['Live']),
      );
    }
  }

  const timer = setInterval(refetchLiveEntries, REFETCH_INTERVAL_MS);
  startListening({
    actionCreator: trackingTicked,
    effect: () => {
      if (performance.now() - refetchedAtMs > REFETCH_INTERVAL_MS) {
        refetchLiveEntries();
      }
    },
  });

  return () => clearInterval(timer);
}
