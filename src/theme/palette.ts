export type ColorScheme = 'light' | 'dark';

const lightHues = {
  violet: { solid: '#5B34DA', soft: '#EFEAFE' },
  blue: { solid: '#2153DF', soft: '#E7EEFF' },
  orange: { solid: '#BF3C06', soft: '#FFEEE3' },
  green: { solid: '#087542', soft: '#E0F6EA' },
  teal: { solid: '#0A6F78', soft: '#DFF4F5' },
  red: { solid: '#C22030', soft: '#FDE9EB' },
  amber: { solid: '#935200', soft: '#FFF2D6' },
};

export type Hue = keyof typeof lightHues;

export const hues: Record<ColorScheme, typeof lightHues> = {
  light: lightHues,
  dark: {
    violet: { solid: '#B3A0FF', soft: '#2C2559' },
    blue: { solid: '#8FB0FF', soft: '#1D2B58' },
    orange: { solid: '#FFA574', soft: '#42281F' },
    green: { solid: '#62D99B', soft: '#163A30' },
    teal: { solid: '#5FD2DA', soft: '#143844' },
    red: { solid: '#FF949C', soft: '#45202F' },
    amber: { solid: '#FFC75E', soft: '#3D311D' },
  },
};

const sharedNeutrals = {
  onGradient: '#FFFFFF',
  onGradientMuted: 'rgba(255, 255, 255, 0.86)',
  glass: 'rgba(255, 255, 255, 0.14)',
  glassStrong: 'rgba(255, 255, 255, 0.3)',
  highlight: '#FFC75E',
  knob: '#FFFFFF',
  transparent: 'transparent',
};

const lightNeutrals = {
  ...sharedNeutrals,
  background: '#F6F6FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F6F6FB',
  surfaceRaised: '#FFFFFF',
  control: '#ECECF5',
  border: '#E5E5F0',
  borderStrong: '#8B8FA8',
  text: '#12142B',
  textMuted: '#62667F',
  onAccent: '#FFFFFF',
  inverse: '#12142B',
  onInverse: '#FFFFFF',
  star: '#CF8400',
  backdrop: 'rgba(14, 16, 34, 0.5)',
};

export type Neutrals = typeof lightNeutrals;

export const neutrals: Record<ColorScheme, Neutrals> = {
  light: lightNeutrals,
  dark: {
    ...sharedNeutrals,
    background: '#0E1022',
    surface: '#1A1C33',
    surfaceMuted: '#0E1022',
    surfaceRaised: '#41456F',
    control: '#2D3050',
    border: '#2D3050',
    borderStrong: '#666B94',
    text: '#F3F4FB',
    textMuted: '#A5A9C4',
    onAccent: '#0E1022',
    inverse: '#F3F4FB',
    onInverse: '#12142B',
    star: '#FFC75E',
    backdrop: 'rgba(3, 4, 12, 0.7)',
  },
};
