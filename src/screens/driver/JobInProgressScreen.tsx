import type { ReactElement } from 'react';

import { MapPanel, SkeletonRows } from '../../components';
import { JobLoader } from '../../features/job/components/JobLoader';
import { JobStepView } from '../../features/jobProgress/components/JobStepView';
import { FinishedJobView } from '../../features/jobProgress/components/FinishedJobView';
import { t } from '../../i18n';
import type { ScreenProps } from '../screenProps';

export function JobInProgressScreen({ route }: ScreenProps<'JobInProgress'>): ReactElement {
  const skeleton = (
    <MapPanel>
      <SkeletonRows count={3} />
    </MapPanel>
  );

  return (
    <JobLoader jobId={route.params.jobId} title={t('jobProgress.title')} skeleton={skeleton}>
      {(job) =>
        job.active ? <JobStepView key={job.id} job={job} /> : <FinishedJobView job={job} />
      }
    </JobLoader>
  );
}
