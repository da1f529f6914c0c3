import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { mockPickedFile, pickDate } from '../../../test/app/actions';
import { buildErrorResponse } from '../../../test/app/fakeApi';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildImportedActivity,
  buildLoggedActivity,
  THRESHOLDS,
} from '../../../test/support/activityRecords';
import { buildTempoSamples } from '../../../test/support/recordings';
import { buildCreateChange, getRelativeDate } from '../../../test/support/records';
import { buildWorkout } from '../../../test/support/trainingRecords';

const YESTERDAY = getRelativeDate(-1);
const LIST_ROUTE = {
  name: 'Tabs',
  params: { screen: 'ProgressTab', params: { screen: 'Progress', params: { view: 'activities' } } },
};
const TEMPO = buildImportedActivity('strava', 1, {
  externalId: '9007199254740993',
  deviceName: 'Garmin Forerunner 965',
  samples: buildTempoSamples(),
});
const SAMPLE_HANDLERS = { 'GET /activities/:id/samples': () => TEMPO.encodedSamples };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderActivity(activity, { records = [], ...options } = {}) {
  return renderApp({
    profile: THRESHOLDS,
    records: [activity, ...records],
    route: { name: 'Activity', params: { activityId: activity.id } },
    handlers: SAMPLE_HANDLERS,
    ...options,
  });
}

function buildMatchedPair() {
  const activity = buildLoggedActivity(1);
  return {
    activity,
    workout: buildWorkout({ date: YESTERDAY, status: 'done', activityId: activity.id }),
  };
}

describe('the list', () => {
  // A phone's FormData accepts a file of expo-file-system, and Node's does not.
  beforeEach(() => {
    jest.spyOn(FormData.prototype, 'append').mockImplementation();
  });

  test('uploads a picked file and opens its activity', async () => {
    const { server, user } = await renderApp({ route: LIST_ROUTE, handlers: SAMPLE_HANDLERS });
    server.handlers['POST /activities/import'] = () => {
      server.writeRecord(buildCreateChange(TEMPO.record));
      return { addedIds: [TEMPO.record.id], duplicateCount: 0, knownCount: 0 };
    };
    mockPickedFile('tempo.fit', 'content');

    await user.press(await findButton(/Import a file/));

    expect(await screen.findByText('Intervals 5:00 · 5:00 · 5:00 /km')).toBeOnTheScreen();
    expect(FormData.prototype.append).toHaveBeenCalledWith('file', expect.any(File), 'tempo.fit');
  });

  test('says why a file was refused', async () => {
    const handlers = { 'POST /activities/import': () => buildErrorResponse(400, 'course_file') };
    const { user } = await renderApp({ route: LIST_ROUTE, handlers });
    mockPickedFile('route.gpx', 'content');

    await user.press(await findButton(/Import a file/));

    expect(await screen.findByText(/a route to follow/)).toBeOnTheScreen();
  });

  test('logs an activity offline and matches it', async () => {
    const { server, user } = await renderApp({
      route: LIST_ROUTE,
      records: [buildWorkout({ date: YESTERDAY })],
    });
    await user.press(await findButton(/Log by hand/));
    server.isOffline = true;

    await pickDate(await findButton(/^Date/), YESTERDAY);
    await user.type(screen.getByLabelText('Minutes'), '50');
    await user.type(screen.getByLabelText(/^Distance/), '10');
    await user.press(await findButton('Save'));

    expect(await findButton(/Easy run/)).toHaveTextContent(/10 km · 50:00/);
  });

  test('refuses a manual activity without a time', async () => {
    const { user } = await renderApp({ route: { name: 'ActivityForm' } });

    await user.press(await findButton('Save'));

    expect(await screen.findByText('Enter a time.')).toBeOnTheScreen();
  });
});

describe('an imported activity', () => {
  test('moves one cursor through every chart', async () => {
    await renderActivity(TEMPO.record);
    const chart = await screen.findByLabelText(/^Pace over time/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 344 } } });

    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 194 }]);

    expect(await screen.findByText('5:00/km at 28:00')).toBeOnTheScreen();
    expect(screen.getByText('158 bpm at 28:00')).toBeOnTheScreen();
  });

  test('shows its stored zones and load offline, without samples', async () => {
    const handlers = {
      'GET /activities/:id/samples': () => Promise.reject(new TypeError('Network request failed')),
    };
    await renderActivity(TEMPO.record, { handlers, profile: { thresholdHr: 180 } });

    expect(await screen.findByText(/aren’t on this phone yet/)).toBeOnTheScreen();
    expect(screen.getByText('Threshold 170 bpm')).toBeOnTheScreen();
    expect(screen.getByText(/^From grade-adjusted pace, at 82%/)).toBeOnTheScreen();
  });

  test('credits the device and links to Strava', async () => {
    const { user } = await renderActivity(TEMPO.record);

    await user.press(await findButton(/View on Strava/));

    expect(screen.getByText('Recorded with Garmin Forerunner 965')).toBeOnTheScreen();
    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://www.strava.com/activities/9007199254740993',
    );
  });

  test('is shared as an image', async () => {
    const { user } = await renderActivity(TEMPO.record);

    await user.press(await findButton('Share'));
    await user.press(await findButton('Share image'));

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  });

  test('is renamed', async () => {
    const { server, user } = await renderActivity(TEMPO.record);

    await user.press(await findButton(/Edit activity/));
    await user.type(await screen.findByLabelText(/^Title/), 'Canal');
    await user.press(await findButton('Save'));

    await waitFor(() =>
      expect(server.getRecord('activity', TEMPO.record.id).fields.title).toBe('Canal'),
    );
  });
});

describe('a matched activity', () => {
  test('moves to another workout', async () => {
    const { activity, workout } = buildMatchedPair();
    const longRun = buildWorkout({ date: getRelativeDate(-2), title: 'Long run' });
    const { server, user } = await renderActivity(activity, { records: [workout, longRun] });

    await user.press(await findButton(/Matched/));
    await user.press(await findButton(/Long run/));

    await waitFor(() =>
      expect(server.getRecord('workout', longRun.id).fields.activityId).toBe(activity.id),
    );
    expect(server.getRecord('workout', workout.id).fields.status).toBe('planned');
  });

  test('is scored again when its distance is edited', async () => {
    const { activity, workout } = buildMatchedPair();
    const { user } = await renderActivity(activity, { records: [workout] });

    await user.press(await findButton(/Edit activity/));
    await user.paste(await screen.findByLabelText(/^Distance/), '12');
    await user.press(await findButton('Save'));

    expect(await screen.findByText(/^From pace, at 90%/)).toBeOnTheScreen();
  });

  test('reopens its workout when deleted, until that is undone', async () => {
    const { activity, workout } = buildMatchedPair();
    const { server, user } = await renderActivity(activity, { records: [workout] });
    const getStatus = () => server.getRecord('workout', workout.id).fields.status;

    await user.press(await findButton(/Delete activity/));
    await waitFor(() => expect(getStatus()).toBe('planned'));
    await user.press(await findButton('Undo'));

    await waitFor(() => expect(getStatus()).toBe('done'));
    expect(server.getRecord('activity', activity.id).fields.deletedAt).toBeNull();
  });
});
