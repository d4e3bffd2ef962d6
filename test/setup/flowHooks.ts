import axios, { type AxiosStatic } from 'axios';

import { getMiddayTimeZone } from '../server/middayTimeZone';
import { startTestServer } from '../server/testServer';

// The preset resolves axios to its browser build and stubs the transports that this build uses.
axios.defaults.adapter = jest
  .requireActual<AxiosStatic>('axios/dist/node/axios.cjs')
  .getAdapter('http');

let stopServer: () => Promise<void>;

beforeAll(async () => {
  stopServer = await startTestServer({ TIME_ZONE: getMiddayTimeZone() });
});

afterAll(() => stopServer());
