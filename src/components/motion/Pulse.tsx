import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../theme';
import { Circle } from '../display/Circle';
import { useLoopProgress } from './useLoopProgress';

const RING_PHASES = [0.1, 0.43, 0.76];

type Props = { size: number; children?: ReactNode };

/** Rings that expand from behind `children` to a diameter of `size`. */
export function Pulse({ size, children }: Props): ReactElement {
  const progress = useLoopProgress(2400);
  return (
    <Circle size={size} color="transparent">
      {RING_PHASES.map((phase) => (
        <PulseRing key={phase} progress={progress} phase={phase} />
      ))}
      {children}
    </Circle>
  );
}

function PulseRing({
  progress,
  phase,
}: {
  progress: SharedValue<number>;
  phase: number;
}): ReactElement {
  const styles = useStyles();
  const ringStyle = useAnimatedStyle(() => {
    const expansion = (progress.get() + phase) % 1;
    return { opacity: 0.3 * (1 - expansion), transform: [{ scale: 0.45 + 0.55 * expansion }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ringStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { borderRadius: radii.full, backgroundColor: colors.accent },
}));
