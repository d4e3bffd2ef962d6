import type { ReactElement } from 'react';

import { JobLoader } from '../../features/job/components/JobLoader';
import { ActiveJobView } from '../../features/tracking/components/ActiveJobView';
import { EndedJobView } from '../../features/tracking/components/EndedJobView';
import { TrackingSkeleton } from '../../features/tracking/components/TrackingSkeleton';
import { t } from '../../i18n';
import type { Job } from '../../redux/api';
import type { ScreenProps } from '../screenProps';
import { RepeatJobButton } from './RepeatJobButton';

function renderJob(job: Job): ReactElement {
  if (job.active) return <ActiveJobView job={job} />;
  const retryButton =
    job.status === 'no_driver' ? (
      <RepeatJobButton job={job} label={t('ride.outcome.tryAgain')} />
    ) : undefined;
  return <EndedJobView job={job} retryButton={retryButton} />;
}

export function TrackingScreen({ route }: ScreenProps<'Tracking'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      title={t('ride.tracking.title')}
      skeleton={<TrackingSkeleton />}
    >
      {renderJob}
    </JobLoader>
  );
}
