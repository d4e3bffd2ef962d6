import { useAppSelector } from '../../redux/hooks';
import { selectLocationAccess } from '../../redux/slices/locationAccessSlice';
import type { LocationAccess } from '../../services/locationAdapter';

/** The access is checked at launch, on each return to the foreground and after each prompt. */
export function useLocationAccess(): LocationAccess {
  return useAppSelector(selectLocationAccess);
}
