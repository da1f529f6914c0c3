import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/app/fakeApi';
import { renderApp } from '../../../test/app/renderApp';
import { buildHillRace, buildPacingPlan } from '../../../test/support/pacing';
import { handlePlanRequest } from '../../../test/support/planService';
import { buildRecord, getRelativeDate } from '../../../test/support/records';

const RACE = buildRecord('plannedRace', {
  name: 'City Marathon',
  date: getRelativeDate(112),
  sport: 'run',
  distanceKm: 42.195,
});

function renderPlanTab({ records = [], ...options } = {}) {
  return renderApp({
    isPro: true,
    records: [RACE, ...records],
    route: { name: 'Race', params: { raceId: RACE.id } },
    handlers: { 'POST /plans': handlePlanRequest },
    ...options,
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function submitGenerator(user) {
  await pressButton(user, 'Create plan');
  await pressButton(user, 'Generate plan');
}

function getLastPlanRequest(server) {
  return server.requests.findLast(({ path }) => path === '/plans').body;
}

it('saves a generated plan with its workouts and makes it active', async () => {
  const { server, user } = await renderPlanTab();
  await submitGenerator(user);

  expect(await screen.findByText('On track to finish')).toBeOnTheScreen();
  await waitFor(() => expect(server.listRecords('workout')).toHaveLength(4));
  const [plan] = server.listRecords('trainingPlan');
  expect(server.getRecord('plannedRace', RACE.id).fields.activePlanId).toBe(plan.id);
});

it('saves nothing when the plan service fails, and one plan after trying again', async () => {
  const { server, user } = await renderPlanTab({
    handlers: { 'POST /plans': () => buildErrorResponse(503, 'unavailable') },
  });
  await submitGenerator(user);
  expect(await screen.findByText(/Nothing was saved/)).toBeOnTheScreen();

  server.handlers['POST /plans'] = handlePlanRequest;
  await pressButton(user, 'Try again');
  await waitFor(() => expect(server.listRecords('workout')).toHaveLength(4));
  expect(server.listRecords('trainingPlan')).toHaveLength(1);
});

it('sends the last four weeks of activities as the recent training', async () => {
  const runs = [-3, -10, -40].map((dayCount) =>
    buildRecord('activity', {
      provider: 'manual',
      externalId: String(dayCount),
      startTime: `${getRelativeDate(dayCount)}T08:00:00.000Z`,
      localDate: getRelativeDate(dayCount),
      sport: 'run',
      durationSec: 7200,
      distanceM: 20_000,
      load: 98,
    }),
  );
  const { server, user } = await renderPlanTab({ records: runs });
  await submitGenerator(user);
  await screen.findByText('On track to finish');

  expect(getLastPlanRequest(server).recent).toMatchObject({ weeklyHours: 1, longestRunMin: 120 });
});

it('shows the finish that the Pacing tab predicts', async () => {
  const { user } = await renderPlanTab({
    records: [buildPacingPlan(RACE.id, { effortValue: 280 })],
  });
  await submitGenerator(user);

  expect(await screen.findByText('3:16:55')).toBeOnTheScreen();
});

it('offers no plan on race day', async () => {
  const race = buildHillRace({ date: getRelativeDate(0) });
  await renderPlanTab({ records: [race], route: { name: 'Race', params: { raceId: race.id } } });

  expect(
    await screen.findByText('There are no days left to train for this race.'),
  ).toBeOnTheScreen();
});

it('opens a block to its weeks', async () => {
  const { user } = await renderPlanTab();
  await submitGenerator(user);
  await pressButton(user, /^Build/);

  expect(await screen.findByRole('heading', { name: 'Week 8' })).toBeOnTheScreen();
  expect(screen.getByText('First build run')).toBeOnTheScreen();
});

it('moves the long session when its day is deselected', async () => {
  const { user } = await renderPlanTab();
  await pressButton(user, 'Create plan');
  await user.press(await screen.findByRole('checkbox', { name: 'Sunday' }));

  expect(screen.getByRole('radio', { name: 'Saturday' })).toBeChecked();
});

it('previews and applies an adjustment for illness', async () => {
  const { server, user } = await renderPlanTab();
  await submitGenerator(user);
  await pressButton(user, 'Adjust plan');
  await pressButton(user, 'Illness');
  await pressButton(user, 'Preview changes');
  await pressButton(user, 'Apply changes');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(getLastPlanRequest(server).breaks).toEqual([
    { reason: 'illness', from: getRelativeDate(0), to: getRelativeDate(3) },
  ]);
});
