import type { ReactElement } from 'react';

import { AppText, Icon, Row } from '../../../components';
import { t } from '../../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';

export function OfferBadge(): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="sm" role="alert" style={styles.badge}>
      <Icon name="bell" size={18} color="onAccent" />
      <AppText variant="row" color="onAccent">
        {t('offer.title')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  badge: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 'auto',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
