import { createAccount } from '../../test/api/accounts';
import { expect, test } from '../fixtures';

test('a link to an unknown job', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount(), path: '/jobs/unknown' });

  await expect(page.getByText("We can't open this one")).toBeVisible();
  await captureScreen(page, 'system/unknown-job');
});

test('a first launch without a connection', async ({ openApp, captureScreen }) => {
  const page = await openApp({
    preparePage: (blankPage) => blankPage.route(/\/(config|healthz)$/, (route) => route.abort()),
  });

  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'system/first-launch-offline');
});

test('the crash fallback', async ({ openApp, captureScreen, consoleMessages }) => {
  const page = await openApp({
    account: await createAccount(),
    preparePage: (blankPage) =>
      blankPage.route(/\/me\/addresses$/, (route) => route.fulfill({ json: { items: [null] } })),
  });

  await expect(page.getByRole('button', { name: 'Back to home' })).toBeVisible();
  await captureScreen(page, 'system/crash', { small: true });
  expect(consoleMessages.splice(0).join()).toContain('TypeError');
});

test('the dev tools', async ({ openApp, captureScreen }) => {
  const page = await openApp({ hasDevTools: true });
  await expect(page.getByText('Or try a test account')).toBeVisible();
  await captureScreen(page, 'system/test-logins', { small: true });

  await page.getByRole('button', { name: 'Fleet', exact: true }).click();
  await page.getByRole('button', { name: 'Dev tools' }).click();

  await expect(page.getByRole('switch', { name: 'Simulation' })).toBeVisible();
  await captureScreen(page, 'system/dev-tools');
});
