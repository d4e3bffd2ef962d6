import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Sets the status bar style only while its screen is focused, since other screens stay mounted. */
export function FocusedStatusBar({
  style = 'auto',
}: {
  style?: StatusBarStyle;
}): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
