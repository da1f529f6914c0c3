import { countDaysBetween } from '@taperline/domain/dates';
import { buildRecord, getRelativeDate } from '../support/records';
import { buildMarathonSeason, buildWorkout, THRESHOLD_RUN } from '../support/trainingRecords';
import { checkScreen } from './checks';
import { expect, test } from './fixtures';

test('Home without a race leads to the Race Finder', async ({ openApp }) => {
  const { page } = await openApp();

  await page.getByRole('button', { name: 'Find your first race' }).click();

  await expect(page.getByRole('tab', { name: 'Find', selected: true })).toBeVisible();
});

test('Home shows the countdown, the phase and the workout for today', async ({ openApp }) => {
  const { race, records } = buildMarathonSeason();
  const points = [0, 0.02, 0.02, 0.04, 0.05, 0.1, 0.1, 0.11].map((offset, index) => ({
    lat: 46 + offset,
    lon: 7 + index * 0.07,
    eleM: 400,
  }));
  const course = buildRecord('course', {
    plannedRaceId: race.id,
    source: 'drawn',
    points,
    totalKm: 42.195,
    ascentM: 0,
  });
  const { page } = await openApp({
    isPro: true,
    profile: { thresholdPaceSecPerKm: 255 },
    records: [...records, course, buildWorkout({ ...THRESHOLD_RUN, title: 'Track session' })],
  });

  const dayCount = countDaysBetween(getRelativeDate(0), race.fields.date);
  const countdown = page.getByRole('button', { name: /^Lakeside Marathon/ });
  await expect(countdown).toContainText(`${dayCount} days`);
  await expect(countdown).toContainText('Week 6 of 12');
  await expect(page.getByRole('img', { name: 'Route of Lakeside Marathon' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Track session/ })).toContainText(
    'Z4 · 4:12–4:31 /km',
  );
  await checkScreen(page, 'home');
});
