import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AppText,
  Button,
  Column,
  CompletionCheck,
  IllustrationHalo,
  ScrollContent,
  StackScaffold,
  Surface,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { JobStopList } from '../../job/components/JobStopList';
import { JobTimeline } from '../../job/components/JobTimeline';
import { RecomputedFareNotice } from '../../job/components/RecomputedFareNotice';
import { getEndingText, getServiceLabel } from '../../job/jobLabels';
import { RatingCards } from '../../rating/components/RatingCards';
import { CashSettlement } from './CashSettlement';

type Props = { job: Job };

export function FinishedJobView({ job }: Props): ReactElement {
  const navigation = useNavigation();
  const isCompleted = job.status === 'completed';
  const service = job.type === 'ride' ? 'ride' : 'delivery';

  const footer = (
    <Column gap="none">
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button
        label={t('jobProgress.outcome.viewReceipt')}
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('Receipt', { jobId: job.id })}
      />
    </Column>
  );

  return (
    <StackScaffold title={getServiceLabel(job)} subtitle={`#${job.reference}`} footer={footer}>
      <ScrollContent>
        <Column align="center" gap="sm">
          {isCompleted ? (
            <CompletionCheck size={72} />
          ) : (
            <IllustrationHalo name="noEntry" tone="danger" size={132} />
          )}
          <AppText variant="title" align="center">
            {t(`jobProgress.outcome.${isCompleted ? 'completed' : 'cancelled'}.${service}`)}
          </AppText>
          {!isCompleted && (
            <AppText color="textMuted" align="center">
              {getEndingText(job)}
            </AppText>
          )}
        </Column>
        {isCompleted && <CashSettlement job={job} />}
        <RecomputedFareNotice job={job} />
        <RatingCards job={job} submitsOnExit />
        <JobStopList job={job} />
        {!isCompleted && (
          <Surface>
            <JobTimeline job={job} />
          </Surface>
        )}
      </ScrollContent>
    </StackScaffold>
  );
}
