import type { ReactElement } from 'react';

import { toneColors, type Tone } from '../tones';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'accent', size = 40 }: Props): ReactElement {
  const { background, foreground } = toneColors[tone];
  return (
    <Circle size={size} color={background}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={foreground} />
    </Circle>
  );
}
