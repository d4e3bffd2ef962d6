import type { ReactElement } from 'react';

import { toneColors, type Tone } from '../tones';
import { Circle } from './Circle';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationSources';

type Props = { name: IllustrationName; size?: number; tone?: Tone };

export function IllustrationTile({ name, size = 56, tone = 'accent' }: Props): ReactElement {
  return (
    <Circle size={size} color={toneColors[tone].background} style={{ borderRadius: size * 0.22 }}>
      <Illustration name={name} size={Math.round(size * 0.68)} />
    </Circle>
  );
}
