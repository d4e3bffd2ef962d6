import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import { createServices } from '../src/createServices';
import { setLanguagePreference } from '../src/i18n';
import { RootStack } from '../src/navigation/RootStack';
import { api, type Role } from '../src/redux/api';
import { selectIsOffline, socketClosed, socketOpened } from '../src/redux/slices/connectionSlice';
import { APP_LINK_PREFIX } from '../src/services/appLinks';
import type { Account } from './api/accounts';
import { registerCleanup } from './cleanups';
import { createFakeAdapters, type FakeOptions } from './fakes/fakeAdapters';
import { SAVED_STATE_KEY, serializeSavedRole } from './savedState';
import { startNetworkProxy } from './server/networkProxy';
import { getServerUrl } from './server/testServer';

type Options = FakeOptions & { account?: Pick<Account, 'token'>; role?: Role };

/** Renders the whole app against the test server, signed in if `account` is given. */
export async function renderApp({ account, role, ...fakeOptions }: Options = {}) {
  const network = await startNetworkProxy(getServerUrl());
  const fakes = createFakeAdapters(network.url, fakeOptions);
  await fakes.stateStorage.setItem(SAVED_STATE_KEY, serializeSavedRole(role));
  if (account) {
    await fakes.tokenStorage.writeToken(account.token);
  }
  let services = createServices(fakes);

  async function mountApp() {
    const socketAttempt = new Promise((effect) => {
      services.store.dispatch(
        addListener({ matcher: isAnyOf(socketOpened, socketClosed), effect }),
      );
    });
    await renderAsync(<App services={services} />);
    await waitFor(() => screen.UNSAFE_getByType(RootStack));
    // Flushes the navigator's effects, after which it accepts links.
    await act(async () => undefined);
    // The server drops the events that a test causes before the socket is open.
    if (await fakes.tokenStorage.readToken()) {
      await socketAttempt;
    }
  }

  function waitForQueries() {
    return waitFor(() =>
      expect(services.store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0),
    );
  }

  async function stopServices() {
    await services.stop();
    await fakes.location.stopTracking();
    setLanguagePreference('system');
  }

  registerCleanup(network.stop);
  registerCleanup(stopServices);
  await mountApp();

  return {
    fakes,
    network,
    get store() {
      return services.store;
    },
    waitForQueries,
    /** Waits for the running queries, then returns each request line that repeats an earlier one. */
    async listRepeatedRequests() {
      await waitForQueries();
      return network.requestLines.filter((line, index, lines) => lines.indexOf(line) < index);
    },
    async setOffline(isOffline: boolean) {
      // The result of an earlier request would reverse the app's offline state.
      await waitForQueries();
      network.setOffline(isOffline);
      fakes.emitNetworkChange();
      await waitFor(() => expect(selectIsOffline(services.store.getState())).toBe(isOffline));
    },
    async openLink(path: string) {
      await act(async () => fakes.pressNotification(APP_LINK_PREFIX + path));
    },
    /** Simulates a cold start: only the token and the saved state remain. */
    async restart() {
      await screen.unmountAsync();
      await stopServices();
      services = createServices(fakes);
      await mountApp();
    },
  };
}
