import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '../motion/useEntranceProgress';
import { KeyboardSafeView } from '../scaffolds/KeyboardSafeView';
import { useBottomPadding } from '../scaffolds/useBottomPadding';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { useSheetStyles } from './useSheetStyles';

const START_OFFSET = 120;

type Props = Omit<SheetBodyProps, 'scrollable'> & {
  onHeightChange?: (height: number) => void;
  /** The largest share of the window height that the panel covers. */
  maxHeightRatio?: number;
};

/** A non-modal sheet at the bottom of a map. Touches above it reach the map. */
export function MapPanel({
  onHeightChange,
  maxHeightRatio = 0.62,
  ...bodyProps
}: Props): ReactElement {
  const sheetStyles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const windowHeight = useWindowDimensions().height;
  const maxHeight = windowHeight * maxHeightRatio;
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return (
    <KeyboardSafeView style={[styles.anchor, { maxHeight: windowHeight - insets.top }]}>
      <Animated.View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[sheetStyles.sheet, { maxHeight, paddingBottom }, entranceStyle]}
      >
        <View style={sheetStyles.handle} />
        <SheetBody {...bodyProps} />
      </Animated.View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
