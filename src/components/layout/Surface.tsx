import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing, type SpacingName } from '../../theme';
import { Touchable } from '../controls/Touchable';

type Props = {
  variant?: 'outlined' | 'muted' | 'soft' | 'highlighted' | 'selected';
  padding?: SpacingName;
  gap?: SpacingName;
  onPress?: () => void;
  /** Accessible name of a pressable surface. Defaults to its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Surface({
  variant = 'outlined',
  padding = 'lg',
  gap = 'none',
  onPress,
  label,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const surfaceStyle = [
    styles.base,
    styles[variant],
    { padding: spacing[padding], gap: spacing[gap] },
    style,
  ];
  if (!onPress) return <View style={surfaceStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={surfaceStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { borderRadius: radii.card, overflow: 'hidden' },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  muted: { backgroundColor: colors.surfaceMuted },
  soft: { backgroundColor: colors.accentSoft },
  highlighted: { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.accent },
  selected: { backgroundColor: colors.accentSoft, borderWidth: 1, borderColor: colors.accent },
}));
