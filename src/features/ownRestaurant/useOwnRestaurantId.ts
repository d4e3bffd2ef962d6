import { useProfile } from '../session/useProfile';

/** Returns the id of the account's restaurant. The caller must have the restaurant role. */
export function useOwnRestaurantId(): string {
  const { id, restaurantId } = useProfile();
  if (restaurantId === undefined) {
    throw new Error(`Profile ${id} has no restaurantId`);
  }
  return restaurantId;
}
