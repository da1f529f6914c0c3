import { buildDueInstant } from '@taperline/domain/raceWeek';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { endOfToday } from 'date-fns';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import {
  cancelAllScheduledNotificationsAsync,
  getAllScheduledNotificationsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform, Switch } from 'react-native';
import { pickDate, pressMap } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';
import { buildPacingPlan } from '../../../test/support/pacing';
import { buildRecord, getRelativeDate } from '../../../test/support/records';

function buildRace(dayCount) {
  return buildRecord('plannedRace', {
    name: 'City Marathon',
    date: getRelativeDate(dayCount),
    sport: 'run',
    distanceKm: 42.195,
  });
}

const race = buildRace(20);

function openRaceWeek({ isPro = false, records = [] } = {}) {
  return renderApp({
    isPro,
    records: [race, ...records],
    route: { name: 'Race', params: { raceId: race.id, tab: 'raceWeek' } },
  });
}

const findButton = (name) => screen.findByRole('button', { name });
const findCheckbox = (name) => screen.findByRole('checkbox', { name });

describe('checklist', () => {
  test('a tick is stored', async () => {
    const { server, user } = await openRaceWeek();

    await user.press(await findCheckbox('Photo ID'));

    await waitFor(() =>
      expect(server.listRecords('checklistItem').filter(({ fields }) => fields.done)).toMatchObject(
        [{ fields: { text: 'Photo ID' } }],
      ),
    );
  });

  test('a custom item is listed', async () => {
    const { user } = await openRaceWeek();

    await user.press(await findButton('Add item'));
    await user.paste(screen.getByLabelText('What to bring'), ' Lucky hat ');
    await user.press(await findButton('Save'));

    expect(await findCheckbox('Lucky hat')).not.toBeChecked();
  });

  test('a deleted template item does not return when the tab is opened again', async () => {
    const { user } = await openRaceWeek();

    await user.press(await findButton('Edit'));
    await user.press(await findButton('Sunscreen'));
    await user.press(await findButton('Delete'));
    await screen.findByText('Deleted');
    await user.press(screen.getByRole('tab', { name: 'Plan' }));
    await user.press(screen.getByRole('tab', { name: 'Race Week' }));
    await user.press(await findCheckbox('Photo ID'));
    await screen.findByRole('checkbox', { name: 'Photo ID', checked: true });

    expect(screen.queryByText('Sunscreen')).toBeNull();
  });
});

describe('tasks', () => {
  test('a new task shows when it is due', async () => {
    const { user } = await openRaceWeek();

    await user.press(await findButton('Add task'));
    await user.paste(screen.getByLabelText('What to do'), 'Book train');
    await pickDate(await findButton(/Choose a date/), getRelativeDate(1));
    await user.press(await findButton('Save'));

    expect(await screen.findByHintText('Edit Book train')).toHaveTextContent(/^Due tomorrow/);
  });

  test('a task that is due today shows its time', async () => {
    const dueAt = endOfToday().toISOString();
    const task = buildRecord('checklistItem', {
      plannedRaceId: race.id,
      kind: 'task',
      text: 'Book train',
      dueAt,
    });
    await openRaceWeek({ records: [task] });

    expect(await screen.findByHintText('Edit Book train')).toHaveTextContent(/^Today (23|11):59/);
  });

  test('no task of a finished race is overdue', async () => {
    const finishedRace = buildRecord('plannedRace', { ...race.fields, status: 'finished' });
    const task = buildRecord('checklistItem', {
      plannedRaceId: finishedRace.id,
      kind: 'task',
      text: 'Book train',
      dueAt: buildDueInstant(getRelativeDate(-1)),
    });
    await renderApp({
      records: [finishedRace, task],
      route: { name: 'Race', params: { raceId: finishedRace.id, tab: 'raceWeek' } },
    });

    expect(await screen.findByHintText('Edit Book train')).toHaveTextContent(/^Not done/);
  });

  test('Home shows an overdue task first in race week', async () => {
    const imminentRace = buildRace(6);
    const dueAt = buildDueInstant(getRelativeDate(-1));
    const task = buildRecord('checklistItem', {
      plannedRaceId: imminentRace.id,
      kind: 'task',
      text: 'Book train',
      dueAt,
    });
    await renderApp({ records: [imminentRace, task] });

    expect(await findCheckbox('Book train')).toBeOnTheScreen();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  beforeEach(() => cancelAllScheduledNotificationsAsync());

  async function listReminderTitles() {
    return (await getAllScheduledNotificationsAsync()).map(({ content }) => content.title);
  }

  // Testing Library does not find Android's host switch by its role.
  async function setReminders(isEnabled) {
    fireEvent(await screen.findByLabelText('Reminders'), 'valueChange', isEnabled);
  }

  async function openWithReminders() {
    const { user } = await openRaceWeek();
    await setReminders(true);
    await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
    await waitFor(async () => expect(await listReminderTitles()).toContain('Collect your bib'));
    return user;
  }

  test('each links to its race week', async () => {
    await openWithReminders();

    const [{ content }] = await getAllScheduledNotificationsAsync();

    expect(content.data).toEqual({ path: `races/${race.id}/raceWeek` });
  });

  test('a completed task loses its reminder', async () => {
    const user = await openWithReminders();

    await user.press(await findCheckbox('Collect your bib'));

    await waitFor(async () => expect(await listReminderTitles()).not.toContain('Collect your bib'));
  });

  test('turning them off cancels all', async () => {
    await openWithReminders();

    await setReminders(false);

    await waitFor(async () => expect(await listReminderTitles()).toEqual([]));
  });

  test('signing out cancels all', async () => {
    const user = await openWithReminders();

    await user.press(await findButton('Back'));
    await user.press(await screen.findByText('You'));
    await user.press(await findButton('Sign out'));
    await user.press(await findButton(/^(Yes, sign out|Sign out anyway)$/));

    await waitFor(async () => expect(await listReminderTitles()).toEqual([]));
  });

  test('they stay off when permission is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false });
    await openRaceWeek();

    await setReminders(true);

    expect(await screen.findByText(/^Allow notifications/)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  });
});

describe('saved locations', () => {
  async function openLocationForm() {
    const app = await openRaceWeek();
    await app.user.press(await findButton('Add location'));
    await app.user.paste(screen.getByLabelText('Name'), 'Hotel Anna');
    return app;
  }

  async function expectSavedPosition({ server, user }, position) {
    await user.press(await findButton('Save'));
    await waitFor(() =>
      expect(server.listRecords('savedLocation')).toMatchObject([{ fields: position }]),
    );
  }

  test('picking on the map requests no permission', async () => {
    const app = await openLocationForm();

    await app.user.press(await findButton('Pick on the map'));
    pressMap({ lat: 42.35, lon: -71.08 });
    await app.user.press(await findButton('Use this spot'));

    await expectSavedPosition(app, { lat: 42.35, lon: -71.08 });
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the current position is saved', async () => {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
    jest
      .mocked(getCurrentPositionAsync)
      .mockResolvedValueOnce({ coords: { latitude: 46, longitude: 7 } });
    const app = await openLocationForm();

    await app.user.press(await findButton('Use my position'));

    await expectSavedPosition(app, { lat: 46, lon: 7 });
  });

  test('the map picker opens when there is no fix', async () => {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
    jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('Location unavailable'));
    const { user } = await openLocationForm();

    await user.press(await findButton('Use my position'));

    expect(await screen.findByText(/^We couldn’t find your position/)).toBeOnTheScreen();
  });

  test('going back from the map picker keeps the typed name', async () => {
    const { user } = await openLocationForm();
    await user.press(await findButton('Pick on the map'));

    if (Platform.OS === 'android')
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    else await user.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));

    expect(screen.queryByText('Use this spot')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hotel Anna');
  });

  test('a position is required', async () => {
    const { user } = await openLocationForm();

    await user.press(await findButton('Save'));

    expect(
      await screen.findByText('Use your position, or pick a spot on the map.'),
    ).toBeOnTheScreen();
  });
});

describe('race card', () => {
  test('opens the share sheet with an image', async () => {
    const { user } = await openRaceWeek({ isPro: true, records: [buildPacingPlan(race.id)] });

    await user.press(await findButton(/^Race card/));
    await user.press(await findButton('Share as image'));

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/race-card\.png$/),
        expect.objectContaining({ mimeType: 'image/png' }),
      ),
    );
  });

  test('offers Pro to a free athlete', async () => {
    const { user } = await openRaceWeek();

    await user.press(await findButton(/^Race card/));

    expect(await findButton('Unlock with Pro')).toBeOnTheScreen();
  });
});
