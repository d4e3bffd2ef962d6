import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Entrance, Gradient, Illustration, Row, useLoopProgress } from '../../../components';
import { gradients, useTheme } from '../../../theme';
import { StreetBackdrop } from './StreetBackdrop';

const SWAY_DURATION_MS = 5200;
const SWAY_DISTANCE = 4;

// `scale` and `offset` are fractions of the base tile size.
const TILES = [
  {
    illustration: 'package',
    gradient: gradients.parcel,
    scale: 0.72,
    offset: -0.06,
    rotation: '-12deg',
  },
  { illustration: 'comfort', gradient: gradients.ride, scale: 1, offset: -0.1, rotation: '-4deg' },
  { illustration: 'burger', gradient: gradients.food, scale: 0.72, offset: 0.1, rotation: '9deg' },
] as const;

/** The three services as tiles that float over a route. It fills the free height of its parent. */
export function WelcomeArtwork(): ReactElement {
  const { width, height } = useWindowDimensions();
  const baseSize = Math.min(width * 0.33, height * 0.15);
  return (
    <Row
      aria-hidden
      justify="center"
      style={[styles.artwork, { gap: baseSize * 0.14, minHeight: baseSize * 1.5 }]}
    >
      <StreetBackdrop />
      {TILES.map((tile, index) => (
        <Entrance key={tile.illustration} index={index + 1}>
          <FloatingTile tile={tile} baseSize={baseSize} phase={index / TILES.length} />
        </Entrance>
      ))}
    </Row>
  );
}

type TileProps = { tile: (typeof TILES)[number]; baseSize: number; phase: number };

function FloatingTile({ tile, baseSize, phase }: TileProps): ReactElement {
  const { shadows } = useTheme();
  const { illustration, gradient, scale, offset, rotation } = tile;
  const size = baseSize * scale;
  const progress = useLoopProgress(SWAY_DURATION_MS);
  const swayStyle = useAnimatedStyle(() => {
    const sway = Math.sin((progress.get() + phase) * 2 * Math.PI) * SWAY_DISTANCE;
    return { transform: [{ translateY: baseSize * offset + sway }, { rotate: rotation }] };
  });
  const frame = { width: size, height: size, borderRadius: size * 0.26 };
  return (
    <Animated.View
      style={[{ borderRadius: frame.borderRadius, boxShadow: shadows.floating }, swayStyle]}
    >
      <Gradient colors={gradient} style={[styles.tile, frame]}>
        <Illustration name={illustration} size={size * 0.74} />
      </Gradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
