import { useProfile } from '../session/useProfile';

/** Returns the id of the account's fleet. Only screens of the fleet role may call it. */
export function useFleetId(): string {
  const { id, fleetId } = useProfile();
  if (!fleetId) throw new Error(`Profile ${id} has no fleetId.`);
  return fleetId;
}
