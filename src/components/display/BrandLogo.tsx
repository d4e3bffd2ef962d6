import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';

const MARK_SIZE = 38;
const ROUTE_PATH = 'M29.5 47 L39 73 Q46 90 53.5 73 L76 20 M57 25.5 L77 17 L85.5 37';

/** The mark of assets/brand/icon.svg beside the app's name, for a dark gradient. */
export function BrandLogo(): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 100 94" fill="none">
        <Path
          d={ROUTE_PATH}
          stroke={colors.onGradient}
          strokeWidth={13}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={21} cy={23} r={8.5} stroke={colors.highlight} strokeWidth={8.5} />
      </Svg>
      <AppText variant="title" color="onGradient">
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
