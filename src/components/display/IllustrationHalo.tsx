import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toneColors, type Tone } from '../tones';
import { Circle } from './Circle';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationSources';

type Props = { name: IllustrationName; size: number; tone?: Tone };

/** An illustration on two concentric circles. */
export function IllustrationHalo({ name, size, tone = 'accent' }: Props): ReactElement {
  const { background } = toneColors[tone];
  return (
    <Circle size={size} color="transparent">
      <Circle size={size} color={background} style={styles.outerCircle} />
      <Circle size={size * 0.82} color={background}>
        <Illustration name={name} size={size / 2} />
      </Circle>
    </Circle>
  );
}

const styles = StyleSheet.create({
  outerCircle: { position: 'absolute', opacity: 0.45 },
});
