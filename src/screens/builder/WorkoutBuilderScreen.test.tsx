import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { getRelativeDate } from '../../../test/support/records';
import {
  buildWorkout,
  STRENGTH_SESSION,
  THRESHOLD_RUN,
} from '../../../test/support/trainingRecords';

const findButton = (name) => screen.findByRole('button', { name });

function renderNewWorkout(records = []) {
  return renderApp({ records, route: { name: 'WorkoutBuilder', params: {} } });
}

function renderSavedWorkout(workout, profile) {
  return renderApp({
    profile,
    records: [workout],
    route: { name: 'WorkoutBuilder', params: { workoutId: workout.id } },
  });
}

test('saves a 60-minute run in zone 2 with a load of 49', async () => {
  const { user, server } = await renderNewWorkout();
  await user.paste(await screen.findByLabelText('Title'), 'Easy hour');
  await user.press(await findButton('Add step'));
  await user.paste(await screen.findByLabelText('Duration'), '60');
  await user.press(await findButton('Done'));

  await user.press(await findButton('Save'));

  const fields = { title: 'Easy hour', estDurationMin: 60, estLoad: expect.closeTo(49) };
  await waitFor(() => expect(server.listRecords('workout')).toMatchObject([{ fields }]));
});

test('shows the load of a planned workout from the current threshold', async () => {
  await renderSavedWorkout(buildWorkout(), { thresholdPaceSecPerKm: 300 });

  expect(await screen.findByLabelText('Est. load: 68')).toBeOnTheScreen();
});

test('shows the stored load of a done workout', async () => {
  await renderSavedWorkout(buildWorkout({ status: 'done' }), { thresholdPaceSecPerKm: 300 });

  expect(await screen.findByLabelText('Est. load: 49')).toBeOnTheScreen();
});

test('shows an error for a missing title and for missing steps', async () => {
  const { user } = await renderNewWorkout();

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
});

test('shows the allowed range for a heart rate outside it', async () => {
  const { user } = await renderNewWorkout();
  await user.press(await findButton('Add step'));
  await user.press(await screen.findByRole('tab', { name: 'Heart rate' }));

  await user.paste(await screen.findByLabelText('From'), '400');

  expect(await screen.findByText('Enter 40 to 240.')).toBeOnTheScreen();
});

test('ignores an unreadable duration once the step is a distance', async () => {
  const { user } = await renderNewWorkout();
  await user.press(await findButton('Add step'));
  await user.paste(await screen.findByLabelText('Duration'), 'soon');
  await user.press(screen.getByRole('tab', { name: 'Distance' }));
  await user.press(await screen.findByRole('radio', { name: '5 km' }));

  await user.press(await findButton('Done'));

  expect(await screen.findByLabelText('Est. duration: 30 min')).toBeOnTheScreen();
});

test('updates the duration with the repeat count', async () => {
  const { user } = await renderSavedWorkout(buildWorkout(THRESHOLD_RUN));

  await user.press(await findButton('Increase Repeats'));

  expect(await screen.findByLabelText('Est. duration: 1 h 07')).toBeOnTheScreen();
});

test('rounds the estimated distance of a swim to pool lengths', async () => {
  const target = { metric: 'pace', lower: 1100, upper: 1100 };
  const steps = [{ type: 'interval', durationSec: 1800, target }];

  await renderSavedWorkout(buildWorkout({ sport: 'swim', steps }));

  expect(await screen.findByText('~1,625 m')).toBeOnTheScreen();
});

test.each([
  ['Duplicate', '1 h 15'],
  ['Remove', '45 min'],
])('"%s" on the warm-up gives %s', async (action, expectedDuration) => {
  const { user } = await renderSavedWorkout(buildWorkout(THRESHOLD_RUN));
  await user.press(await findButton('Options for Warm-up'));

  await user.press(await findButton(action));

  expect(await screen.findByLabelText(`Est. duration: ${expectedDuration}`)).toBeOnTheScreen();
});

test('starts from an earlier workout in another sport', async () => {
  const { user } = await renderNewWorkout([
    buildWorkout({ ...STRENGTH_SESSION, date: getRelativeDate(-30) }),
  ]);
  await user.press(await findButton(/Earlier workout/));
  await user.press(await screen.findByRole('tab', { name: 'Strength' }));

  await user.press(await findButton(/Legs and core/));

  expect(await findButton('Options for Back squat')).toBeOnTheScreen();
});

test('returns to Home after deleting a workout with unsaved changes', async () => {
  const { user } = await renderSavedWorkout(buildWorkout());
  await user.paste(await screen.findByLabelText('Title'), 'Renamed');
  await user.press(await findButton('More options'));

  await user.press(await findButton('Delete'));

  expect(await findButton('Find your first race')).toBeOnTheScreen();
});
