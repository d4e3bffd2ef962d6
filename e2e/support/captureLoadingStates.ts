import { expect, type Page, type Route } from '@playwright/test';

import { captureScreen } from './captureScreen';

type Options = {
  name: string;
  /** Matches the request that the screen waits for. */
  url: RegExp;
  openScreen: () => Promise<unknown>;
};

/** Captures a screen's skeleton and its error state, then presses Retry to load it. */
export async function captureLoadingStates(page: Page, { name, url, openScreen }: Options) {
  const { promise: released, resolve: release } = createDeferred();
  await page.route(url, async (route: Route) => {
    await released;
    await route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Something went wrong.' },
    });
  });

  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  release();
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeInViewport({ ratio: 1 });
  await captureScreen(page, `${name}-error`);

  await page.unroute(url);
  await retryButton.click();
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
