import { test as baseTest, expect, type Page } from '@playwright/test';

import { runCleanups } from '../test/cleanups';
import type { ServerSettings } from '../test/server/serverProcess';
import { startTestServer } from '../test/server/testServer';
import { captureScreen } from './support/captureScreen';
import { openApp, type OpenAppOptions } from './support/openApp';

type TestFixtures = {
  /** Warnings and errors of the test's pages. The test fails unless it ends up empty. */
  consoleMessages: string[];
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  captureScreen: typeof captureScreen;
};

export type WorkerOptions = {
  /** Environment variables of the worker's server. */
  serverSettings: ServerSettings;
};

export const test = baseTest.extend<TestFixtures, WorkerOptions & { server: void }>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, provide) => {
      const stopServer = await startTestServer(serverSettings);
      await provide();
      await stopServer();
    },
    { scope: 'worker', auto: true },
  ],

  consoleMessages: [
    async ({}, provide) => {
      const consoleMessages: string[] = [];
      await provide(consoleMessages);
      await runCleanups();
      expect(consoleMessages, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ browser, consoleMessages }, provide) =>
    provide((options = {}) => openApp(browser, consoleMessages, options)),

  captureScreen: ({}, provide) => provide(captureScreen),
});

export { expect };
