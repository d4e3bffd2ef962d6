export { AccentProvider, withAccent } from './AccentProvider';
export { createThemedStyles } from './createThemedStyles';
export { gradients, type GradientColors } from './gradients';
export { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing, type SpacingName } from './layout';
export { getTheme, type Accent, type ColorName, type Theme } from './themes';
export { fontSources, MAX_FONT_SCALE, typography, type TextVariant } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
export { useTheme } from './useTheme';
