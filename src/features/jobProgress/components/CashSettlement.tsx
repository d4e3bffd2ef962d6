import type { ReactElement } from 'react';

import { formatMinorUnits, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { AmountCard } from '../../earnings/components/AmountCard';

type Props = { job: Job };

/** The final amount to collect for a completed job, and the driver's part of it. */
export function CashSettlement({ job }: Props): ReactElement {
  const earned = formatMinorUnits(job.fareFinal ?? job.fareEstimate);
  const detail = job.food
    ? t('jobProgress.outcome.earnedAfterPaying', {
        earned,
        paid: formatMinorUnits(job.food.subtotal),
      })
    : t('jobProgress.outcome.earned', { earned });

  return (
    <AmountCard
      label={t('jobProgress.collectCash')}
      amount={job.total}
      detail={detail}
      illustration="cash"
    />
  );
}
