import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Waits for transitions, during which text is translucent. Endless animations are ignored. */
async function waitForAnimations(page: Page) {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

/** Asserts that axe finds no violation of WCAG 2.1 A or AA on the current screen. */
export async function expectAccessible(page: Page) {
  await waitForAnimations(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
    }),
  );
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(descriptions, 'axe violations').toEqual([]);
}

/** Writes `<name>-dark.png` and `<name>-light.png` to `SCREENSHOT_DIRECTORY`, if it is set. */
export async function saveScreenshots(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
  }
}
