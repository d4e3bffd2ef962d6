import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '../../theme';

/** Returns the height that the status bar and the buttons of a `MapTopBar` cover. */
export function useMapTopInset(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE;
}
