import { buildRecord, getRelativeDate } from '../support/records';
import {
  buildMarathonSeason,
  buildWorkout,
  getWeekdayDate,
  THRESHOLD_RUN,
} from '../support/trainingRecords';
import { openTab, pickDate, readSharedText } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';
import { getDayCell, getDayRow } from './locators';

test('the week view follows the plan from week to week', async ({ openApp }) => {
  const { page } = await openApp({ isPro: true, records: buildMarathonSeason().records });
  await openTab(page, 'Calendar');
  await expect(page.getByText('Base · Week 6')).toBeVisible();
  await checkScreen(page, 'calendar-week');

  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(page.getByText('Build · Week 7')).toBeVisible();
});

test('a skipped workout reaches the server', async ({ openApp }) => {
  const { page, api } = await openApp({ records: [buildWorkout()] });
  await openTab(page, 'Calendar');

  await page.getByRole('button', { name: 'Options for Easy run' }).click();
  await page.getByRole('button', { name: 'Mark as skipped' }).click();

  await expect(page.getByRole('checkbox', { name: 'Easy run: Skipped' })).toBeVisible();
  await expect.poll(() => api.listRecords('workout')).toMatchObject([{ status: 'skipped' }]);
});

test('the load of a planned workout follows a new threshold', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout()] });
  await openTab(page, 'Calendar');
  await expect(page.getByLabel('Load: 0 of 49')).toBeVisible();

  await openTab(page, 'You');
  await page.getByRole('button', { name: /@example\.com/ }).click();
  await page.getByRole('textbox', { name: 'Run threshold pace' }).fill('500');
  await page.getByRole('button', { name: 'Save' }).click();
  await openTab(page, 'Calendar');

  await expect(page.getByLabel('Load: 0 of 68')).toBeVisible();
});

test('the month view shows races and the phase', async ({ openApp }) => {
  const today = getRelativeDate(0);
  const race = buildRecord('plannedRace', {
    name: 'Harbour 10K',
    date: today,
    sport: 'run',
    distanceKm: 10,
  });
  const { page } = await openApp({
    isPro: true,
    records: [...buildMarathonSeason().records, race],
  });
  await openTab(page, 'Calendar');

  await openTab(page, 'Month');

  await expect(getDayCell(page, today)).toHaveAccessibleName(/Harbour 10K/);
  await expect(page.getByText('Base', { exact: true })).toBeVisible();
  await checkScreen(page, 'calendar-month');
});

test('"Move to…" changes the date without dragging', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout({ date: getWeekdayDate(1) })] });
  await openTab(page, 'Calendar');

  await page.getByRole('button', { name: 'Options for Easy run' }).click();
  await pickDate(page.getByRole('button', { name: 'Move to…' }), getWeekdayDate(3));

  await expect(getDayRow(page, getWeekdayDate(3))).toContainText('Easy run');
});

test('the export describes the steps of a workout', async ({ openApp }) => {
  const { page } = await openApp({
    profile: { thresholdPaceSecPerKm: 255 },
    records: [buildWorkout(THRESHOLD_RUN)],
  });
  await openTab(page, 'Calendar');

  await page.getByRole('button', { name: /^Export/ }).click();

  const unfoldedText = (await readSharedText(page)).replaceAll('\r\n ', '');
  expect(unfoldedText).toContain('5 ×\\n– Interval 5:00\\, Z4 · 4:12–4:31\u00a0/km');
});

for (const timezoneId of ['Europe/London', 'America/Denver', 'Pacific/Auckland']) {
  test(`workouts from 27 March 2027 show and export on their dates in ${timezoneId}`, async ({
    openApp,
  }) => {
    const dates = ['2027-03-27', '2027-03-28', '2027-03-29', '2027-03-30'];
    const { page } = await openApp({
      records: dates.map((date) => buildWorkout({ date, title: `Run ${date}` })),
      contextOptions: { timezoneId },
    });
    await openTab(page, 'Home');
    await page.clock.setSystemTime('2027-03-26T12:00:00Z');
    await page.reload();
    await openTab(page, 'Calendar');
    await openTab(page, 'Month');

    for (const date of dates) {
      await expect(getDayCell(page, date)).toHaveAccessibleName(
        new RegExp(`2027, Run ${date}: Planned$`),
      );
    }
    await page.getByRole('button', { name: /^Export/ }).click();
    const exportedDates = (await readSharedText(page)).match(/(?<=DTSTART;VALUE=DATE:)\d+/g);
    expect(exportedDates).toEqual(['20270327', '20270328', '20270329', '20270330']);
  });
}
