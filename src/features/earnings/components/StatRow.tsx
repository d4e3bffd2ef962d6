import type { ReactElement } from 'react';

import { AppText, Column, Row } from '../../../components';
import type { ColorName } from '../../../theme';

type Props = { stats: { label: string; value: string | undefined; color?: ColorName }[] };

/** Figures in equal columns, each above its label. A value that has not loaded is a dash. */
export function StatRow({ stats }: Props): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      {stats.map(({ label, value, color }) => (
        <Column key={label} flex gap="none" accessible>
          <AppText variant="section" align="center" color={color}>
            {value ?? '–'}
          </AppText>
          <AppText variant="caption" align="center" color="textMuted">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
