import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';

const POINTS = '12,2.5 15,8.6 21.8,9.6 16.9,14.3 18,21 12,17.9 6,21 7.1,14.3 2.2,9.6 9,8.6';

type Props = { size: number; color: ColorName; filled?: boolean };

/** Feather has only an outlined star. */
export function Star({ size, color, filled = true }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={POINTS}
        fill={filled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
