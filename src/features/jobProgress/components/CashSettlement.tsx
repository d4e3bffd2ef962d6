import type { ReactElement } from 'react';

import { AppText, Column, GradientCard, Illustration } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';

type Props = { job: Job };

/** The final amount to collect for a completed job, and the driver's part of it. */
export function CashSettlement({ job }: Props): ReactElement {
  const earned = formatMinorUnits(job.fareFinal ?? job.fareEstimate);

  return (
    <GradientCard>
      <Column flex gap="none">
        <AppText variant="label" color="onGradientMuted">
          {t('jobProgress.collectCash')}
        </AppText>
        <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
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
    </GradientCard>
  );
}
