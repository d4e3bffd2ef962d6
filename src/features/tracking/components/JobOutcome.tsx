import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  CashCallout,
  Column,
  CompletionCheck,
  IllustrationHalo,
  Notice,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { spacing } from '../../../theme';
import { RecomputedFareNotice } from '../../job/components/RecomputedFareNotice';
import { getAddressText, getEndingText } from '../../job/jobLabels';

function getOutcome(job: Job): { graphic: ReactElement; title: string; message: string } {
  switch (job.status) {
    case 'completed':
      return {
        graphic: <CompletionCheck />,
        title: t(`ride.outcome.completed.${job.type}`),
        message: getAddressText(job.dropText),
      };
    case 'no_driver':
      return {
        graphic: <IllustrationHalo name="hourglass" tone="warning" size={160} />,
        title: t('ride.outcome.noDriver'),
        message: getEndingText(job),
      };
    default:
      return {
        graphic: <IllustrationHalo name="noEntry" tone="danger" size={160} />,
        title: t(`ride.outcome.cancelled.${job.type}`),
        message: getEndingText(job),
      };
  }
}

/** Tells the customer how a job ended and what it costs. */
export function JobOutcome({ job }: { job: Job }): ReactElement {
  const { graphic, title, message } = getOutcome(job);
  const totalLabel = t(
    job.status === 'completed' ? `ride.outcome.cash.${job.type}` : 'job.amounts.cancellationFee',
  );

  return (
    <>
      <Column align="center" justify="center" gap="lg" style={styles.summary}>
        {graphic}
        <Column gap="xs">
          <AppText variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        </Column>
      </Column>
      {job.total > 0 ? (
        <CashCallout label={totalLabel} amount={job.total} />
      ) : (
        <Notice tone="success" message={t('job.amounts.noCharge')} />
      )}
      <RecomputedFareNotice job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, padding: spacing.lg },
});
