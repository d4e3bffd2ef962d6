import type { ReactElement } from 'react';

import { CashCallout, Notice } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';

export function OutcomeCharge({ job: { type, status, total } }: { job: Job }): ReactElement {
  if (total === 0) return <Notice tone="success" message={t('job.amounts.noCharge')} />;
  const label = t(
    status === 'completed' ? `ride.outcome.cash.${type}` : 'job.amounts.cancellationFee',
  );
  return <CashCallout label={label} amount={total} />;
}
