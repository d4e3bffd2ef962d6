import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';

import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconBadge } from '../display/IconBadge';
import { Row } from '../layout/Flex';

const toneBadges = {
  error: { icon: 'alert-circle', tone: 'danger' },
  success: { icon: 'check', tone: 'success' },
  info: { icon: 'bell', tone: 'accent' },
} as const;

export type ToastContent = {
  message: string;
  tone?: keyof typeof toneBadges;
  onRetry?: () => void;
};

export function ToastCard({ message, tone = 'error', onRetry }: ToastContent): ReactElement {
  const styles = useStyles();

  function retryAction(): void {
    onRetry?.();
    Toast.hide();
  }

  return (
    <Row style={styles.card}>
      {/* Retry stays outside: a screen reader cannot reach the children of an accessible view. */}
      <Row accessible flex role="alert">
        <IconBadge {...toneBadges[tone]} size={36} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {onRetry && (
        <Button label={t('common.retry')} variant="soft" size="compact" onPress={retryAction} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, fontSize: 14 },
}));
