import Color from 'color';

import { getTheme, type Accent, type ColorName } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;
const ACCENTS: Accent[] = ['brand', 'ride', 'food', 'driver', 'fleet'];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'surfaceRaised', 'control', 'accentSoft']],
  ['textMuted', ['background', 'surface', 'control', 'accentSoft']],
  ['accent', ['background', 'surface', 'accentSoft']],
  ['success', ['surface', 'successSoft']],
  ['warning', ['surface', 'warningSoft']],
  ['danger', ['background', 'surface', 'dangerSoft']],
  ['onAccent', ['accent', 'danger', 'success']],
  ['onInverse', ['inverse']],
];

describe.each(['light', 'dark'] as const)('%s theme', (scheme) => {
  it.each(ACCENTS)('keeps text legible on every fill with the %s accent', (accent) => {
    const { colors } = getTheme(scheme, accent);

    const illegiblePairs = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
      backgrounds
        .filter((fill) => Color(colors[text]).contrast(Color(colors[fill])) < MIN_TEXT_CONTRAST)
        .map((fill) => `${text} on ${fill}`),
    );

    expect(illegiblePairs).toEqual([]);
  });
});

it.each(ACCENTS)('keeps muted text legible on the whole %s gradient', (accent) => {
  const { colors, gradient } = getTheme('light', accent);
  const text = Color(colors.onGradientMuted);

  const contrasts = gradient.map((stop) =>
    Color(stop).mix(text.alpha(1), text.alpha()).contrast(Color(stop)),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
