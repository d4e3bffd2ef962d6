import { toneColors, type ColorPair } from '../tones';

export const buttonColors = {
  primary: { background: 'accent', foreground: 'onAccent' },
  soft: toneColors.accent,
  neutral: { background: 'control', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerSoft: toneColors.danger,
  inverse: { background: 'inverse', foreground: 'onInverse' },
  floating: { background: 'surfaceRaised', foreground: 'text' },
  glass: { background: 'glass', foreground: 'onGradient' },
  text: { background: 'transparent', foreground: 'textMuted' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof buttonColors;
