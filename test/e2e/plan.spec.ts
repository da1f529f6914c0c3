import { addCalendarDays } from '@taperline/domain/dates';
import { buildRecord, getRelativeDate } from '../support/records';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

function buildMarathon() {
  return buildRecord('plannedRace', {
    name: 'City Marathon',
    date: getRelativeDate(16 * 7),
    sport: 'run',
    distanceKm: 42.195,
  });
}

async function pressButton(page, name) {
  await page.getByRole('button', { name }).first().click();
}

test('acceptance 4: a race 16 weeks away gets four phases and workouts on the calendar', async ({
  openApp,
}) => {
  const race = buildMarathon();
  const { page, api } = await openApp({
    isPro: true,
    profile: { experience: 'intermediate', weeklyHours: 9, thresholdPaceSecPerKm: 255 },
    records: [race],
  });
  await pressButton(page, /City Marathon/);
  await pressButton(page, 'Create plan');
  await page.getByRole('radio', { name: 'Target time' }).click();
  await page.getByLabel('Finish time').fill('3:15');
  await checkScreen(page, 'plan-generator-time');
  await pressButton(page, 'Generate plan');

  await expect(page.getByText('On track for 3:15:00')).toBeVisible();
  for (const phase of ['Base', 'Build', 'Peak', 'Taper']) {
    await expect(page.getByRole('button', { name: new RegExp(`^${phase}`) })).toBeVisible();
  }
  await expect.poll(() => api.listRecords('trainingPlan')).toHaveLength(1);
  const [plan] = await api.listRecords('trainingPlan');
  expect(plan.blocks.at(-1)).toEqual({
    phase: 'taper',
    startDate: addCalendarDays(race.fields.date, -13),
    weeks: 2,
  });
  await checkScreen(page, 'plan-tab');

  await pressButton(page, 'Open calendar');
  await expect(
    page.getByRole('button', { name: /Easy run|Long run|Short hills/ }).first(),
  ).toBeVisible();
});

test('a free athlete who skipped onboarding goes from the paywall to a plan', async ({
  openApp,
}) => {
  const { page, api } = await openApp({ records: [buildMarathon()] });
  await pressButton(page, /City Marathon/);
  await pressButton(page, 'Unlock with Pro');
  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Create plan');
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByLabel('Most hours you can train in a week').fill('8');
  await pressButton(page, 'Generate plan');

  await expect(page.getByText('On track to finish')).toBeVisible();
  await expect
    .poll(() => api.listRecords('profile'))
    .toMatchObject([{ experience: 'intermediate', weeklyHours: 8 }]);
  await pressButton(page, /^Build/);
  await expect(page.getByRole('heading', { name: 'Week 8' })).toBeVisible();
  await checkScreen(page, 'plan-block');
});
