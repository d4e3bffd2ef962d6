import { isAnyOf } from '@reduxjs/toolkit';

import type { AppThunk, StartListening } from '../types';
import { api } from './extendedApi';
import type { DriverProfile, Job, Profile, Role } from './generated';

const { endpoints, util } = api;

const returnsProfile = isAnyOf(
  endpoints.updateProfile.matchFulfilled,
  endpoints.verifyIdentifier.matchFulfilled,
);

const returnsDriverProfile = isAnyOf(
  endpoints.registerDriver.matchFulfilled,
  endpoints.setDriverOnline.matchFulfilled,
  endpoints.saveOwnVehicle.matchFulfilled,
  endpoints.joinFleet.matchFulfilled,
  endpoints.leaveFleet.matchFulfilled,
);

const returnsJob = isAnyOf(
  endpoints.markArrived.matchFulfilled,
  endpoints.startRide.matchFulfilled,
  endpoints.pickUpDelivery.matchFulfilled,
  endpoints.completeJob.matchFulfilled,
  endpoints.cancelJob.matchFulfilled,
  endpoints.withdrawFromJob.matchFulfilled,
  endpoints.acceptOrder.matchFulfilled,
  endpoints.rejectOrder.matchFulfilled,
  endpoints.markOrderReady.matchFulfilled,
);

export function cacheProfile(value: Profile): AppThunk {
  return (dispatch) =>
    dispatch(util.upsertQueryEntries([{ endpointName: 'getProfile', arg: undefined, value }]));
}

function cacheDriverProfile(value: DriverProfile): AppThunk {
  return (dispatch) =>
    dispatch(
      util.upsertQueryEntries([{ endpointName: 'getDriverProfile', arg: undefined, value }]),
    );
}

// A refetch that a socket event started can finish before the mutation's older response arrives.
function updateCachedJob(job: Job): AppThunk {
  return util.updateQueryData('getJob', job.id, (cachedJob) =>
    Date.parse(cachedJob.updatedAt) > Date.parse(job.updatedAt) ? cachedJob : job,
  );
}

function addCachedRole(role: Role, ids?: Pick<Profile, 'restaurantId' | 'fleetId'>): AppThunk {
  return util.updateQueryData('getProfile', undefined, (profile) => ({
    ...profile,
    ...ids,
    roles: [...new Set([...profile.roles, role])],
  }));
}

/** Writes the records that mutations return to the cache, so screens need not wait for a refetch. */
export function cacheMutationResults(startListening: StartListening): void {
  startListening({
    predicate: (action) => action.type === `${api.reducerPath}/executeMutation/fulfilled`,
    effect: (action, { dispatch }) => {
      if (returnsProfile(action)) {
        dispatch(cacheProfile(action.payload));
      }
      if (returnsDriverProfile(action)) {
        dispatch(cacheDriverProfile(action.payload));
      }
      if (returnsJob(action)) {
        dispatch(updateCachedJob(action.payload));
      }
      if (endpoints.registerDriver.matchFulfilled(action)) {
        dispatch(addCachedRole(action.meta.arg.originalArgs.kind));
      }
      if (endpoints.createRestaurant.matchFulfilled(action)) {
        dispatch(addCachedRole('restaurant', { restaurantId: action.payload.id }));
      }
      if (endpoints.createFleet.matchFulfilled(action)) {
        dispatch(addCachedRole('fleet', { fleetId: action.payload.id }));
      }
      if (endpoints.updateRestaurant.matchFulfilled(action)) {
        dispatch(
          util.updateQueryData('getRestaurant', { id: action.payload.id }, () => action.payload),
        );
      }
    },
  });
}
