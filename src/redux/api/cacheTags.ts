import type { ApiError } from '../../services/http/apiError';
import type { CacheTag } from './emptyApi';
import type { JobList, ListJobsApiArg } from './generated';

/** Returns the tags of everything that shows the job. */
export function getJobTags(jobId: string): CacheTag[] {
  return [{ type: 'Job', id: jobId }, 'JobList'];
}

/** A failed request also replaces the entry's tags, and must not end its periodic refetch. */
export function getLiveTags(isLive: boolean | undefined, error: ApiError | undefined): CacheTag[] {
  return isLive || (error && error.status !== 404) ? ['Live'] : [];
}

export function getJobListTags(
  list: JobList | undefined,
  error: ApiError | undefined,
  filter: ListJobsApiArg,
): CacheTag[] {
  const hasActiveJob = list?.items.some((job) => job.active);
  const tags: CacheTag[] = ['JobList', ...getLiveTags(hasActiveJob, error)];
  const listsOpenOrders = filter.role === 'restaurant' && filter.status === 'active';
  return listsOpenOrders ? [...tags, 'LiveOrders'] : tags;
}
