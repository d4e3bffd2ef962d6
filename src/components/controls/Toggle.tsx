import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Touchable } from './Touchable';

const KNOB_TRAVEL = 20;

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** Unlike the native `Switch`, it moves only with `value`, so a rejected change never shows. */
export function Toggle({ label, value, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.knob, knobStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: { width: 52, padding: 3, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.success },
  knob: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.knob },
}));
