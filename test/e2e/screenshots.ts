import path from 'node:path';
import type { Page, ViewportSize } from '@playwright/test';

export const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

const MAX_SCREENSHOT_HEIGHT = 2000;

/** Waits for transitions, during which text is translucent. Endless animations are ignored. */
export async function waitForAnimations(page: Page) {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

/** Resizes the page, and waits for the views that render again from `onLayout`. */
export async function resizeViewport(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await waitForAnimations(page);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
  );
}

/** Returns the height of the content that the longest scroll view hides. */
function measureHiddenHeight() {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const hiddenHeights = [...scope.querySelectorAll('*:not([aria-hidden=true] *)')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Captures the dark theme as a phone shows it, and the light theme with all of its content. */
async function captureThemes(page: Page, { width, height }: ViewportSize) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await resizeViewport(page, { width, height });
  const darkImage = await page.screenshot();

  await page.emulateMedia({ colorScheme: 'light' });
  const fullHeight = height + (await page.evaluate(measureHiddenHeight));
  await resizeViewport(page, { width, height: Math.min(fullHeight, MAX_SCREENSHOT_HEIGHT) });
  return [darkImage, await page.screenshot()];
}

async function saveSideBySide(page: Page, images: Buffer[], outputPath: string) {
  const sheet = await page.context().browser()!.newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; background: gray">${tags.join('')}</main>`,
  );
  await sheet.getByRole('main').screenshot({ path: outputPath });
  await sheet.close();
}

/** Writes both themes at each size to `<name>.png` in `SCREENSHOT_DIRECTORY`, if that is set. */
export async function saveScreenshots(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;

  const originalViewport = page.viewportSize()!;
  const images: Buffer[] = [];
  for (const viewport of viewports) images.push(...(await captureThemes(page, viewport)));
  await resizeViewport(page, originalViewport);
  await saveSideBySide(page, images, path.join(outputDirectory, `${name}.png`));
}
