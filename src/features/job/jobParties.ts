import type { Job, JobParty } from '../../redux/api';

export function isViewedByDriver({ viewerRole }: Job): boolean {
  return viewerRole === 'driver' || viewerRole === 'partner';
}

export function isViewedByDriverOrFleet(job: Job): boolean {
  return isViewedByDriver(job) || job.viewerRole === 'fleet';
}

/** Returns the customer for the job's driver, and the driver for every other viewer. */
export function getOtherParty(job: Job): JobParty | undefined {
  return isViewedByDriver(job) ? job.customer : job.driver;
}
