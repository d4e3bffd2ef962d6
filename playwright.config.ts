import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined selects the browser of `playwright install`. */
function findChromium(): string | undefined {
  return String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((directory) => BROWSER_COMMANDS.map((command) => path.join(directory, command)))
    .find((file) => existsSync(file));
}

export default defineConfig({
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
    { name: 'journeys', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
