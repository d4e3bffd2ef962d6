import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { AccentContext } from './AccentProvider';
import { getTheme, type Theme } from './themes';

/** Returns the theme for the system color scheme and the nearest `AccentProvider`. */
export function useTheme(): Theme {
  return getTheme(useColorScheme() === 'dark' ? 'dark' : 'light', useContext(AccentContext));
}
