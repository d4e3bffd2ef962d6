import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { WorkerOptions } from './e2e/fixtures';
import { getMiddayTimeZone } from './test/server/middayTimeZone';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined selects the browser of `playwright install`. */
function findChromium(): string | undefined {
  return String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) => BROWSER_COMMANDS.map((command) => path.join(directory, command)))
    .find((file) => existsSync(file));
}

export default defineConfig<object, WorkerOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'journeys',
      testDir: 'e2e',
      testIgnore: '**/screenshots/**',
      use: { serverSettings: { TIME_ZONE: getMiddayTimeZone() } },
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
