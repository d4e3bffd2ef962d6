import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  Circle,
  Column,
  CompletionCheck,
  IllustrationHalo,
  useIsShortLayout,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { spacing } from '../../../theme';
import { JobRouteMap } from '../../job/components/JobRouteMap';
import { getEndingText } from '../../job/jobLabels';
import { isAnonymized } from '../../job/jobStops';

const CHECK_SIZE = 92;
const MAX_TITLE_WIDTH = 260;

function OutcomeTexts({ title, message }: { title: string; message: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="xs" align="center" style={styles.texts}>
      <AppText variant="title" align="center" style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

function CompletedHeader({ job }: { job: Job }): ReactElement {
  const hasMap = !useIsShortLayout() && !isAnonymized(job);
  return (
    <View>
      {hasMap ? <JobRouteMap job={job} bottomInset={spacing.xxl} /> : null}
      <Circle
        size={CHECK_SIZE}
        color="background"
        style={[styles.check, hasMap && styles.overlapping]}
      >
        <CompletionCheck size={CHECK_SIZE} />
      </Circle>
      <OutcomeTexts title={t(`ride.outcome.completed.${job.type}`)} message={job.dropText} />
    </View>
  );
}

export function OutcomeHeader({ job }: { job: Job }): ReactElement {
  const haloSize = useWindowDimensions().height / 5;
  if (job.status === 'completed') return <CompletedHeader job={job} />;

  const isCancelled = job.status === 'cancelled';
  return (
    <Column gap="xs" align="center" justify="center" style={styles.unfulfilled}>
      <IllustrationHalo
        name={isCancelled ? 'noEntry' : 'hourglass'}
        tone={isCancelled ? 'danger' : 'warning'}
        size={haloSize}
      />
      <OutcomeTexts
        title={t(isCancelled ? `ride.outcome.cancelled.${job.type}` : 'ride.outcome.noDriver')}
        message={getEndingText(job)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  texts: { paddingVertical: spacing.sm },
  check: { alignSelf: 'center' },
  overlapping: { marginTop: -CHECK_SIZE / 2 },
  unfulfilled: { flexGrow: 1 },
});
