import type { Browser, Page } from '@playwright/test';

import {
  SETTINGS_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
  type PreviewSettings,
} from '../../dev/preview/previewSettings';
import type { Language, Role } from '../../src/redux/api';
import type { Account } from '../../test/api/accounts';
import { registerCleanup } from '../../test/cleanups';
import { SAVED_STATE_KEY, serializeSavedRole } from '../../test/savedState';
import { getServerUrl } from '../../test/server/testServer';
import { REGULAR_VIEWPORT } from './captureScreen';

/** Reports of conditions that the tests cause: a 4xx response, a lost connection, reduced motion. */
const EXPECTED_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|\[Reanimated] Reduced motion)/;

export type OpenAppOptions = Omit<PreviewSettings, 'apiUrl'> & {
  account?: Pick<Account, 'token'>;
  role?: Role;
  language?: Language;
  path?: string;
  /** Runs before the app loads, for example to intercept its first requests. */
  preparePage?: (page: Page) => Promise<unknown>;
};

/**
 * Chromium drops a media query's change event if a render reads `matches` before the next frame,
 * which leaves the app in the previous color scheme. Reads therefore go to a second list.
 */
function isolateMediaQueryReads() {
  const createQueryList = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const readList = createQueryList(query);
    return Object.defineProperty(createQueryList(query), 'matches', {
      get: () => readList.matches,
    });
  };
}

/** Opens the preview in its own browser context and appends its warnings to `consoleMessages`. */
export async function openApp(
  browser: Browser,
  consoleMessages: string[],
  options: OpenAppOptions,
) {
  const { account, role, language = 'en', path = '/', preparePage, ...overrides } = options;
  const context = await browser.newContext({
    baseURL: process.env.TEST_APP_URL,
    viewport: REGULAR_VIEWPORT,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: language,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  registerCleanup(() => context.close());
  await context.addInitScript(isolateMediaQueryReads);

  const settings: PreviewSettings = { apiUrl: getServerUrl(), hasDevTools: false, ...overrides };
  await context.addInitScript(
    (values) => {
      // A reload keeps what the app has stored since.
      if (sessionStorage.length === 0) {
        Object.assign(sessionStorage, values);
      }
    },
    {
      [SETTINGS_STORAGE_KEY]: JSON.stringify(settings),
      [SAVED_STATE_KEY]: serializeSavedRole(role),
      ...(account && { [TOKEN_STORAGE_KEY]: account.token }),
    },
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => consoleMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !EXPECTED_MESSAGE.test(message.text())) {
      consoleMessages.push(message.text());
    }
  });
  await preparePage?.(page);
  await page.goto(path);
  return page;
}
