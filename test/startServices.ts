import { addListener } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';

import { createServices } from '../src/createServices';
import { selectIsReady } from '../src/features/session/components/StartupGate';
import type { SocketEvent } from '../src/redux/api';
import { socketEventReceived } from '../src/redux/appEvents';
import { registerCleanup } from './cleanups';
import { createFakeAdapters, type FakeAdapters } from './fakes/fakeAdapters';
import { installFakeHttp, type FakeResponses } from './fakes/fakeHttp';
import { createUnsignedToken, SAMPLE_CONFIG, SAMPLE_PROFILE } from './fakes/sampleAccount';
import { startScriptedSocketServer } from './server/scriptedSocketServer';

type Options = {
  responses?: FakeResponses;
  token?: string;
  prepareFakes?: (fakes: FakeAdapters) => unknown;
};

/** Starts the signed-in services without a UI, as the background location task does. */
export async function startServices({ token = createUnsignedToken(), ...options }: Options = {}) {
  const responses: FakeResponses = {
    'GET /healthz': '',
    'GET /config': SAMPLE_CONFIG,
    'GET /me': SAMPLE_PROFILE,
    'POST /auth/sign-out': '',
    ...options.responses,
  };
  const requests = installFakeHttp(responses);
  const socketServer = await startScriptedSocketServer();
  const fakes = createFakeAdapters(socketServer.url);
  await fakes.tokenStorage.writeToken(token);
  await options.prepareFakes?.(fakes);

  const { store, stop } = createServices(fakes);
  [socketServer.stop, fakes.location.stopTracking, stop].forEach(registerCleanup);
  await waitFor(() => expect(selectIsReady(store.getState())).toBe(true));

  function listRequests(route: string) {
    return requests.filter((request) => request.route === route);
  }

  /** Resolves once the app has handled `event`. */
  async function deliverEvent(event: SocketEvent) {
    const delivery = new Promise((effect) => {
      store.dispatch(addListener({ actionCreator: socketEventReceived, effect }));
    });
    await socketServer.emitEvent(event);
    await delivery;
  }

  return { store, fakes, responses, requests, listRequests, socketServer, deliverEvent };
}
