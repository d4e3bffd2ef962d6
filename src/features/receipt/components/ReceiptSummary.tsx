import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Gradient, Illustration, Row } from '../../../components';
import { formatMinorUnits, formatTimestamp, t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { radii, spacing } from '../../../theme';
import { JobStatusPill } from '../../job/components/JobStatusPill';
import { getViewerAmount } from '../../job/jobAmounts';
import { getJobIllustration } from '../../job/jobAppearance';
import { getJobTimestamp, getServiceLabel } from '../../job/jobLabels';

export function ReceiptSummary({ job }: { job: Job }): ReactElement {
  const service = getServiceLabel(job);
  return (
    <Gradient style={styles.card}>
      <Row>
        <Column flex gap="none">
          <AppText variant="label" color="onGradientMuted">
            {job.viewerRole === 'customer' ? service : `${t('job.amounts.earned')} · ${service}`}
          </AppText>
          <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
            {formatMinorUnits(getViewerAmount(job))}
          </AppText>
        </Column>
        <Illustration name={getJobIllustration(job)} size={72} />
      </Row>
      <Row justify="space-between" wrap>
        <AppText variant="metadata" color="onGradientMuted">
          {formatTimestamp(getJobTimestamp(job))}
        </AppText>
        <JobStatusPill job={job} />
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.tile },
});
