import { encodeSessionFit } from '../../../dev/server/providers/sessionFit';
import { buildLoggedActivity, buildTempoWorkout, THRESHOLDS } from '../../support/activityRecords';
import { getRelativeDate, listSeedRecords } from '../../support/records';
import { buildWorkout } from '../../support/trainingRecords';
import { openActivities, openTab } from '../actions';
import { API_URL, createAccountApi } from '../api';
import { checkScreen } from '../checks';
import { createEmailAddress, expect, test } from '../fixtures';
import { getButton } from '../locators';
import { failWrites, interceptQueries, interceptRequests } from './interception';
import { LONG_NAME } from './longNames';
import { deleteRemotely } from './remoteChanges';
import { checkLoadingStates } from './stateChecks';

/** The app does not prefetch the samples of an activity this old. */
const RIDE_DATE = getRelativeDate(-60);
const RIDE_HOUR_BLOCKS = [
  { durationSec: 3000, intensity: 0.62 },
  { durationSec: 600, intensity: 0.95 },
];
const RIDE_FIT = encodeSessionFit({
  id: 1,
  sport: 'bike',
  startTime: new Date(`${RIDE_DATE}T10:30`),
  blocks: Array(13).fill(RIDE_HOUR_BLOCKS).flat(),
});

async function openActivityList(openApp, options) {
  const app = await openApp(options);
  await openActivities(app.page);
  await expect(getActivityRow(app.page)).toBeVisible();
  return app;
}

function getActivityRow(page) {
  return page.getByRole('button', { name: /:00 \d+ Load$/ });
}

/** Opens the list of an account that has imported a 13-hour ride. */
async function openRideList(openApp) {
  const email = createEmailAddress();
  const api = await createAccountApi({ email });
  await api.createRecords(listSeedRecords({ profile: THRESHOLDS }));
  const body = new FormData();
  body.append('file', new Blob([RIDE_FIT]), 'ride.fit');
  const headers = { authorization: `Bearer ${api.token}` };
  await fetch(`${API_URL}/activities/import`, { method: 'POST', headers, body });
  return openActivityList(openApp, { email });
}

test('the graphs of a 13-hour ride recover from a failed download', async ({ openApp }) => {
  const { page } = await openRideList(openApp);

  const interception = await interceptRequests(page, '/activities/');
  await getActivityRow(page).click();
  await expect(page.getByText('Avg speed')).toBeVisible();

  await checkLoadingStates('graphs', interception, page.getByLabel(/^Power over time/));
  await getButton(page, 'Interval details').click();
  await openTab(page, 'Splits');
  await expect(page.getByLabel(/^No\. 12 /)).toContainText('28.0');
  await checkScreen(page, 'activity-splits');
});

test('an old ride has its laps and its form offline, without its graphs', async ({ openApp }) => {
  const { page } = await openRideList(openApp);
  await page.context().setOffline(true);

  await getActivityRow(page).click();

  await expect(page.getByText(/aren’t on this phone yet/)).toBeVisible();
  await checkScreen(page, 'graphs-offline');
  await page.getByRole('button', { name: 'Interval details' }).click();
  await expect(page.getByLabel(/^Hard effort/).first()).toBeVisible();
  await checkScreen(page, 'activity-laps-offline');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Edit activity' }).click();
  await checkScreen(page, 'activity-form-imported');
});

test('a matched activity recovers from a failed read, and fits long titles', async ({
  openApp,
}) => {
  const activity = buildLoggedActivity(1, { avgHr: 151 });
  const workout = buildTempoWorkout(getRelativeDate(-1));
  Object.assign(workout.fields, { title: LONG_NAME, status: 'done', activityId: activity.id });
  const records = [activity, workout, buildWorkout({ title: LONG_NAME })];
  const { page } = await openActivityList(openApp, { records });

  const interception = await interceptQueries(page, /FROM activities/);
  await getActivityRow(page).click();

  await checkLoadingStates('activity-matched', interception, page.getByText('Avg pace'));
  await getButton(page, 'Change').click();
  await expect(page.getByText('Match another workout')).toBeVisible();
  await checkScreen(page, 'match-sheet');
});

test('the match sheet recovers from a failed read, and says when no workout is open', async ({
  openApp,
}) => {
  const swim = buildLoggedActivity(1, { sport: 'swim', distanceM: 3800, avgHr: 148, load: 112 });
  const { page } = await openActivityList(openApp, {
    profile: { units: 'imperial' },
    records: [swim],
  });
  await getActivityRow(page).click();
  const matchButton = page.getByRole('button', { name: 'Unplanned' });
  await expect(matchButton).toBeVisible();
  await checkScreen(page, 'activity-swim');

  const interception = await interceptQueries(page, /FROM workouts/);
  await matchButton.click();

  await checkLoadingStates('match-sheet-empty', interception, page.getByText(/no open workout/));
});

test('an activity that another phone deletes is shown as removed', async ({ openApp }) => {
  const activity = buildLoggedActivity(1);
  const { page, api } = await openActivityList(openApp, { records: [activity] });
  await getActivityRow(page).click();

  await deleteRemotely({ page, api }, activity);

  await expect(page.getByText('This activity has been removed.')).toBeVisible();
  await checkScreen(page, 'activity-removed');
});

test('the activity form shows its errors, and keeps its input after a failed save', async ({
  openApp,
}) => {
  const { page } = await openActivityList(openApp, { records: [buildLoggedActivity(1)] });
  await getActivityRow(page).click();
  await page.getByRole('button', { name: 'Edit activity' }).click();

  await page.getByRole('textbox', { name: 'Seconds' }).fill('75');
  await page.getByRole('textbox', { name: 'Avg heart rate' }).fill('1500');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter 0 to 59.')).toBeVisible();
  await checkScreen(page, 'activity-form-invalid');

  await page.getByRole('textbox', { name: 'Seconds' }).fill('15');
  await page.getByRole('textbox', { name: 'Avg heart rate' }).fill('150');
  await failWrites(page, 'outbox');
  await getButton(page, 'Save').click();
  await expect(page.getByText('We couldn’t save that.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Avg heart rate' })).toHaveValue('150');
  await checkScreen(page, 'activity-form-failed');
});
