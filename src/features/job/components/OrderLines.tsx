import type { ReactElement } from 'react';

import { AppText, Column, Row, TitleBlock } from '../../../components';
import { formatMinorUnits } from '../../../i18n';
import type { OrderLine } from '../../../redux/api';
import { createThemedStyles, radii, spacing } from '../../../theme';

export function OrderLines({ lines }: { lines: OrderLine[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {lines.map(({ menuItemId, nameSnapshot, priceSnapshot, qty }) => (
        <Row key={menuItemId} gap="sm">
          <AppText variant="pill" color="accent" align="center" style={styles.quantity}>
            {qty}×
          </AppText>
          <TitleBlock title={nameSnapshot} />
          <AppText color="textMuted">{formatMinorUnits(priceSnapshot * qty)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quantity: {
    minWidth: 32,
    padding: spacing.xs,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.accentSoft,
  },
}));
