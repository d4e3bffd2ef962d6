import { t } from '../../i18n';
import type { Job } from '../../redux/api';
import { getFirstName, getParcelLabel, getPartyName } from '../job/jobLabels';
import { getDrop, getPickup, isUnderWay } from '../job/jobStops';

export function getNextStop(job: Job): ReturnType<typeof getPickup> {
  return isUnderWay(job) ? getDrop(job) : getPickup(job);
}

export function getStepTitle(job: Job): string {
  if (job.type === 'parcel') {
    return t(`jobProgress.step.${isUnderWay(job) ? 'deliverParcel' : 'collectParcel'}`);
  }
  if (job.type === 'food') {
    return t(`jobProgress.step.${isUnderWay(job) ? 'deliverOrder' : 'collectOrder'}`);
  }
  const name = getFirstName(getPartyName(job.customer));
  if (job.status === 'arrived') return t('jobProgress.step.waitForCustomer', { name });
  return t(`jobProgress.step.${isUnderWay(job) ? 'driveToDrop' : 'driveToPickup'}`, { name });
}

export function getStepSubtitle(job: Job): string {
  const { text } = getNextStop(job);
  if (job.parcel) return `${text} · ${getParcelLabel(job.parcel)}`;
  return job.food && !isUnderWay(job) ? `${job.food.restaurantName} · ${text}` : text;
}

type StepAction = 'arrive' | 'start' | 'completeRide' | 'pickUp' | 'completeDelivery';

/** Completion is the fallback, because a blocked drop-off has no forward action. */
export function getStepAction({ type, allowedActions }: Job): StepAction {
  if (allowedActions.includes('arrive')) return 'arrive';
  if (allowedActions.includes('start')) return 'start';
  if (allowedActions.includes('pick_up')) return 'pickUp';
  return type === 'ride' ? 'completeRide' : 'completeDelivery';
}
