import type { Hue } from './palette';

export type GradientColors = readonly [string, string, ...string[]];

/** White text is legible on `home`, and on the first color of the four service gradients. */
export const gradients = {
  home: ['#0E1330', '#1F2370', '#3A2FA8'],
  ride: ['#2153DF', '#4384FA'],
  parcel: ['#5B34DA', '#9D63F8'],
  food: ['#BF3C06', '#F5921F'],
  activity: ['#0A6F78', '#1FAFA0'],
  peach: ['#FFDFB5', '#FFB88C'],
} as const satisfies Record<string, GradientColors>;

/** White text is legible on every part of these gradients. */
export const deepGradients = {
  violet: ['#241A73', '#5B34DA'],
  blue: ['#11246B', '#2153DF'],
  orange: ['#8F2A03', '#BA3A06'],
  green: ['#053A24', '#087542'],
  teal: ['#09363F', '#0A6F78'],
} as const satisfies Partial<Record<Hue, GradientColors>>;
