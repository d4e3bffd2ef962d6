import type { Profile } from '../../redux/api';
import { selectProfile } from '../../redux/api/selectors';
import { useAppSelector } from '../../redux/hooks';

export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile);
  if (!profile) {
    throw new Error('useProfile was called outside a signed-in screen');
  }
  return profile;
}
