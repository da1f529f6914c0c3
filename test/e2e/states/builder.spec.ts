import { buildLoggedActivity } from '../../support/activityRecords';
import { TRIATHLETE } from '../../support/generatedPlans';
import { getRelativeDate } from '../../support/records';
import { buildMarathonSeason, buildWorkout, STRENGTH_SESSION } from '../../support/trainingRecords';
import { openTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites, interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

const LONG_RUN = {
  title: LONG_NAME,
  note: 'Race-pace blocks late in a long run teach you to hold form on tired legs. Take the fuel that you will race with, every 20 minutes.',
  steps: [
    { type: 'warmup', durationSec: 5400, target: { metric: 'hr', lower: 120, upper: 140 } },
    {
      repeats: 12,
      steps: [
        {
          type: 'interval',
          distanceM: 1200,
          repeats: 2,
          target: { metric: 'pace', lower: 255, upper: 270 },
          note: LONG_NAME,
        },
        { type: 'recovery', durationSec: 90, target: { zone: 1 } },
      ],
    },
    { type: 'interval', durationSec: 20, repeats: 10, target: { zone: 5 } },
    { type: 'cooldown', distanceM: 3218.688, target: { zone: 2 } },
  ],
};

async function openCalendar(openApp, records = []) {
  const app = await openApp({ isPro: true, profile: TRIATHLETE, records });
  await openTab(app.page, 'Calendar');
  await expect(getButton(app.page, /^Export/)).toBeVisible();
  return app;
}

function getWorkoutButton(page, workout) {
  return getButton(page, new RegExp(`^${workout.fields.title}`));
}

async function openWorkout(openApp, workout) {
  const app = await openCalendar(openApp, [workout]);
  await getWorkoutButton(app.page, workout).click();
  await expect(getButton(app.page, 'Save')).toBeVisible();
  return app;
}

test('a plan’s recorded workout recovers from a failed read, and works offline', async ({
  openApp,
}) => {
  const { race, plan } = buildMarathonSeason();
  const activity = buildLoggedActivity(0, { durationSec: 19_800, distanceM: 52_000 });
  const workout = buildWorkout({
    ...LONG_RUN,
    planId: plan.id,
    status: 'done',
    activityId: activity.id,
  });
  const { page } = await openCalendar(openApp, [race, plan, activity, workout]);

  const interception = await interceptQueries(page, /FROM workouts/);
  await getWorkoutButton(page, workout).click();

  await checkLoadingStates('builder-long', interception, getButton(page, /^See what you did/));
  await checkOfflineState(page, 'builder-long');
});

test('the menus of a workout and of its steps fit', async ({ openApp }) => {
  const { page } = await openWorkout(openApp, buildWorkout(LONG_RUN));
  await getButton(page, 'More options').click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await checkScreen(page, 'builder-menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Options for Repeat').click();

  await expect(getButton(page, 'Add a step to this repeat')).toBeVisible();
  await checkScreen(page, 'builder-step-menu');
});

test('a workout that another phone deletes can be saved again', async ({ openApp }) => {
  const workout = buildWorkout();
  const app = await openWorkout(openApp, workout);

  await deleteRemotely(app, workout);
  await expect(app.page.getByText('This workout has been deleted.')).toBeVisible();
  await checkScreen(app.page, 'builder-deleted');
  await getButton(app.page, 'Save').click();

  await expect(getWorkoutButton(app.page, workout)).toBeVisible();
});

test('a failed save keeps the input', async ({ openApp }) => {
  const { page } = await openWorkout(openApp, buildWorkout());
  await page.getByLabel('Title').fill('Renamed');
  await failWrites(page, 'workouts');

  await getButton(page, 'Save').click();

  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Renamed');
  await checkScreen(page, 'builder-save-failed');
});

test('an empty workout shows its errors', async ({ openApp }) => {
  const { page } = await openCalendar(openApp);
  await getButton(page, 'Add workout').click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Add at least one step.')).toBeVisible();
  await checkScreen(page, 'builder-errors');
});

test('a step shows each error beside its field', async ({ openApp }) => {
  const { page } = await openWorkout(openApp, buildWorkout(LONG_RUN));
  await getButton(page, /^Warm-up/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Duration' }).fill('soon');
  await sheet.getByLabel('From').fill('400');
  await sheet.getByLabel('Repeats').fill('500');

  await getButton(page, 'Done').click();

  await expect(sheet.getByText('Enter 1 to 100.')).toBeVisible();
  await checkScreen(page, 'builder-step-errors');
});

test('an exercise with a long name shows each error beside its field', async ({ openApp }) => {
  const steps = [{ exercise: LONG_NAME, sets: 10, reps: 100, loadKg: 142.5 }];
  const { page } = await openWorkout(openApp, buildWorkout({ ...STRENGTH_SESSION, steps }));
  await checkScreen(page, 'builder-long-exercise');
  await getButton(page, new RegExp(`^${LONG_NAME}`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Sets').fill('');
  await sheet.getByLabel('Reps').fill('2.5');
  await sheet.getByLabel('Load').fill('9999');

  await getButton(page, 'Done').click();

  await expect(sheet.getByText('Enter a whole number.')).toBeVisible();
  await checkScreen(page, 'builder-exercise-errors');
});

test('earlier workouts recover from a failed read, and ask before replacing', async ({
  openApp,
}) => {
  const workout = buildWorkout({ ...LONG_RUN, date: getRelativeDate(-30) });
  const { page } = await openCalendar(openApp, [workout]);
  await getButton(page, 'Add workout').click();
  await page.getByLabel('Title').fill('Hills');

  const interception = await interceptQueries(page, /FROM workouts/);
  await getButton(page, /^Earlier workout/).click();
  await checkLoadingStates('builder-earlier', interception, getWorkoutButton(page, workout));

  await getWorkoutButton(page, workout).click();
  await expect(page.getByText('Replace this workout?')).toBeVisible();
  await checkScreen(page, 'builder-replace');
});

test('a sport without earlier workouts offers the library', async ({ openApp }) => {
  const { page } = await openCalendar(openApp);
  await getButton(page, 'Add workout').click();
  await getButton(page, /^Earlier workout/).click();
  await expect(page.getByText('You have no earlier workouts in this sport.')).toBeVisible();
  await checkScreen(page, 'builder-earlier-empty');

  await getButton(page, 'Browse the library').click();

  await expect(getButton(page, /^Recovery jog/)).toBeVisible();
});
