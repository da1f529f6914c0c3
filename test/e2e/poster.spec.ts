import { buildFinishedMarathon } from '../support/posters';
import { getRelativeDate } from '../support/records';
import { buildWorkout } from '../support/trainingRecords';
import { openTab, readSharedFile } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

async function openPosters(page, subjectType) {
  await openTab(page, 'You');
  await page.getByRole('button', { name: 'Posters and milestones' }).click();
  await openTab(page, subjectType);
}

async function sharePoster(page) {
  await page.getByRole('button', { name: 'Share poster' }).click();
  return readSharedFile(page);
}

/** Returns the size of `png`, and the fraction of orange pixels in its top half and bottom fifth. */
function inspectImage(page, png) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${base64}`)).blob(),
    );
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const measureOrange = (top, rowCount) => {
      const pixels = new Uint32Array(context.getImageData(0, top, width, rowCount).data.buffer);
      return pixels.filter((abgr) => abgr === 0xff337aff).length / pixels.length;
    };
    return {
      width,
      height,
      topOrange: measureOrange(0, height / 2),
      bottomOrange: measureOrange(height * 0.8, height * 0.2),
    };
  }, png.toString('base64'));
}

test('acceptance 12: a finished race’s poster opens the share sheet with its image', async ({
  openApp,
}) => {
  const { page } = await openApp({ records: [buildFinishedMarathon()] });
  await openPosters(page, 'Race');
  await expect(
    page.getByRole('img', { name: 'Poster: Harbour City Marathon · 3:24:18' }),
  ).toBeVisible();
  await checkScreen(page, 'poster-without-course');

  const png = await sharePoster(page);

  expect(png.subarray(1, 4).toString()).toBe('PNG');
  const image = await inspectImage(page, png);
  expect(image).toMatchObject({ width: 1080, height: 1350 });
  // Dark lettering on orange above, and orange lettering on a dark panel below.
  expect(image.topOrange).toBeGreaterThan(0.6);
  expect(image.topOrange).toBeLessThan(0.95);
  expect(image.bottomOrange).toBeGreaterThan(0.05);
  expect(image.bottomOrange).toBeLessThan(0.4);
});

test('a story is 1080 by 1920 pixels on a 3x screen', async ({ openApp }) => {
  const { page } = await openApp({
    records: [buildFinishedMarathon()],
    contextOptions: { deviceScaleFactor: 3 },
  });
  await openPosters(page, 'Race');
  await page.getByRole('radio', { name: 'Story' }).click();

  expect(await inspectImage(page, await sharePoster(page))).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test('a saved milestone poster is drawn again on another phone', async ({ openApp }) => {
  const { page, api, email } = await openApp({
    records: [buildWorkout({ date: getRelativeDate(-1), status: 'done' })],
  });
  await openPosters(page, 'Milestone');
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByLabel('Your name').fill('Number 42');
  const original = await sharePoster(page);
  await expect.poll(() => api.listRecords('poster')).toHaveLength(1);

  const { page: secondPage } = await openApp({ email });
  await openPosters(secondPage, 'Race');
  await secondPage.getByRole('button', { name: 'Saved posters' }).click();
  await secondPage.getByRole('button', { name: /^Longest run/ }).click();

  expect((await sharePoster(secondPage)).equals(original)).toBe(true);
});
