import type { Role } from '../../redux/api';
import { useAppSelector } from '../../redux/hooks';
import { selectSelectedRole } from '../../redux/slices/roleSlice';
import { useProfile } from './useProfile';

/** Returns the role last selected, or `customer` if the account does not hold it. */
export function useActiveRole(): Role {
  const selectedRole = useAppSelector(selectSelectedRole);
  return useProfile().roles.includes(selectedRole) ? selectedRole : 'customer';
}
