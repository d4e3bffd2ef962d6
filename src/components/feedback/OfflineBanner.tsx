import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Flex';
import { useIsOffline } from './OfflineContext';

export function OfflineBanner({ floating }: { floating?: boolean }): ReactElement | null {
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap="sm"
      style={[styles.banner, floating && styles.floating]}
    >
      <Icon name="wifi-off" size={16} color="onInverse" />
      <AppText variant="label" color="onInverse" style={styles.message}>
        {t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 9, backgroundColor: colors.inverse },
  floating: { borderRadius: radii.control, boxShadow: shadows.floating },
  message: { flex: 1 },
}));
