import {
  useUpdateFleetDriverMutation,
  type FleetInvite,
  type FleetInviteUpdate,
} from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';
import { runAction } from '../connection/runAction';

type FleetDriverUpdate = {
  updateDriver: (update: FleetInviteUpdate, onSuccess?: () => void) => void;
  /** The update whose request is in flight. */
  pendingUpdate: FleetInviteUpdate | undefined;
};

export function useFleetDriverUpdate({ id, fleetId }: FleetInvite): FleetDriverUpdate {
  const { haptics } = useAdapters();
  const [updateFleetDriver, { isLoading, originalArgs }] = useUpdateFleetDriverMutation();

  function updateDriver(fleetInviteUpdate: FleetInviteUpdate, onSuccess?: () => void): void {
    void runAction(async () => {
      await updateFleetDriver({ id: fleetId, inviteId: id, fleetInviteUpdate }).unwrap();
      haptics.play('success');
      onSuccess?.();
    });
  }

  return { updateDriver, pendingUpdate: isLoading ? originalArgs?.fleetInviteUpdate : undefined };
}
