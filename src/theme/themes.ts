import { deepGradients, type GradientColors } from './gradients';
import { mapColors, type MapColors } from './mapColors';
import { hues, neutrals, type ColorScheme, type Hue, type Neutrals } from './palette';

const accentHues = {
  brand: 'violet',
  parcel: 'violet',
  ride: 'blue',
  food: 'orange',
  restaurant: 'orange',
  driver: 'green',
  fleet: 'teal',
} as const satisfies Record<string, Hue>;

export type Accent = keyof typeof accentHues;

type SemanticColor = 'accent' | 'success' | 'warning' | 'danger';

export type Theme = {
  isDark: boolean;
  /** The color family of the accent, for choosing among pre-rendered images. */
  hue: (typeof accentHues)[Accent];
  colors: Neutrals & Record<SemanticColor | `${SemanticColor}Soft`, string>;
  gradient: GradientColors;
  map: MapColors;
  /** Values for the `boxShadow` style. */
  shadows: { floating: string; sheet: string };
};

export type ColorName = keyof Theme['colors'];

function createTheme(scheme: ColorScheme, accent: Accent): Theme {
  const hue = accentHues[accent];
  const { [hue]: accentColor, green, amber, red } = hues[scheme];
  const isDark = scheme === 'dark';
  const shadowColor = isDark ? 'rgba(0, 0, 0, 0.45)' : 'rgba(18, 20, 43, 0.16)';
  return {
    isDark,
    hue,
    colors: {
      ...neutrals[scheme],
      accent: accentColor.solid,
      accentSoft: accentColor.soft,
      success: green.solid,
      successSoft: green.soft,
      warning: amber.solid,
      warningSoft: amber.soft,
      danger: red.solid,
      dangerSoft: red.soft,
    },
    gradient: deepGradients[hue],
    map: mapColors[scheme],
    shadows: { floating: `0 4px 14px ${shadowColor}`, sheet: `0 -6px 24px ${shadowColor}` },
  };
}

const themeCache: Partial<Record<`${ColorScheme}.${Accent}`, Theme>> = {};

/** Returns the same object for the same arguments, so a theme can be a cache key. */
export function getTheme(scheme: ColorScheme, accent: Accent): Theme {
  return (themeCache[`${scheme}.${accent}`] ??= createTheme(scheme, accent));
}
