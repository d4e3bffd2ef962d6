import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

type Props = { topInset: number; bottomInset: number };

/** Draws a pin whose tip is at the center that a `MapCanvas` with the same insets reports. */
export function CenterPin({ topInset, bottomInset }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { top: topInset, bottom: bottomInset }]}>
      <Svg width={44} height={120} viewBox="-22 -60 44 120">
        <Ellipse rx={9} ry={4} fill={colors.accent} opacity={0.3} />
        <Rect x={-1.5} y={-24} width={3} height={24} rx={1.5} fill={colors.text} />
        <Circle cy={-38} r={18} fill={colors.accent} stroke={colors.surface} strokeWidth={3} />
        <Circle cy={-38} r={6} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
