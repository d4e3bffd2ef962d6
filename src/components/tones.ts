import type { ColorName } from '../theme';

export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

export type ColorPair = { background: ColorName; foreground: ColorName };

export const toneColors: Record<Tone, ColorPair> = {
  accent: { background: 'accentSoft', foreground: 'accent' },
  neutral: { background: 'control', foreground: 'textMuted' },
  success: { background: 'successSoft', foreground: 'success' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
};
