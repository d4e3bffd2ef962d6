import { generatePhone, getLatestCode } from '../../test/api/accounts';
import { expect, test } from '../fixtures';

test('welcome', async ({ openApp, captureScreen }) => {
  const page = await openApp();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await captureScreen(page, 'auth/welcome', { small: true });

  await page.getByLabel('Phone number').fill('094 12');
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen(page, 'auth/welcome-invalid');

  await page.getByRole('button', { name: 'Country' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'auth/countries');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Use e-mail instead' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'auth/welcome-email-offline');
});

test('wrong and locked code', async ({ openApp, captureScreen }) => {
  const phone = generatePhone();
  const page = await openApp();
  const codeField = page.getByLabel('6-digit code');
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await codeField.fill('482');
  await captureScreen(page, 'auth/code', { small: true });

  const wrongCode = (await getLatestCode(phone)) === '000000' ? '111111' : '000000';
  for (const remainingCount of [4, 3, 2, 1]) {
    await codeField.fill(wrongCode);
    await expect(page.getByText(`You have ${remainingCount} tr`)).toBeVisible();
  }
  await captureScreen(page, 'auth/code-wrong');

  await codeField.fill(wrongCode);
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await captureScreen(page, 'auth/code-locked');
});

test('expired code and profile setup', async ({ openApp, captureScreen }) => {
  const email = `lucia${generatePhone().slice(-4)}@example.com`;
  const page = await openApp();
  const expiry = { code: 'code_expired', message: 'That code has expired. Ask for a new one.' };
  await page.route('**/auth/verify', (route) => route.fulfill({ status: 400, json: expiry }), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Use e-mail instead' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
  await captureScreen(page, 'auth/code-expired');

  await page.getByLabel('6-digit code').fill(await getLatestCode(email));
  await expect(page.getByText('Welcome to Vaiven')).toBeVisible();
  await captureScreen(page, 'auth/setup', { small: true });
});

test('Spanish', async ({ openApp, captureScreen }) => {
  const phone = generatePhone();
  const page = await openApp({ language: 'es' });
  await page.getByLabel('Número de teléfono').fill(phone);
  await captureScreen(page, 'auth/welcome-es', { small: true });

  await page.getByRole('button', { name: 'Enviar código' }).click();
  await expect(page.getByText('Revisá tus mensajes')).toBeVisible();
  await captureScreen(page, 'auth/code-es', { small: true });

  await page.getByLabel('Código de 6 dígitos').fill(await getLatestCode(phone));
  await page.getByLabel('Nombre').fill('Lucía Pérez');
  await captureScreen(page, 'auth/setup-es', { small: true });
});
