import type { CacheTag } from './emptyApi';
import type { JobList, ListJobsApiArg } from './generated';

/** Returns the tags of everything that shows the job. */
export function getJobTags(jobId: string): CacheTag[] {
  return [{ type: 'Job', id: jobId }, 'JobList'];
}

export function getLiveTags(isLive: boolean | undefined): CacheTag[] {
  return isLive ? ['Live'] : [];
}

export function getJobListTags(list: JobList | undefined, filter: ListJobsApiArg): CacheTag[] {
  const tags: CacheTag[] = ['JobList', ...getLiveTags(list?.items.some((job) => job.active))];
  const listsOpenOrders = filter.role === 'restaurant' && filter.status === 'active';
  return listsOpenOrders ? [...tags, 'LiveOrders'] : tags;
}
