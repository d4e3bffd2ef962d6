import type { ReactElement } from 'react';

import { Timeline } from '../../../components';
import { formatTimeOfDay } from '../../../i18n';
import type { Job, JobEvent } from '../../../redux/api';
import { isUnfulfilled } from '../jobAmounts';
import { getStatusLabel } from '../jobLabels';

function getEventState(job: Job, event: JobEvent): 'done' | 'current' | 'failed' {
  if (event !== job.events.at(-1)) return 'done';
  if (isUnfulfilled(job)) return 'failed';
  return job.active ? 'current' : 'done';
}

export function JobTimeline({ job }: { job: Job }): ReactElement {
  const entries = job.events.map((event) => ({
    title: getStatusLabel({ type: job.type, status: event.status }),
    time: formatTimeOfDay(event.at),
    state: getEventState(job, event),
  }));
  return <Timeline entries={entries} />;
}
