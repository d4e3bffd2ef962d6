import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '../../../components';
import { useTheme } from '../../../theme';

type Props = { edge: 'top' | 'bottom'; height: number };

/** Fades the content at one edge of the parent into the page background. */
export function BackgroundFade({ edge, height }: Props): ReactElement {
  const { background } = useTheme().colors;
  // `transparent` is black with no opacity, which iOS interpolates through grey.
  const transparent = `${background}00`;
  return (
    <Gradient
      direction="vertical"
      colors={
        edge === 'top' ? [`${background}CC`, transparent] : [transparent, background, background]
      }
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
