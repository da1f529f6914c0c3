import { buildLoggedActivity } from '../../support/activityRecords';
import { buildTriathlonPlan, TRIATHLETE } from '../../support/generatedPlans';
import { buildHillRace } from '../../support/pacing';
import { getRelativeDate } from '../../support/records';
import { buildWorkout, getWeekdayDate } from '../../support/trainingRecords';
import { openTab } from '../actions';
import { checkScreen } from '../checks';
import { expect, test } from '../fixtures';
import { getButton, getDayCell } from '../locators';
import { interceptQueries } from './interception';
import { LONG_NAME } from './longNames';
import { checkLoadingStates, checkOfflineState } from './stateChecks';

/** A triathlete's plan. Today also has a race, a recorded workout and an unplanned activity. */
async function openBusySeason(openApp) {
  const activity = buildLoggedActivity(0, { durationSec: 19_800, distanceM: 52_000 });
  const records = [
    ...buildTriathlonPlan('Lakeside Triathlon').records,
    buildHillRace({ name: LONG_NAME, date: getRelativeDate(0), distanceKm: 160.9 }),
    activity,
    buildWorkout({ title: LONG_NAME, status: 'done', activityId: activity.id }),
    buildWorkout({ title: 'Club run', status: 'skipped', date: getWeekdayDate(1) }),
    buildLoggedActivity(0, { sport: 'bike', startTime: `${getRelativeDate(0)}T05:00:00.000Z` }),
  ];
  const { page } = await openApp({ isPro: true, profile: TRIATHLETE, records });
  await expect(page.getByText('This week')).toBeVisible();
  return page;
}

test('a busy week recovers from a failed read, and works offline', async ({ openApp }) => {
  const page = await openBusySeason(openApp);

  const interception = await interceptQueries(page, /FROM workouts/);
  await openTab(page, 'Calendar');

  await checkLoadingStates('calendar-busy-week', interception, getButton(page, /^Export/));
  await getButton(page, 'Previous week').click();
  await expect(getButton(page, 'Today')).toBeVisible();
  await checkOfflineState(page, 'calendar-busy-week');
});

test('a busy month lists the pressed day', async ({ openApp }) => {
  const page = await openBusySeason(openApp);
  await openTab(page, 'Calendar');
  await openTab(page, 'Month');
  const todayCell = getDayCell(page, getRelativeDate(0));
  await expect(todayCell).toBeVisible();
  await checkScreen(page, 'calendar-busy-month');

  await todayCell.click();

  await expect(getButton(page, `Options for ${LONG_NAME}`)).toBeVisible();
  await checkOfflineState(page, 'calendar-busy-month');
});

test('a workout’s menu leads to the date picker', async ({ openApp }) => {
  const page = await openBusySeason(openApp);
  await openTab(page, 'Calendar');
  await getButton(page, `Options for ${LONG_NAME}`).click();
  await expect(getButton(page, 'See what you did')).toBeVisible();
  await checkScreen(page, 'calendar-menu');

  await getButton(page, 'Move to…').click();

  await expect(page.getByRole('dialog', { name: 'Move to…' })).toBeVisible();
  await checkScreen(page, 'calendar-move');
});

test('an empty calendar has nothing to export', async ({ openApp }) => {
  const { page } = await openApp();
  await openTab(page, 'Calendar');
  await expect(getButton(page, /^Rest day/)).toHaveCount(7);
  await checkScreen(page, 'calendar-empty-week');

  await openTab(page, 'Month');
  await getButton(page, /^Export/).click();

  await expect(page.getByText('Nothing is coming up.')).toBeVisible();
  await checkScreen(page, 'calendar-empty-month');
});
