import type { ReactElement } from 'react';

import type { TextVariant } from '../../theme';
import { Column } from '../layout/Flex';
import { AppText } from './AppText';

type Props = { title: string; subtitle?: string; variant?: TextVariant; numberOfLines?: number };

/** A title over a muted subtitle. It takes the remaining width of a row. */
export function TitleBlock({
  title,
  subtitle,
  variant = 'row',
  numberOfLines,
}: Props): ReactElement {
  return (
    <Column flex gap="none">
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="metadata" color="textMuted" numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}
