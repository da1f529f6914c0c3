import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { listLayoutDefects } from './layoutDefects';
import { PHONE_VIEWPORTS, resizeViewport, saveScreenshots, waitForAnimations } from './screenshots';

const LAYOUT_TIMEOUT_MS = 3000;

/** Asserts that axe finds no violation of WCAG 2.1 A or AA on the current screen. */
export async function expectAccessible(page: Page) {
  await waitForAnimations(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run(
      // The simulated status bar is not part of the app.
      { exclude: '#system-bars' },
      {
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
        resultTypes: ['violations'],
      },
    ),
  );
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(descriptions, 'axe violations').toEqual([]);
}

/** Saves the screenshots of the current screen, and checks its layout and accessibility. */
export async function checkScreen(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  await saveScreenshots(page, name, viewports);

  const originalViewport = page.viewportSize()!;
  for (const viewport of viewports) {
    await resizeViewport(page, viewport);
    await expect
      .configure({ soft: true, timeout: LAYOUT_TIMEOUT_MS })
      .poll(() => page.evaluate(listLayoutDefects), `layout of ${name} at ${viewport.width}`)
      .toEqual([]);
  }
  await resizeViewport(page, originalViewport);
  await expectAccessible(page);
}
