import type { Page } from '@playwright/test';
import { getMonthRange, listRangeDates } from '@taperline/domain/dates';
import { getRelativeDate } from '../support/records';
import { buildWorkout, getWeekdayDate, THRESHOLD_RUN } from '../support/trainingRecords';
import { openTab } from './actions';
import { POINTER_TYPES, startDrag } from './dragging';
import { expect, test } from './fixtures';
import { getDayCell, getDayRow } from './locators';
import { saveScreenshots } from './screenshots';

const MONDAY = getWeekdayDate(1);
const THURSDAY = getWeekdayDate(4);
const MONTH_DATES = listRangeDates(getMonthRange(getRelativeDate(0)));

const getHandle = (page: Page, title = 'Easy run') =>
  page.getByRole('button', { name: `Options for ${title}` });

for (const pointerType of POINTER_TYPES) {
  const contextOptions = { hasTouch: pointerType === 'touch' };

  test(`dragging by ${pointerType} moves a workout in the week view`, async ({ openApp }) => {
    const { page, api } = await openApp({
      records: [buildWorkout({ date: MONDAY })],
      contextOptions,
    });
    await openTab(page, 'Calendar');

    const drag = await startDrag(getHandle(page), pointerType);
    await drag.dropOn(getDayRow(page, THURSDAY));

    await expect(getDayRow(page, THURSDAY)).toContainText('Easy run');
    await expect.poll(() => api.listRecords('workout')).toMatchObject([{ date: THURSDAY }]);
  });

  test(`dragging by ${pointerType} moves a workout in the month view`, async ({ openApp }) => {
    const workout = buildWorkout({ date: MONTH_DATES[9] });
    const { page, api } = await openApp({ records: [workout], contextOptions });
    await openTab(page, 'Calendar');
    await openTab(page, 'Month');

    const drag = await startDrag(page.getByTestId(`draggable-${workout.id}`), pointerType);
    await drag.waitForHighlight();
    await drag.dropOn(getDayCell(page, MONTH_DATES[19]));

    await expect(getDayCell(page, MONTH_DATES[19])).toHaveAccessibleName(/Easy run/);
    await expect.poll(() => api.listRecords('workout')).toMatchObject([{ date: MONTH_DATES[19] }]);
  });
}

test('each workout of a day has a 44 dp drag area in a small phone’s month', async ({
  openApp,
}) => {
  const workouts = [buildWorkout(), buildWorkout(), buildWorkout()];
  const { page } = await openApp({
    records: workouts,
    contextOptions: { viewport: { width: 320, height: 568 } },
  });
  await openTab(page, 'Calendar');
  await openTab(page, 'Month');

  for (const { id } of workouts) {
    const { width, height } = await page.getByTestId(`draggable-${id}`).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

test('Undo reverts a drag', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout({ date: MONDAY })] });
  await openTab(page, 'Calendar');
  const drag = await startDrag(getHandle(page), 'mouse');
  await drag.dropOn(getDayRow(page, THURSDAY));

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getDayRow(page, MONDAY)).toContainText('Easy run');
});

test('a drop outside every day changes nothing', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout({ date: THURSDAY })] });
  await openTab(page, 'Calendar');

  const drag = await startDrag(getHandle(page), 'mouse');
  await drag.moveTo(getDayRow(page, MONDAY));
  await drag.waitForHighlight();
  await saveScreenshots(page, 'calendar-drag');
  await drag.moveTo(page.getByRole('heading', { name: 'Calendar' }));
  await drag.release();

  await expect(page.getByTestId('drop-highlight')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getDayRow(page, THURSDAY)).toContainText('Easy run');
});

test('a drag to the edge of a small screen scrolls to the days below', async ({ openApp }) => {
  const { page } = await openApp({
    records: [buildWorkout({ date: MONDAY })],
    contextOptions: { hasTouch: true, viewport: { width: 320, height: 568 } },
  });
  await openTab(page, 'Calendar');
  const sunday = getDayRow(page, getWeekdayDate(7));

  const drag = await startDrag(getHandle(page), 'touch');
  await drag.moveTo(page.getByRole('tab', { name: 'You' }));
  await expect(page.getByRole('button', { name: /^Export/ })).toBeInViewport({ ratio: 1 });
  await drag.moveTo(sunday);
  await drag.dropOn(sunday);

  await expect(sunday).toContainText('Easy run');
});

test('a move that puts two hard days together shows a note', async ({ openApp }) => {
  const { page } = await openApp({
    records: [
      buildWorkout({ ...THRESHOLD_RUN, title: 'Hills', date: MONDAY }),
      buildWorkout({ ...THRESHOLD_RUN, date: getWeekdayDate(5) }),
    ],
  });
  await openTab(page, 'Calendar');

  const drag = await startDrag(getHandle(page, 'Hills'), 'mouse');
  await drag.dropOn(getDayRow(page, THURSDAY));

  await expect(page.getByText('next to Threshold 5 × 5 min. Both are hard')).toBeVisible();
});
