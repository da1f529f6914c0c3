import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { getRelativeDate } from '../../../test/records';
import { buildWorkout } from '../../../test/support/trainingRecords';

const renderCalendar = (records) =>
  renderApp({ records, route: { name: 'Tabs', params: { screen: 'CalendarTab' } } });

test('adds a workout marked as done to the week’s totals', async () => {
  const { user } = await renderCalendar([buildWorkout()]);

  await user.press(await screen.findByRole('checkbox', { name: 'Easy run: Planned' }));

  expect(await screen.findByLabelText('Load: 49 of 49')).toBeOnTheScreen();
});

test('shows the workouts of the next week', async () => {
  const { user } = await renderCalendar([buildWorkout({ date: getRelativeDate(7) })]);

  await user.press(await screen.findByRole('button', { name: 'Next week' }));

  expect(await screen.findByRole('checkbox', { name: 'Easy run: Planned' })).toBeOnTheScreen();
});
