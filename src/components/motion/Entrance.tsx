import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntranceProgress } from './useEntranceProgress';

const STAGGER_MS = 70;
const START_OFFSET = 16;

type Props = { index?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades and slides its children in, later for a higher `index`. */
export function Entrance({ index = 0, style, children }: Props): ReactElement {
  const progress = useEntranceProgress({ delayMs: index * STAGGER_MS });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
