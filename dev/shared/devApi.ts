import { api, type Point, type Role } from '../../src/redux/api';

export type TestLogin = { role: Role; name: string; phone: string };

type Simulation = Point & { enabled: boolean };

/** The endpoints that only the server's dev entry has. */
export const devApi = api.enhanceEndpoints({ addTagTypes: ['Simulation'] }).injectEndpoints({
  endpoints: (build) => ({
    listTestLogins: build.query<{ items: TestLogin[] }, void>({
      query: () => ({ url: '/dev/logins' }),
      providesTags: ['Config'],
    }),
    getSentCode: build.query<{ code: string }, string>({
      query: (to) => ({ url: '/dev/code', params: { to } }),
      keepUnusedDataFor: 0,
    }),
    getSimulation: build.query<Simulation, void>({
      query: () => ({ url: '/dev/simulation' }),
      providesTags: ['Simulation'],
    }),
    updateSimulation: build.mutation<unknown, Simulation>({
      query: (body) => ({ url: '/dev/simulation', method: 'PUT', body }),
      invalidatesTags: ['Simulation', 'Restaurant', 'Geo'],
    }),
    getSimulatedDropCode: build.query<{ dropCode: string }, string>({
      query: (jobId) => ({ url: '/dev/drop-code', params: { jobId } }),
    }),
    listInvitableDrivers: build.query<{ items: { name: string; phone: string }[] }, void>({
      query: () => ({ url: '/dev/invitable-drivers' }),
      keepUnusedDataFor: 0,
    }),
  }),
});
