import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

const BLOCK_PITCH = 60;
const BLOCK_SIZE = 50;
const GRID_INDEXES = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4];

// The route follows the gaps between blocks, which lie on multiples of BLOCK_PITCH.
const ROUTE_PATH =
  'M-170 60 H-134 Q-120 60 -120 46 V-46 Q-120 -60 -106 -60 H-14 Q0 -60 0 -46 V106 Q0 120 14 120 H106 Q120 120 120 106 V-46 Q120 -60 134 -60 H168';

/** Blocks fade with their distance from the center, faster vertically, so the grid has no edge. */
function getBlockOpacity(column: number, row: number): number {
  return Math.max(0, 0.13 - Math.hypot(column + 0.5, (row + 0.5) * 1.5) * 0.026);
}

/** A city grid at night, with a route from a pickup ring to a destination square. */
export function StreetBackdrop(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="-195 -260 390 520" fill="none">
        <G transform="rotate(-12)">
          {GRID_INDEXES.flatMap((row) =>
            GRID_INDEXES.map((column) => (
              <Rect
                key={`${row},${column}`}
                x={column * BLOCK_PITCH + 5}
                y={row * BLOCK_PITCH + 5}
                width={BLOCK_SIZE}
                height={BLOCK_SIZE}
                rx={11}
                fill={colors.onGradient}
                opacity={getBlockOpacity(column, row)}
              />
            )),
          )}
          <Path d={ROUTE_PATH} stroke={colors.highlight} strokeWidth={14} opacity={0.16} />
          <Path d={ROUTE_PATH} stroke={colors.highlight} strokeWidth={4.5} />
          <Circle cx={-178} cy={60} r={7} stroke={colors.highlight} strokeWidth={6} />
          <Rect
            x={170}
            y={-67}
            width={14}
            height={14}
            rx={3}
            stroke={colors.onGradient}
            strokeWidth={6}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Twice the parent's height, so that the grid fades out behind the logo and the headline.
  backdrop: {
    position: 'absolute',
    top: '-50%',
    bottom: '-50%',
    width: '100%',
    pointerEvents: 'none',
  },
});
