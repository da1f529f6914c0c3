import { fireEvent, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { FlatList } from 'react-native';
import { renderApp } from '../../../test/app/renderApp';
import { buildLoggedActivity } from '../../../test/support/activityRecords';
import { buildHillRace } from '../../../test/support/pacing';
import { getRelativeDate } from '../../../test/support/records';

function renderProgress(view, records) {
  const params = { screen: 'ProgressTab', params: { screen: 'Progress', params: { view } } };
  return renderApp({ records, route: { name: 'Tabs', params } });
}

test('the form on the start line is the fitness beside it minus the fatigue', async () => {
  // One day with a load of 500 gives a fitness of 11.8 and a fatigue of 66.6.
  await renderProgress('load', [
    buildLoggedActivity(0, { load: 500 }),
    buildHillRace({ date: getRelativeDate(1) }),
  ]);

  expect(await screen.findByText('−55')).toBeOnTheScreen();
  expect(screen.getByText('67')).toBeOnTheScreen();
});

test('older weeks that fail to load offer a retry', async () => {
  const recentActivities = Array.from({ length: 30 }, () => buildLoggedActivity(0));
  const firstActivity = buildLoggedActivity(400, { title: 'First run' });
  const { user } = await renderProgress('activities', [...recentActivities, firstActivity]);
  await screen.findByText('This week');
  const driver = await jest.mocked(openDatabaseAsync).mock.results.at(-1).value;
  const readSpy = jest.spyOn(driver, 'getAllAsync').mockRejectedValue(new Error('Disk I/O error'));

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  const retryButton = await screen.findByText('Try again');
  readSpy.mockRestore();
  await user.press(retryButton);

  expect(await screen.findByText('First run')).toBeOnTheScreen();
});
