import type { ReactElement } from 'react';

import { toneColors, type ColorPair } from '../tones';
import { AppText } from './AppText';
import { Circle } from './Circle';
import { Icon } from './Icon';

const variantColors = {
  soft: toneColors.accent,
  glass: { background: 'glass', foreground: 'onGradient' },
} satisfies Record<string, ColorPair>;

type Props = { name: string; size?: number; variant?: keyof typeof variantColors };

/** A capitalized word takes precedence over a particle, such as "de" in "María de los Ángeles". */
function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const secondWord = otherWords.find((word) => word !== word.toLowerCase()) ?? otherWords[0] ?? '';
  return [firstWord, secondWord]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 44, variant = 'soft' }: Props): ReactElement {
  const { background, foreground } = variantColors[variant];
  const initials = getInitials(name);
  return (
    <Circle aria-hidden size={size} color={background}>
      {initials ? (
        <AppText
          variant="button"
          color={foreground}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="user" size={size * 0.45} color={foreground} />
      )}
    </Circle>
  );
}
