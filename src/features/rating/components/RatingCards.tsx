import type { ReactElement } from 'react';

import type { Job, RatingTarget } from '../../../redux/api';
import { getFirstName } from '../../job/jobLabels';
import { GivenRating } from './GivenRating';
import { RatingForm } from './RatingForm';

const TARGETS: RatingTarget[] = ['driver', 'restaurant', 'customer'];

function getTargetName(job: Job, target: RatingTarget): string {
  return target === 'restaurant'
    ? (job.food?.restaurantName ?? '')
    : getFirstName(job[target]?.name ?? '');
}

type Props = {
  job: Job;
  /** Sends chosen stars when the screen closes, for screens whose Done button reads as Submit. */
  submitsOnExit?: boolean;
};

/** Shows a form for each rating that the viewer may give, and each rating already given. */
export function RatingCards({ job, submitsOnExit = false }: Props): ReactElement {
  const cards = TARGETS.map((target) => {
    const name = getTargetName(job, target);
    const rating = job.ratings.find((candidate) => candidate.target === target);
    if (rating && name) return <GivenRating key={target} name={name} rating={rating} />;
    if (!job.allowedActions.includes(`rate_${target}`)) return null;
    return (
      <RatingForm
        key={target}
        jobId={job.id}
        target={target}
        name={name}
        submitsOnExit={submitsOnExit}
      />
    );
  });
  return <>{cards}</>;
}
