import { useNavigation } from '@react-navigation/native';

import type { Role } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { roleSelected } from '../../redux/slices/roleSlice';

/** Returns a function that makes `role` the active role and shows its first tab. */
export function useOpenRoleHome(): (role: Role) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (role) => {
    dispatch(roleSelected(role));
    navigation.reset({ index: 0, routes: [{ name: 'RoleHome' }] });
  };
}
