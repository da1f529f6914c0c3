import type { Page } from '@playwright/test';
import { buildActivityGpx, buildTcx } from '../support/activityFiles';
import { buildLoggedActivity, buildTempoWorkout, THRESHOLDS } from '../support/activityRecords';
import { addNoise, buildRawSamples, buildTempoSamples } from '../support/recordings';
import { getRelativeDate } from '../support/records';
import { buildWorkout } from '../support/trainingRecords';
import { openActivities, pickDate, pickFile, readSharedFile } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

const YESTERDAY = getRelativeDate(-1);
const START = { startTime: new Date(`${YESTERDAY}T06:42`).toISOString() };
const TEMPO_TCX = buildTcx([addNoise(buildTempoSamples())], START);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

async function importFile(page: Page, name: string, content: string) {
  await getButton(page, 'Add activity').click();
  await pickFile(
    page.getByRole('dialog').getByRole('button', { name: 'Import a file' }),
    name,
    content,
  );
}

test('an imported run is analysed and matched, and opens again offline', async ({ openApp }) => {
  const { page } = await openApp({ profile: THRESHOLDS, records: [buildTempoWorkout(YESTERDAY)] });
  await openActivities(page);
  await expect(page.getByText('No activities yet')).toBeVisible();
  await checkScreen(page, 'activities-empty');

  await importFile(page, 'tempo.tcx', TEMPO_TCX);
  await expect(page.getByRole('heading', { name: 'Tempo 3 × 10 min' })).toBeVisible();
  await expect(page.getByText('6:42 · from a file')).toBeVisible();
  await expect(page.getByText(/^Intervals 5:0[01] · 5:0[01] · 5:0[01]/)).toBeVisible();
  await checkScreen(page, 'activity');

  await page.getByRole('img', { name: /^Pace over time/ }).click();
  await expect(page.getByText(/\/km at \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText(/bpm at \d\d:\d\d/)).toBeVisible();
  await checkScreen(page, 'activity-cursor');

  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getButton(page, 'Tempo 3 × 10 min').click();
  await getButton(page, 'Interval details').click();
  await expect(page.getByLabel(/^Hard effort/)).toHaveCount(3);
  await checkScreen(page, 'activity-intervals');
});

test('an activity is previewed with its title, and shared as a PNG', async ({ openApp }) => {
  const { page } = await openApp({ profile: THRESHOLDS, records: [buildTempoWorkout(YESTERDAY)] });
  await openActivities(page);
  await importFile(page, 'tempo.tcx', TEMPO_TCX);

  await getButton(page, 'Share').click();
  const preview = page.getByRole('dialog', { name: 'Share activity' });
  await expect(preview.getByText('Tempo 3 × 10 min')).toBeVisible();
  await expect(preview.getByRole('img', { name: /^Pace over time/ })).toBeVisible();
  await checkScreen(page, 'activity-share');
  await getButton(page, 'Share image').click();

  const png = await readSharedFile(page);
  expect(png.subarray(1, 4).toString()).toBe('PNG');
});

test('a long ride is scored from power and shown in imperial units', async ({ openApp }) => {
  const hour = [
    { durationSec: 2700, speed: 8.3, power: 170, hr: 132 },
    { durationSec: 900, speed: 9.8, power: 245, hr: 161 },
  ];
  const samples = addNoise(buildRawSamples(...hour, ...hour, ...hour, ...hour));
  const { page } = await openApp({ profile: { ...THRESHOLDS, units: 'imperial' } });
  await openActivities(page);

  await importFile(page, 'ride.tcx', buildTcx([samples], { ...START, sport: 'Biking' }));

  await expect(page.getByText('77.62 mi', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('img', { name: /^Power over time/ })).toBeVisible();
  await expect(page.getByRole('img', { name: '38 splits' })).toContainText(/10\s*20\s*30.*70/);
  await expect(page.getByText(/^From power, at \d+% of your FTP/)).toBeVisible();
  await checkScreen(page, 'activity-ride');
});

test('a damaged file stores nothing, and a repeated one adds nothing', async ({ openApp }) => {
  const gpx = buildActivityGpx([buildRawSamples({ durationSec: 600, speed: 3 })], START);
  const { page, api } = await openApp();
  await openActivities(page);

  await importFile(page, 'run.gpx', gpx.slice(0, 5000));
  await expect(page.getByText('This file is damaged or cut short.')).toBeVisible();
  await checkScreen(page, 'import-refused');
  expect(await api.listRecords('activity')).toHaveLength(0);

  await importFile(page, 'run.gpx', gpx);
  await getButton(page, 'Back').click();
  await importFile(page, 'copy.gpx', gpx);
  await expect(page.getByText('You’ve already imported this file.')).toBeVisible();
  expect(await api.listRecords('activity')).toHaveLength(1);
});

test('an activity logged offline marks its workout as done, and syncs', async ({ openApp }) => {
  const { page, api } = await openApp({ records: [buildWorkout({ date: YESTERDAY })] });
  await openActivities(page);
  await page.context().setOffline(true);

  await getButton(page, 'Log by hand').click();
  await pickDate(getButton(page, /^Date/), YESTERDAY);
  await page.getByLabel('Minutes').fill('50');
  await page.getByLabel('Distance').fill('10');
  await checkScreen(page, 'activity-form');
  await getButton(page, 'Save').click();
  await getButton(page, 'Easy run').click();
  await expect(getButton(page, 'Matched')).toBeVisible();
  await expect(page.getByText('5:00 /km')).toBeVisible();
  await checkScreen(page, 'activity-manual');

  await page.context().setOffline(false);
  await expect.poll(() => api.listRecords('activity')).toHaveLength(1);
  expect(await api.listRecords('workout')).toMatchObject([{ status: 'done' }]);
});

test('the list filters by sport and loads older weeks on scrolling', async ({ openApp }) => {
  const sessions = [
    { sport: 'run', title: 'Riverside run' },
    { sport: 'bike', distanceM: 42_300, durationSec: 5400, load: 74 },
    { sport: 'swim', distanceM: 2000, durationSec: 2460, load: 33 },
    { sport: 'strength', distanceM: 0, durationSec: 2400, load: 24 },
  ] as const;
  const records = Array.from({ length: 70 }, (_, index) =>
    buildLoggedActivity(index, sessions[index % 4]),
  );
  const { page } = await openApp({
    records: [...records, buildLoggedActivity(400, { title: 'First run' })],
  });
  await openActivities(page);
  await expect(page.getByRole('heading', { name: 'Last week' })).toBeVisible();
  await checkScreen(page, 'activities-weeks');

  await page.getByRole('heading', { name: 'This week' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('First run')).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.getByRole('radio', { name: 'Swim' }).click();
  await expect(page.getByText('Riverside run')).toHaveCount(0);
  await expect(page.getByRole('button', { name: '2,000 m' }).first()).toBeInViewport();
});
