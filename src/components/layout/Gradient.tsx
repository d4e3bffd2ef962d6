import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme, type GradientColors } from '../../theme';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, vertical: { x: 0, y: 1 } };

type Props = ViewProps & {
  /** Defaults to the deep gradient of the current accent. */
  colors?: GradientColors;
  direction?: keyof typeof END_POINTS;
};

export function Gradient({ colors, direction = 'diagonal', ...viewProps }: Props): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={colors ?? gradient}
      start={START_POINT}
      end={END_POINTS[direction]}
      {...viewProps}
    />
  );
}
