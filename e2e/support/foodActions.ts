import type { Page } from '@playwright/test';

import { clickButton } from './clickButton';

export async function openMenu(page: Page, restaurantName: string) {
  await clickButton(page, 'Food');
  await clickButton(page, new RegExp(`^${restaurantName}, Open`));
}

/** Picks the first result for `text` on the open address search. */
export async function chooseAddress(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: text }).first().click();
}

export async function fillParcelForm(page: Page) {
  await clickButton(page, /^Drop-off/);
  await chooseAddress(page, '18 de Julio 1204');
  await page.getByRole('combobox', { name: 'Size' }).selectOption('M');
  await page.getByLabel("Recipient's name").fill('Ana Silva');
  await page.getByRole('textbox', { name: "Recipient's phone" }).fill('094 123 456');
  await page.getByLabel('Note for the courier').fill('Apartment 302, ring twice');
}
