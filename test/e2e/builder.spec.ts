import type { Page } from '@playwright/test';
import { buildWorkout, THRESHOLD_RUN } from '../support/trainingRecords';
import { openTab } from './actions';
import { checkScreen } from './checks';
import { startDrag } from './dragging';
import { expect, test } from './fixtures';
import { getButton } from './locators';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openNewWorkout(page: Page, title = '') {
  await openTab(page, 'Calendar');
  await getButton(page, 'Add workout').click();
  await getField(page, 'Title').fill(title);
}

test('acceptance 8: a 60 min run in Z2 without thresholds has a load of 49', async ({
  openApp,
}) => {
  const { page } = await openApp();
  await openNewWorkout(page, 'Easy hour');
  await checkScreen(page, 'builder-empty');

  await getButton(page, 'Add step').click();
  await getField(page, 'Duration').fill('60');
  await page.getByRole('radio', { name: 'Z2' }).click();
  await expect(page.getByRole('dialog')).toContainText('60 min · Load 49');
  await getButton(page, 'Done').click();

  await expect(page.getByRole('group', { name: 'Est. load: 49', exact: true })).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Easy hour 60 min · Load 49')).toBeVisible();
});

test('a workout typed in miles reads back unchanged on another phone', async ({ openApp }) => {
  const { page, api, email } = await openApp({ profile: { units: 'imperial' } });
  await openNewWorkout(page, 'Tempo');
  await getButton(page, 'Add step').click();
  await openTab(page, 'Distance');
  await getField(page, 'Distance').fill('3.15');
  await openTab(page, 'Pace');
  await getField(page, 'From').fill('7:31');
  await getField(page, 'To').fill('803');
  await checkScreen(page, 'builder-range');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect.poll(() => api.listRecords('workout')).toHaveLength(1);

  const { page: otherPage } = await openApp({ email });
  await getButton(otherPage, /^Tempo/).click();
  await getButton(otherPage, 'Interval 7:31–8:03 /mi 3.15 mi').click();

  await expect(getField(otherPage, 'Distance')).toHaveValue('3.15');
  await expect(getField(otherPage, 'From')).toHaveValue('7:31');
  await expect(getField(otherPage, 'To')).toHaveValue('8:03');
});

test('a strength session saves its exercises and its edited duration', async ({ openApp }) => {
  const { page, api } = await openApp();
  await openNewWorkout(page, 'Gym');
  await getButton(page, 'Sport, Run').click();
  await page.getByRole('radio', { name: 'Strength' }).click();

  await getButton(page, 'Add exercise').click();
  await page.getByRole('radio', { name: 'Squat', exact: true }).click();
  await getField(page, 'Load').fill('62,5');
  await checkScreen(page, 'builder-exercise');
  await getButton(page, 'Done').click();
  await getButton(page, 'Add exercise').click();
  await getField(page, 'Exercise').fill('Sled push');
  await getField(page, 'Sets').fill('4');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('group', { name: 'Est. duration: 14 min' })).toBeVisible();
  await getField(page, 'Duration').fill('40');
  await checkScreen(page, 'builder-strength');
  await getButton(page, 'Save').click();

  const steps = [
    { exercise: 'Squat', sets: 3, reps: 10, loadKg: 62.5 },
    { exercise: 'Sled push', sets: 4, reps: 10, loadKg: 0 },
  ];
  await expect
    .poll(() => api.listRecords('workout'))
    .toMatchObject([{ sport: 'strength', steps, estDurationMin: 40, estLoad: 24 }]);
});

test('a zone shows the athlete’s own pace', async ({ openApp }) => {
  const { page } = await openApp({
    profile: { thresholdPaceSecPerKm: 255 },
    records: [buildWorkout(THRESHOLD_RUN)],
  });
  await getButton(page, /^Threshold/).click();
  await expect(getButton(page, 'Interval Z4 · 4:12–4:31 /km 5:00')).toBeVisible();
  await checkScreen(page, 'builder');

  await getButton(page, /^Interval/).click();
  await page.getByRole('radio', { name: 'Z3' }).click();

  await expect(page.getByRole('dialog')).toContainText('Tempo · Z3 · 4:31–4:50 /km');
  await checkScreen(page, 'builder-step');
});

test('dragging reorders the steps', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout(THRESHOLD_RUN)] });
  await getButton(page, /^Threshold/).click();

  const drag = await startDrag(getButton(page, 'Options for Cool-down'), 'mouse');
  await drag.dropOn(getButton(page, /^Warm-up/));

  await expect(getButton(page, /^(Warm-up|Cool-down)/)).toContainText(['Cool-down', 'Warm-up']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a workout starts from a session of the library', async ({ openApp }) => {
  const { page, api } = await openApp();
  await openNewWorkout(page);

  await getButton(page, /^Session library/).click();
  await checkScreen(page, 'builder-library');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Threshold/ })
    .first()
    .click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => api.listRecords('workout'))
    .toMatchObject([{ title: expect.stringMatching(/^Threshold/), purpose: 'hard' }]);
});

test('a time typed without a colon shows how it is read', async ({ openApp }) => {
  const { page } = await openApp();
  await openNewWorkout(page);
  await getButton(page, 'Add step').click();

  await getField(page, 'Duration').fill('130');

  await expect(page.getByText('= 1:30')).toBeVisible();
});

test('a new swim step is in yards for imperial units', async ({ openApp }) => {
  const { page } = await openApp({ profile: { units: 'imperial' } });
  await openNewWorkout(page);
  await getButton(page, 'Sport, Run').click();
  await page.getByRole('radio', { name: 'Swim' }).click();

  await getButton(page, 'Add step').click();
  await openTab(page, 'Pace');
  await checkScreen(page, 'builder-swim-step');
  await openTab(page, 'Zone');
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Interval Z2 · Endurance 200 yd')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ openApp }) => {
  const { page } = await openApp();
  await openNewWorkout(page, 'Hills');

  await getButton(page, 'Back').click();
  await checkScreen(page, 'builder-discard');
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Title')).toHaveValue('Hills');
});

test('declining a change of sport keeps the steps', async ({ openApp }) => {
  const { page } = await openApp({ records: [buildWorkout(THRESHOLD_RUN)] });
  await getButton(page, /^Threshold/).click();
  await getButton(page, 'Sport, Run').click();
  await checkScreen(page, 'builder-sports');
  await page.getByRole('radio', { name: 'Strength' }).click();
  await checkScreen(page, 'builder-sport-change');

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Sport, Run')).toBeVisible();
  await expect(getButton(page, /^Warm-up/)).toBeVisible();
});
