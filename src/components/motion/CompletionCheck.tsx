import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Circle } from '../display/Circle';
import { Icon } from '../display/Icon';
import { useEntranceProgress } from './useEntranceProgress';

export function CompletionCheck({ size = 112 }: { size?: number }): ReactElement {
  const progress = useEntranceProgress({ delayMs: 120, dampingRatio: 0.5 });
  const checkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 45}deg` }],
  }));
  return (
    <Circle size={size} color="successSoft">
      <Animated.View style={checkStyle}>
        <Circle size={size * 0.7} color="success">
          <Icon name="check" size={size * 0.38} color="onAccent" />
        </Circle>
      </Animated.View>
    </Circle>
  );
}
