import { createSelector } from '@reduxjs/toolkit';

import { api } from './extendedApi';

export const selectHostConfig = createSelector(
  api.endpoints.getConfig.select(),
  (query) => query.data,
);

export const selectProfile = createSelector(
  api.endpoints.getProfile.select(),
  (query) => query.data,
);

export const selectDriverProfile = createSelector(
  api.endpoints.getDriverProfile.select(),
  (query) => query.data,
);
