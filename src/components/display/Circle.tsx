import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, useTheme, type ColorName } from '../../theme';

type Props = ViewProps & { size: number; color: ColorName };

/** A filled circle that centers its children. */
export function Circle({ size, color, style, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  const fill = { width: size, height: size, backgroundColor: colors[color] };
  return <View style={[styles.circle, fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
