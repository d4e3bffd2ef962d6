import type { ReactElement } from 'react';

import { JobLoader } from '../../features/job/components/JobLoader';
import { ActiveJobView } from '../../features/tracking/components/ActiveJobView';
import { EndedJobView } from '../../features/tracking/components/EndedJobView';
import { TrackingSkeleton } from '../../features/tracking/components/TrackingSkeleton';
import { t } from '../../i18n';
import type { ScreenProps } from '../screenProps';

export function TrackingScreen({ route }: ScreenProps<'Tracking'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      title={t('ride.tracking.title')}
      skeleton={<TrackingSkeleton />}
    >
      {(job) => (job.active ? <ActiveJobView job={job} /> : <EndedJobView job={job} />)}
    </JobLoader>
  );
}
