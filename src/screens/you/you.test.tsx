import NetInfo from '@react-native-community/netinfo';
import { PROFILE_ID } from '@taperline/domain/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { RefreshControl } from 'react-native';
import { resumeApp } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';

let server;
let user;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  ({ server, user } = await renderApp({
    profile: { thresholdHr: 170 },
    route: { name: 'Tabs', params: { screen: 'YouTab' } },
  }));
  await screen.findByText('Up to date');
});

async function pressText(text) {
  await user.press(await screen.findByText(text));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByDisplayValue(text);
}

async function chooseImperialUnits() {
  await pressText('Units and theme');
  await pressText('Imperial (mi, lb)');
  await user.press(screen.getByLabelText('Close'));
  await screen.findByText('Imperial · Auto');
}

async function editOffline() {
  server.isOffline = true;
  await chooseImperialUnits();
  await screen.findByText('Offline · 1 change waiting');
}

async function countLocalRows(table) {
  const driver = await jest.mocked(openDatabaseAsync).mock.results.at(-1).value;
  return (await driver.getAllAsync(`SELECT 1 FROM ${table}`, [])).length;
}

function getServerProfile() {
  return server.getRecord('profile', PROFILE_ID).fields;
}

describe('thresholds', () => {
  beforeEach(() => pressText(server.account.email));

  test('a 5K in 19:57 saves a threshold pace of 4:15', async () => {
    await pressText('Work it out from a race');
    await pressText('5K');
    await fillField('Finish time', '1957');
    await pressText('Use this pace');
    await pressText('Save');

    await waitFor(() => expect(getServerProfile().thresholdPaceSecPerKm).toBeCloseTo(255, 0));
  });

  async function submitSwimTimes(time400m, time200m) {
    await pressText('Work it out from two swims');
    await fillField('400 m time', time400m);
    await fillField('200 m time', time200m);
    await pressText('Use this pace');
  }

  test('swims of 6:00 and 2:50 give a threshold pace of 1:35', async () => {
    await submitSwimTimes('600', '250');

    expect(await screen.findByDisplayValue('1:35')).toBeOnTheScreen();
  });

  test('a 400 m at a faster pace than the 200 m is refused', async () => {
    await submitSwimTimes('500', '250');

    expect(await screen.findByText(/more than twice your 200 m time/)).toBeOnTheScreen();
  });
});

describe('zones', () => {
  async function saveZoneStart(value) {
    await pressText('Training zones');
    await user.press(await screen.findByLabelText('Edit Run heart rate zones'));
    await fillField('Z3 starts at', value);
    await pressText('Save');
  }

  test('moving a boundary changes both of its zones', async () => {
    await saveZoneStart('150');

    expect(await screen.findByText('116–150 bpm')).toBeOnTheScreen();
    expect(screen.getByText('150–160 bpm')).toBeOnTheScreen();
  });

  test('overlapping zones are refused', async () => {
    await saveZoneStart('110');

    expect(await screen.findByText('Must be higher than the start of Z2.')).toBeOnTheScreen();
  });

  test('a reset returns to the zones of the threshold', async () => {
    await saveZoneStart('150');

    await pressText('Reset');
    await pressText('Reset zones');

    expect(await screen.findByText('116–141 bpm')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  function editOnOtherPhone() {
    server.writeRecord({
      kind: 'profile',
      id: PROFILE_ID,
      updatedAt: new Date().toISOString(),
      fields: { ftpW: 245 },
    });
  }

  function refuseChanges({ body }) {
    return {
      results: body.changes.map(({ id }) => ({ id, status: 'refused', code: 'invalid_change' })),
      serverTime: new Date().toISOString(),
    };
  }

  test('runs on reconnect', async () => {
    await editOffline();
    server.isOffline = false;

    const [onNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    await act(async () => onNetworkChange({ isConnected: true, isInternetReachable: true }));

    await waitFor(() => expect(getServerProfile().units).toBe('imperial'));
  });

  test('runs on return to the app', async () => {
    editOnOtherPhone();

    await resumeApp();

    expect(await screen.findByText('245 W')).toBeOnTheScreen();
  });

  test('runs on pull to refresh', async () => {
    editOnOtherPhone();

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('245 W')).toBeOnTheScreen();
  });

  test('lists a refused change with its reason until it is discarded', async () => {
    server.handlers['POST /sync'] = refuseChanges;
    await chooseImperialUnits();
    await pressText('1 change not accepted');
    expect(await screen.findByText(/a value that we can’t store/)).toBeOnTheScreen();

    await user.press(screen.getByLabelText('Discard the change to Profile'));
    await user.press(await screen.findByLabelText('Discard'));

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('names a refused record that has no title by its kind', async () => {
    server.handlers['POST /sync'] = refuseChanges;
    for (const text of ['Progress', 'Activities', 'Log by hand']) await pressText(text);
    await fillField('Minutes', '50');
    await pressText('Save');
    await pressText('You');

    await pressText('1 change not accepted');

    expect(await screen.findByLabelText('Discard the change to Activity')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test("shares the server's data with the unsent changes", async () => {
    await editOffline();
    server.isOffline = false;
    server.handlers = { 'GET /me/export': () => ({ account: server.account }) };

    await pressText('Export my data');

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    expect(JSON.parse(await new File(uri).text())).toMatchObject({
      account: server.account,
      unsentChanges: [{ kind: 'profile', fields: { units: 'imperial' } }],
    });
  });

  test('shares nothing when the response is not the export', async () => {
    server.handlers['GET /me/export'] = () => new Response('<html>Hotel Wi-Fi</html>');

    await pressText('Export my data');

    expect(await screen.findByText(/We couldn’t export/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('signing out', () => {
  test('clears the phone and revokes the token', async () => {
    await pressText('Sign out');
    await pressText('Yes, sign out');

    await waitFor(() =>
      expect(server.requests.at(-1)).toMatchObject({ method: 'DELETE', path: '/auth/session' }),
    );
    expect(await countLocalRows('profiles')).toBe(0);
  });

  test('warns of unsent changes and keeps them', async () => {
    await editOffline();

    await pressText('Sign out');
    expect(await screen.findByText(/1 change hasn’t reached your account/)).toBeOnTheScreen();
    await pressText('Sign out anyway');

    await screen.findByText('Sign in');
    expect(await countLocalRows('outbox')).toBe(1);
  });
});

describe('deleting the account', () => {
  test('clears the phone', async () => {
    server.handlers['DELETE /me'] = () => undefined;

    await pressText('Delete account');
    await pressText('Delete everything');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    await waitFor(async () => expect(await countLocalRows('profiles')).toBe(0));
  });

  test('shows progress until the server answers', async () => {
    let sendResponse;
    server.handlers['DELETE /me'] = () => new Promise((resolve) => (sendResponse = resolve));

    await pressText('Delete account');
    await pressText('Delete everything');

    expect(await screen.findByText('Deleting…')).toBeOnTheScreen();
    sendResponse();
    await screen.findByText('Your account has been deleted.');
  });

  test('deletes the last exported file', async () => {
    Object.assign(server.handlers, {
      'GET /me/export': () => server.account,
      'DELETE /me': () => undefined,
    });
    await pressText('Export my data');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = jest.mocked(shareAsync).mock.lastCall;

    await pressText('Delete account');
    await pressText('Delete everything');

    await waitFor(() => expect(new File(uri).exists).toBe(false));
  });

  test('keeps everything when the server is unreachable', async () => {
    server.isOffline = true;

    await pressText('Delete account');
    await pressText('Delete everything');

    expect(await screen.findByText(/We couldn’t confirm the deletion/)).toBeOnTheScreen();
    expect(await countLocalRows('profiles')).toBe(1);
  });
});
