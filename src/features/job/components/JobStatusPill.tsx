import type { ReactElement } from 'react';

import { Pill, type Tone } from '../../../components';
import type { Job, JobStatus } from '../../../redux/api';
import { getStatusLabel } from '../jobLabels';

const FINAL_STATUS_TONES: Partial<Record<JobStatus, Tone>> = {
  completed: 'success',
  cancelled: 'danger',
  no_driver: 'warning',
};

export function JobStatusPill({ job }: { job: Job }): ReactElement {
  return <Pill label={getStatusLabel(job)} tone={FINAL_STATUS_TONES[job.status] ?? 'accent'} />;
}
