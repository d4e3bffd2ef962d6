import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = { small: { width: 320, height: 568 }, wide: { width: 430, height: 932 } };

/** A screen with a spinner or a countdown never gives two equal images. */
const MAX_CAPTURE_COUNT = 5;

export type CaptureOptions = { small?: boolean };

/** Chromium reports the change to the page in its next frame. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Saves the first image that equals the one before it. */
async function saveStableImage(page: Page, name: string) {
  await page.evaluate(() =>
    Promise.allSettled(
      Array.from(document.images, (image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
  let image = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  const file = path.join('screenshots', `${name}.png`);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, image);
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
  expect.soft(descriptions, `accessibility violations in ${name}`).toEqual([]);
}

/**
 * Writes `screenshots/<name>-light.png` and `-dark.png`, and runs axe. `small` adds `-small.png`
 * and `-wide.png`.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { small = false }: CaptureOptions = {},
) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    await saveStableImage(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  await setColorScheme(page, 'light');

  if (small) {
    for (const [suffix, viewport] of Object.entries(OTHER_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveStableImage(page, `${name}-${suffix}`);
    }
    await page.setViewportSize(REGULAR_VIEWPORT);
  }
}
