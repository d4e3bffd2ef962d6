import { QueryStatus } from '@reduxjs/toolkit/query';

import type { ApiState } from './emptyApi';
import type { GetRestaurantApiArg, Job, JobList, ListJobsApiArg } from './generated';

type CacheEntry = { endpointName?: string; originalArgs?: unknown; data?: unknown };

const RESTORED_REQUEST_ID = 'restored';

/** Reports whether the entry came from storage and has not been requested since. */
export function isRestoredEntry({
  endpointState,
}: {
  endpointState?: { requestId?: string };
}): boolean {
  return endpointState?.requestId === RESTORED_REQUEST_ID;
}

function isNeededOffline({ endpointName, originalArgs, data }: CacheEntry): boolean {
  switch (endpointName) {
    case 'getConfig':
    case 'getProfile':
    case 'getDriverProfile':
    case 'listActiveOrders':
      return true;
    case 'getJob':
      return (data as Job).active;
    case 'listJobs':
      return (originalArgs as ListJobsApiArg).status === 'active';
    case 'getRestaurant':
      // Its owner requests a restaurant without a position.
      return (originalArgs as GetRestaurantApiArg).lat === undefined;
    default:
      return false;
  }
}

/** Returns the part of the cache that lets the app start offline and show its last known jobs. */
export function pickOfflineCache(state: ApiState): ApiState {
  const queries: Record<string, unknown> = {};

  for (const [cacheKey, entry] of Object.entries(state.queries)) {
    if (entry?.data === undefined || !isNeededOffline(entry)) {
      continue;
    }
    const savedEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      requestId: RESTORED_REQUEST_ID,
      error: undefined,
    };
    queries[cacheKey] = savedEntry;

    // A listed job must open offline even if its own screen has not loaded it recently.
    const listedJobs = entry.endpointName === 'listJobs' ? (entry.data as JobList).items : [];
    for (const job of listedJobs) {
      queries[`getJob("${job.id}")`] ??= {
        ...savedEntry,
        endpointName: 'getJob',
        originalArgs: job.id,
        data: job,
      };
    }
  }

  return {
    ...state,
    queries: queries as ApiState['queries'],
    mutations: {},
    provided: { tags: {}, keys: {} } as ApiState['provided'],
    subscriptions: {},
  };
}
