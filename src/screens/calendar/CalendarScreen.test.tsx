import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickDate } from '../../../test/app/actions';
import { dragItem } from '../../../test/app/dragItem';
import { renderApp } from '../../../test/app/renderApp';
import { buildLoggedActivity } from '../../../test/support/activityRecords';
import { getRelativeDate } from '../../../test/support/records';
import {
  buildMarathonSeason,
  buildWorkout,
  getWeekdayDate,
} from '../../../test/support/trainingRecords';

const renderCalendar = (records, profile) =>
  renderApp({ records, profile, route: { name: 'Tabs', params: { screen: 'CalendarTab' } } });
const findButton = (name) => screen.findByRole('button', { name });
const readLastSharedText = () => new File(jest.mocked(shareAsync).mock.lastCall[0]).text();

test('adds a workout marked as done to the week’s totals', async () => {
  const { user } = await renderCalendar([buildWorkout()]);

  await user.press(await screen.findByRole('checkbox', { name: 'Easy run: Planned' }));

  expect(await screen.findByLabelText('Load: 49 of 49')).toBeOnTheScreen();
});

test('stores the load from the current threshold when a workout is marked as done', async () => {
  const { user, server } = await renderCalendar([buildWorkout()], { thresholdPaceSecPerKm: 300 });

  await user.press(await screen.findByRole('checkbox', { name: 'Easy run: Planned' }));

  const fields = { status: 'done', estLoad: expect.closeTo(68.39) };
  await waitFor(() => expect(server.listRecords('workout')).toMatchObject([{ fields }]));
});

test('shows the workouts of the next week', async () => {
  const { user } = await renderCalendar([buildWorkout({ date: getRelativeDate(7) })]);

  await user.press(await findButton('Next week'));

  expect(await screen.findByRole('checkbox', { name: 'Easy run: Planned' })).toBeOnTheScreen();
});

test('shows the workouts of a day pressed in the month view', async () => {
  const date = getRelativeDate(0) === getWeekdayDate(1) ? getWeekdayDate(2) : getWeekdayDate(1);
  const { user } = await renderCalendar([buildWorkout({ date })]);
  await user.press(await screen.findByRole('tab', { name: 'Month' }));

  await user.press(await findButton(/, Easy run: Planned$/));

  expect(await screen.findByRole('checkbox', { name: 'Easy run: Planned' })).toBeOnTheScreen();
});

test('names an unplanned activity in its day of the month view', async () => {
  const { user } = await renderCalendar([buildLoggedActivity(0, { title: 'Lunch jog' })]);

  await user.press(await screen.findByRole('tab', { name: 'Month' }));

  expect(await findButton(/\d{4}, Lunch jog$/)).toBeOnTheScreen();
});

test('marks a dragged workout of a plan as edited', async () => {
  const { race, plan } = buildMarathonSeason();
  const workout = buildWorkout({ planId: plan.id, date: getWeekdayDate(1) });
  const { server } = await renderCalendar([race, plan, workout]);
  await findButton('Options for Easy run');

  await dragItem(workout.id, getWeekdayDate(4));

  await waitFor(() =>
    expect(server.listRecords('workout')).toMatchObject([
      { fields: { date: getWeekdayDate(4), isEdited: true } },
    ]),
  );
});

test('moves a workout with the date picker', async () => {
  const { user, server } = await renderCalendar([buildWorkout()]);
  await user.press(await findButton('Options for Easy run'));

  await pickDate(await findButton('Move to…'), getRelativeDate(20));

  await waitFor(() =>
    expect(server.listRecords('workout')).toMatchObject([
      { fields: { date: getRelativeDate(20) } },
    ]),
  );
});

test('opens a recorded activity that no workout planned', async () => {
  const { user } = await renderCalendar([buildLoggedActivity(0, { title: 'Lunch jog' })]);

  await user.press(await findButton(/Lunch jog/));

  expect(await screen.findByRole('heading', { name: 'Lunch jog' })).toBeOnTheScreen();
});

test('duplicates a done workout as a planned one', async () => {
  const { user } = await renderCalendar([buildWorkout({ status: 'done' })]);
  await user.press(await findButton('Options for Easy run'));

  await user.press(await findButton('Duplicate'));

  expect(await screen.findByLabelText('Workouts: 1 of 2')).toBeOnTheScreen();
});

test('restores a deleted workout on Undo', async () => {
  const { user } = await renderCalendar([buildWorkout()]);
  await user.press(await findButton('Options for Easy run'));
  await user.press(await findButton('Delete'));
  await screen.findByLabelText('Workouts: 0 of 0');

  await user.press(await findButton('Undo'));

  expect(await screen.findByLabelText('Workouts: 0 of 1')).toBeOnTheScreen();
});

test('exports a cancellation for a workout deleted since the last export', async () => {
  const workout = buildWorkout();
  const { user } = await renderCalendar([workout]);
  await user.press(await findButton(/Export to your calendar/));
  await user.press(await findButton('Options for Easy run'));
  await user.press(await findButton('Delete'));
  await screen.findByLabelText('Workouts: 0 of 0');

  await user.press(await findButton(/Export to your calendar/));

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(await readLastSharedText()).toMatch(
    new RegExp(`UID:${workout.id}.*STATUS:CANCELLED`, 's'),
  );
});
