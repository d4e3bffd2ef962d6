import type { ReactElement } from 'react';

import { AmountRow, AppText, Column, Divider } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { getAmountLines } from '../jobAmounts';

export function JobAmounts({ job }: { job: Job }): ReactElement {
  const lines = getAmountLines(job);
  if (lines.length === 0) return <AppText color="textMuted">{t('job.amounts.noCharge')}</AppText>;

  return (
    <Column gap="sm">
      {lines.map((line) => (
        <AmountRow key={line.label} {...line} />
      ))}
      <Divider />
      <AmountRow label={t('common.total')} amount={job.total} emphasized />
    </Column>
  );
}
