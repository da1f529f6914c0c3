import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { openLink } from '../../../../test/app/actions';
import { buildErrorResponse } from '../../../../test/app/fakeApi';
import { renderApp } from '../../../../test/app/renderApp';

const AUTHORIZATION_URL = 'http://localhost:4000/connections/strava/authorize?state=abc';
const YOU_ROUTE = { name: 'Tabs', params: { screen: 'YouTab' } };

const CONNECTED_STRAVA = {
  provider: 'strava',
  isAvailable: true,
  status: 'connected',
  isSyncing: false,
  lastSyncAt: '2026-01-02T12:00:00.000Z',
  errorCode: null,
  backoffUntil: null,
  activityCount: 42,
  failedActivityCount: 0,
};

function renderConnections(overrides = {}, route = { name: 'Connections' }) {
  const connection = { ...CONNECTED_STRAVA, ...overrides };
  return renderApp({
    route,
    handlers: {
      'GET /connections': () => ({ connections: [connection] }),
      'POST /connections/strava/start': () => ({ authorizationUrl: AUTHORIZATION_URL }),
      'POST /connections/strava/redeem': () => {
        connection.status = 'connected';
      },
      'DELETE /connections/strava': () => {
        connection.status = 'disconnected';
      },
    },
  });
}

it('connects through the system browser and redeems the ticket', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: 'taperline://connections?ticket=single-use',
  });
  const { server, user } = await renderConnections({ status: 'disconnected' });
  await user.press(await screen.findByText('Connect with Strava'));

  await screen.findByText(/^Synced /);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZATION_URL,
    'taperline://connections',
    {},
  );
  expect(server.requests).toContainEqual(
    expect.objectContaining({ body: { ticket: 'single-use' } }),
  );
});

it('redeems a ticket that arrives after the athlete has returned to the app', async () => {
  const { user } = await renderConnections({ status: 'disconnected' });
  await user.press(await screen.findByText('Connect with Strava'));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  await openLink('taperline://connections?ticket=single-use');

  expect(await screen.findByText(/^Synced /)).toBeOnTheScreen();
});

it('states the number of activities before it disconnects', async () => {
  const { user } = await renderConnections();
  await user.press(await screen.findByLabelText('Disconnect Strava'));
  await screen.findByText(/This removes 42 activities/);
  await user.press(screen.getByLabelText('Disconnect'));
  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});

it('offers Reconnect for an expired token', async () => {
  await renderConnections({ status: 'expired', errorCode: 'unauthorized' });
  expect(await screen.findByText('Reconnect')).toBeOnTheScreen();
});

it('disables "Sync now" during a back-off, and says why', async () => {
  await renderConnections({ errorCode: 'rate_limited', backoffUntil: '2099-01-01T12:00:00.000Z' });
  await screen.findByText(/Strava asked us to slow down/);
  expect(screen.getByLabelText('Sync now with Strava')).toBeDisabled();
});

it('offers no action for an unavailable provider', async () => {
  await renderConnections({ status: 'disconnected', isAvailable: false });
  await screen.findByText('Unavailable');
  expect(screen.queryByText('Connect with Strava')).toBeNull();
});

it('shows the last known status when offline', async () => {
  const { server, user } = await renderConnections({}, YOU_ROUTE);
  await screen.findByText(/^Synced /);
  server.isOffline = true;
  await user.press(screen.getByText('Manage connections'));
  await screen.findByText(/the last status that we saw/);
  expect(screen.getByText('42 activities imported')).toBeOnTheScreen();
});

it('marks the status as outdated after a server error', async () => {
  const { server, user } = await renderConnections({}, YOU_ROUTE);
  await screen.findByText(/^Synced /);
  server.handlers['GET /connections'] = () => buildErrorResponse(503, 'unavailable');

  await user.press(screen.getByText('Manage connections'));

  expect(await screen.findByText(/^We couldn’t check just now/)).toBeOnTheScreen();
});

it('lists every provider on You when no status can be loaded', async () => {
  const handlers = { 'GET /connections': () => buildErrorResponse(503, 'unavailable') };
  await renderApp({ route: YOU_ROUTE, handlers });

  expect(await screen.findAllByText('Couldn’t check')).toHaveLength(4);
});

it('links a Wahoo connection to the athlete’s Wahoo account', async () => {
  const { user } = await renderConnections({ provider: 'wahoo' });
  await user.press(await screen.findByText('Your Wahoo account'));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.wahooligan.com/profile');
});
