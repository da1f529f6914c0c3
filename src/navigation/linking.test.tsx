import { act, screen } from '@testing-library/react-native';
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
} from 'expo-notifications';
import { openLink } from '../../test/app/actions';
import { renderApp } from '../../test/app/renderApp';
import { buildRecord, getRelativeDate } from '../../test/support/records';

const race = buildRecord('plannedRace', {
  name: 'City Marathon',
  date: getRelativeDate(20),
  sport: 'run',
  distanceKm: 42.195,
});
const path = `races/${race.id}/raceWeek`;
const reminderResponse = { notification: { request: { content: { data: { path } } } } };

function findRaceWeekTab() {
  return screen.findByRole('tab', { name: /Race week/i, selected: true });
}

test('a link that starts the app opens its screen above the tabs', async () => {
  const { user } = await renderApp({ records: [race], link: `taperline://${path}` });
  await findRaceWeekTab();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Calendar')).toBeOnTheScreen();
});

test('a reminder that starts the app opens its race week', async () => {
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce(reminderResponse);

  await renderApp({ records: [race] });

  expect(await findRaceWeekTab()).toBeOnTheScreen();
});

test('a reminder tapped while the app runs opens its race week', async () => {
  await renderApp({ records: [race] });
  const [onResponse] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall;

  await act(async () => onResponse(reminderResponse));

  expect(await findRaceWeekTab()).toBeOnTheScreen();
});

test('an open sheet does not cover the screen that a link opens', async () => {
  const { user } = await renderApp({ records: [race] });
  await user.press(await screen.findByRole('button', { name: 'Add' }));
  await screen.findByRole('button', { name: 'Close' });

  await openLink(`taperline://${path}`);

  await findRaceWeekTab();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
