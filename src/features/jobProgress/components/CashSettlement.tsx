import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Gradient, Illustration } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { radii, spacing } from '../../../theme';

type Props = { job: Job };

/** The final amount to collect for a completed job, and the driver's part of it. */
export function CashSettlement({ job }: Props): ReactElement {
  const earned = formatMinorUnits(job.fareFinal ?? job.fareEstimate);

  return (
    <Gradient style={styles.card}>
      <Column flex gap="none">
        <AppText variant="label" color="onGradientMuted">
          {t('jobProgress.collectCash')}
        </AppText>
        <AppText variant="display" color="onGradient">
          {formatMinorUnits(job.total)}
        </AppText>
        <AppText variant="metadata" color="onGradientMuted">
          {job.food
            ? t('jobProgress.outcome.earnedAfterPaying', {
                earned,
                paid: formatMinorUnits(job.food.subtotal),
              })
            : t('jobProgress.outcome.earned', { earned })}
        </AppText>
      </Column>
      <Illustration name="cash" size={72} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
  },
});
