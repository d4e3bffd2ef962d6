import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** Returns the padding that keeps content clear of the home indicator, or of a tab bar's edge. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? spacing.lg : Math.max(insets.bottom + spacing.xs, spacing.lg);
}
