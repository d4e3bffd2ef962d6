import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { useRemainingSeconds } from './useRemainingSeconds';

const STROKE_WIDTH = 7;
const URGENT_SECONDS = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  remainingMs: number;
  totalMs: number;
  receivedAtMs?: number;
  size?: number;
  onExpire?: () => void;
};

export function CountdownRing({
  remainingMs,
  totalMs,
  receivedAtMs,
  size = 80,
  onExpire,
}: Props): ReactElement {
  const { colors } = useTheme();
  const seconds = useRemainingSeconds(remainingMs, receivedAtMs);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  const animatedSeconds = useSharedValue(seconds);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * Math.max(0, 1 - (animatedSeconds.get() * 1000) / totalMs),
  }));
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (seconds === 0) notifyExpiry();
    else animatedSeconds.set(withTiming(seconds - 1, { duration: 1000, easing: Easing.linear }));
  }, [seconds, animatedSeconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.secondsLeft', { count: seconds })}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.rings}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.control} />
          <AnimatedCircle
            {...ring}
            stroke={seconds > URGENT_SECONDS ? colors.accent : colors.danger}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant={size >= 72 ? 'title' : 'section'} role="none" maxFontSizeMultiplier={1}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
