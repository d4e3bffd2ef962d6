import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEntranceProgress } from '../motion/useEntranceProgress';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

type SheetMotion = {
  dragGesture: PanGesture;
  motionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
};

/** Springs a sheet in from the bottom, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const startOffset = useWindowDimensions().height / 2;
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.set(withSpring(0));
    });

  const motionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - progress.get()) * startOffset + dragOffset.get() }],
  }));

  return { dragGesture, motionStyle };
}
