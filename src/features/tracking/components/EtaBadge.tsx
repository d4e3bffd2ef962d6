import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { formatDuration, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { isUnderWay } from '../../job/jobStops';
import { useDriverPosition } from '../../job/useDriverPosition';

/** Shows the minutes until the driver arrives, unless the driver's position is stale or unknown. */
export function EtaBadge({ job }: { job: Job }): ReactElement | null {
  const styles = useStyles();
  const { position, isStale } = useDriverPosition(job);
  if (isStale) {
    return (
      <View style={[styles.badge, styles.stale]}>
        <Icon name="wifi-off" color="warning" />
        <AppText variant="pill" color="warning">
          {t('ride.tracking.noSignal')}
        </AppText>
      </View>
    );
  }
  if (position?.etaS === undefined) return null;
  // Until pickup, the position's ETA ends at the restaurant, but the customer waits at the drop-off.
  const etaS = position.etaS + (job.type === 'food' && !isUnderWay(job) ? job.durationS : 0);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('ride.tracking.eta', { duration: formatDuration(etaS) })}
      style={styles.badge}
    >
      <AppText variant="sheetTitle" role="none" color="onAccent" style={styles.minutes}>
        {Math.max(1, Math.round(etaS / 60))}
      </AppText>
      <AppText variant="pill" color="onAccent">
        {t('ride.tracking.minuteUnit')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 60,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  stale: { gap: spacing.xs, backgroundColor: colors.warningSoft },
  minutes: { lineHeight: 24 },
}));
