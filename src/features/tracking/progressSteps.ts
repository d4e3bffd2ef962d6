import type { Job, JobStatus, JobType } from '../../redux/api';
import { getStatusLabel } from '../job/jobLabels';

const STEP_STATUSES: Record<JobType, JobStatus[]> = {
  ride: ['requested', 'accepted', 'arrived', 'in_progress'],
  parcel: ['requested', 'accepted', 'picked_up', 'completed'],
  food: ['placed', 'requested', 'accepted', 'picked_up'],
};

export function getProgressSteps({ type, status }: Job): { steps: string[]; currentIndex: number } {
  const statuses = STEP_STATUSES[type];
  return {
    steps: statuses.map((stepStatus) => getStatusLabel({ type, status: stepStatus })),
    currentIndex: statuses.indexOf(status),
  };
}
