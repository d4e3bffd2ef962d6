import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, TitleBlock, Toggle, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import { useGetOwnEarningsQuery } from '../../../redux/api';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { getTotalsLabel } from '../../earnings/earningsLabels';
import { getDateRange } from '../../earnings/period';
import type { OnlineSwitch } from '../useOnlineSwitch';

type Props = { isOnline: boolean; onlineSwitch: OnlineSwitch };

export function OnlineStatusCard({ isOnline, onlineSwitch }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  // The range changes at midnight, and the Earnings tab shares its cache entry.
  const today = useGetOwnEarningsQuery(getDateRange('week')).currentData?.byDay.at(-1);

  return (
    <Row style={styles.card}>
      <TitleBlock
        title={t(isOnline ? 'driver.status.online' : 'driver.status.offline')}
        subtitle={today && `${t('common.today')} ${getTotalsLabel(today)}`}
      />
      {onlineSwitch.isSwitching && (
        <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
      )}
      <Toggle
        label={t('driver.status.toggle')}
        value={isOnline}
        disabled={isOffline || onlineSwitch.isSwitching}
        onChange={onlineSwitch.setOnline}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flex: 1,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
