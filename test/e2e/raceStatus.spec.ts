import { deriveRecordId } from '@taperline/domain/records';
import { buildRecord, getRelativeDate } from '../support/records';
import { buildMarathonSeason } from '../support/trainingRecords';
import { openTab, pickDate } from './actions';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

/** Builds a marathon with a goal of 3:15:00 and a prediction of 3:13:35. */
function buildPacedMarathon(date: string) {
  const race = buildRecord('plannedRace', {
    name: 'Lakeside Marathon',
    date,
    sport: 'run',
    distanceKm: 42.195,
    startTime: '10:00',
    cutoffMin: 360,
    goalType: 'time',
    goalTimeSec: 11_700,
  });
  const pacingPlan = buildRecord(
    'pacingPlan',
    {
      plannedRaceId: race.id,
      effortType: 'time',
      effortValue: 11_615,
      segments: [],
      finishSec: 11_615,
    },
    deriveRecordId('pacingPlan', race.id),
  );
  return [race, pacingPlan];
}

test('on race day, Home shows the start and the race is listed as racing', async ({ openApp }) => {
  const { page } = await openApp({ isPro: true, records: buildPacedMarathon(getRelativeDate(0)) });

  await expect(page.getByText(/^(Starts in|Started) /)).toBeVisible();
  await checkScreen(page, 'home-race-day');
  await openTab(page, 'Races');
  await openTab(page, 'My races');
  await expect(page.getByRole('button', { name: 'Lakeside Marathon' })).toContainText('Racing');
});

test('a result is compared with the goal and the prediction', async ({ openApp }) => {
  const { page } = await openApp({ isPro: true, records: buildPacedMarathon(getRelativeDate(-1)) });
  await expect(page.getByText('How did it go?')).toBeVisible();

  await page.getByRole('button', { name: 'Add result' }).click();
  await page.getByLabel('Finish time').fill('3:14:05');
  await page.getByRole('button', { name: 'Save result' }).click();

  const resultCard = page.getByRole('button', { name: 'Lakeside Marathon' }).first();
  await expect(resultCard).toContainText(/3:14:05.*0:55 under goal.*0:30 over prediction/);
});

test('cancelling a race offers to clear its future workouts', async ({ openApp }) => {
  const { page, api } = await openApp({ isPro: true, records: buildMarathonSeason().records });
  await page.getByRole('button', { name: 'Lakeside Marathon' }).click();
  await page.getByRole('button', { name: 'Race options' }).click();
  await checkScreen(page, 'race-menu');

  await page.getByRole('button', { name: 'Cancel race' }).click();
  await page.getByRole('switch', { name: /^Clear its \d+ future workouts/ }).uncheck();
  await checkScreen(page, 'race-cancel');
  await page.getByRole('button', { name: 'Cancel race' }).click();

  await expect
    .poll(() => api.listRecords('plannedRace'))
    .toMatchObject([{ status: 'cancelled', keepsWorkouts: true }]);
});

test('moving a race offers to adjust its plan', async ({ openApp }) => {
  const { page } = await openApp({ isPro: true, records: buildMarathonSeason().records });
  await page.getByRole('button', { name: 'Lakeside Marathon' }).click();
  await page.getByRole('button', { name: 'Race options' }).click();
  await page.getByRole('button', { name: 'Edit race' }).click();

  await pickDate(page.getByRole('button', { name: 'Race date' }), getRelativeDate(70));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Adjust your training plan?')).toBeVisible();
  await checkScreen(page, 'race-moved');
  await page.getByRole('button', { name: 'Adjust plan' }).last().click();

  await expect(page.getByRole('heading', { name: 'Adjust plan' })).toBeVisible();
});
