import type { ReactElement } from 'react';

import { formatDecimal, t } from '../../i18n';
import type { ColorName } from '../../theme';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Star } from './Star';

type Props = { average?: number; count: number; showCount?: boolean; color?: ColorName };

export function RatingSummary({
  average = 0,
  count,
  showCount = true,
  color = 'textMuted',
}: Props): ReactElement {
  const isRated = count > 0;
  const averageText = formatDecimal(average, 1);
  const ratingText = showCount ? `${averageText} (${formatDecimal(count)})` : averageText;
  const label = isRated
    ? t('common.rating.summary', { average: averageText, count })
    : t('common.new');
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      <Star size={13} color={color === 'textMuted' ? 'star' : color} />
      <AppText variant="metadata" color={color}>
        {isRated ? ratingText : t('common.new')}
      </AppText>
    </Row>
  );
}
