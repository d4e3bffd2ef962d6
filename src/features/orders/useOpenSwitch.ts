import { useUpdateRestaurantMutation } from '../../redux/api';
import { runAction } from '../connection/runAction';

type OpenSwitch = { setOpen: (isOpen: boolean) => void; isSaving: boolean };

export function useOpenSwitch(id: string): OpenSwitch {
  const [updateRestaurant, { isLoading }] = useUpdateRestaurantMutation();
  return {
    setOpen: (isOpen) =>
      void runAction(() => updateRestaurant({ id, restaurantUpdate: { isOpen } }).unwrap()),
    isSaving: isLoading,
  };
}
