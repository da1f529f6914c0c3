import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { buildRecord, getRelativeDate } from '../../../test/support/records';
import {
  buildMarathonSeason,
  buildWorkout,
  THRESHOLD_RUN,
} from '../../../test/support/trainingRecords';

const RACE_FIELDS = { name: 'Harbour 10K', sport: 'run', distanceKm: 10 };

test('offers to find a first race', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Find your first race' })).toBeOnTheScreen();
});

test('offers to find the next race after one is finished', async () => {
  const race = buildRecord('plannedRace', {
    ...RACE_FIELDS,
    date: getRelativeDate(-30),
    status: 'finished',
  });
  await renderApp({ records: [race] });

  expect(await screen.findByRole('button', { name: 'Find your next race' })).toBeOnTheScreen();
});

test('opens the poster from a recent result', async () => {
  const result = { date: getRelativeDate(-1), status: 'finished', resultTimeSec: 2700 };
  const { user } = await renderApp({
    records: [buildRecord('plannedRace', { ...RACE_FIELDS, ...result })],
  });

  await user.press(await screen.findByRole('button', { name: /finisher’s poster/ }));

  expect(await screen.findByRole('button', { name: 'Share poster' })).toBeOnTheScreen();
});

test('counts down to the next race', async () => {
  await renderApp({
    records: [buildRecord('plannedRace', { ...RACE_FIELDS, date: getRelativeDate(30) })],
  });

  expect(await screen.findByRole('button', { name: /Harbour 10K/ })).toHaveTextContent(/30 days/);
});

describe('with a race inside a later race’s plan', () => {
  const tuneUpRace = buildRecord('plannedRace', { ...RACE_FIELDS, date: getRelativeDate(10) });
  const records = [...buildMarathonSeason().records, tuneUpRace];

  test('shows the week of that plan', async () => {
    await renderApp({ records });

    expect(await screen.findByText('Week 6 of 12')).toBeOnTheScreen();
  });

  test('does not ask for a second plan', async () => {
    await renderApp({ records });
    await screen.findByText('Lakeside Marathon');

    expect(screen.queryByText('Build your training plan')).toBeNull();
  });
});

test('shows the target of today’s workout in the athlete’s units', async () => {
  await renderApp({
    profile: { thresholdPaceSecPerKm: 300, units: 'imperial' },
    records: [buildWorkout(THRESHOLD_RUN)],
  });

  expect(await screen.findByText('Z4 · 7:58–8:34 /mi')).toBeOnTheScreen();
});

test('puts the race-day card above the prompt for an earlier result', async () => {
  const records = [
    buildRecord('plannedRace', { ...RACE_FIELDS, name: 'Park 10K', date: getRelativeDate(-7) }),
    buildRecord('plannedRace', { ...RACE_FIELDS, date: getRelativeDate(0) }),
  ];
  await renderApp({ records });
  await screen.findByText('How did it go?');

  expect(screen.getAllByRole('heading', { name: /10K/ })[0]).toHaveTextContent('Harbour 10K');
});

test('opens the calendar from this week', async () => {
  const { user } = await renderApp({ records: [buildWorkout()] });

  await user.press(await screen.findByRole('button', { name: /^This week/ }));

  expect(await screen.findByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

test('opens the Load view from the 7-day load', async () => {
  const records = [-6, -7].map((dayOffset) =>
    buildWorkout({ date: getRelativeDate(dayOffset), status: 'done' }),
  );
  const { user } = await renderApp({ records });

  await user.press(await screen.findByRole('button', { name: /7-day load/ }));

  expect(await screen.findByLabelText(/^28-day load: 98/)).toBeOnTheScreen();
});

describe('with Oura’s scores', () => {
  function buildReadiness(readinessScore: number) {
    return buildRecord('readiness', {
      date: getRelativeDate(0),
      readinessScore,
      sleepScore: 71,
      sleepSec: 22_500,
    });
  }

  test('suggests nothing on a good day', async () => {
    await renderApp({ records: [buildReadiness(70), buildWorkout(THRESHOLD_RUN)] });

    expect(await screen.findByText('6 h 15')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ease it' })).toBeNull();
  });

  test('eases a hard workout on a poor day', async () => {
    const workout = buildWorkout(THRESHOLD_RUN);
    const { server, user } = await renderApp({ records: [buildReadiness(58), workout] });

    await user.press(await screen.findByRole('button', { name: 'Ease it' }));

    await waitFor(() =>
      expect(server.getRecord('workout', workout.id).fields).toMatchObject({
        title: 'Easy run',
        purpose: 'easy',
        estDurationMin: 45,
      }),
    );
  });
});
