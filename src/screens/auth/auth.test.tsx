import { createHash } from 'node:crypto';
import { PROFILE_ID } from '@taperline/domain/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { openAuthSessionAsync } from 'expo-web-browser';
import { nativeDevice } from '@/device/native';
import { openLink } from '../../../test/app/actions';
import { buildErrorResponse, SESSION_TOKEN } from '../../../test/app/fakeApi';
import { renderApp } from '../../../test/app/renderApp';

function mockSignInRedirect(overrides = {}) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ code: 'grant', state, ...overrides })}`,
    };
  });
}

async function pressSignIn(options = {}) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await app.user.press(await screen.findByRole('button', { name: 'Sign in' }));
  return app;
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('signing in', () => {
  test('exchanges the grant under PKCE and stores the token', async () => {
    mockSignInRedirect();
    const { server } = await pressSignIn();

    await waitFor(async () =>
      expect(await nativeDevice.tokenStorage.readToken()).toBe(SESSION_TOKEN),
    );
    const { searchParams } = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);
    const { body } = server.requests.find(({ path }) => path === '/auth/session');
    expect(body).toMatchObject({ code: 'grant', redirectUri: 'taperline://auth' });
    expect(createHash('sha256').update(body.codeVerifier).digest('base64url')).toBe(
      searchParams.get('code_challenge'),
    );
  });

  test('opens Home for a returning athlete', async () => {
    mockSignInRedirect();
    await pressSignIn();

    expect(await screen.findByText('Find your first race')).toBeOnTheScreen();
  });

  test('rejects a redirect with another state', async () => {
    mockSignInRedirect({ state: 'other' });
    await pressSignIn();

    expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  });
});

describe('a redirect that arrives after the browser session has ended', () => {
  /** Returns the redirect that the sign-in page would send. */
  async function startInterruptedSignIn() {
    await pressSignIn();
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    const { searchParams } = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);
    return `taperline://auth?code=grant&state=${searchParams.get('state')}`;
  }

  test('signs in a running app', async () => {
    const redirectUrl = await startInterruptedSignIn();

    await openLink(redirectUrl);

    expect(await screen.findByText('Find your first race')).toBeOnTheScreen();
  });

  test('signs in an app that it starts', async () => {
    const redirectUrl = await startInterruptedSignIn();
    const driver = await jest.mocked(openDatabaseAsync).mock.results[0].value;
    screen.unmount();
    jest.mocked(openDatabaseAsync).mockResolvedValueOnce(driver);

    await renderApp({ isSignedIn: false, link: redirectUrl });

    expect(await screen.findByText('Find your first race')).toBeOnTheScreen();
  });
});

test('a 401 returns to Welcome', async () => {
  await renderApp({
    profile: null,
    handlers: { 'GET /sync': () => buildErrorResponse(401, 'unauthenticated') },
  });

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test('a database that fails to open offers a retry', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('Disk full'));
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('the first sync', () => {
  test('shows its progress until the last page', async () => {
    const record = { kind: 'profile', id: PROFILE_ID, fields: {}, stamps: {} };
    const firstPage = { records: [record], cursor: '1', hasMore: true, remainingCount: 3 };
    let resolveLastPage;
    const lastPage = new Promise((resolve) => {
      resolveLastPage = resolve;
    });
    await renderApp({
      profile: null,
      handlers: { 'GET /sync': ({ query }) => (query.since ? lastPage : firstPage) },
    });

    expect(await screen.findByText('1 of 4 items')).toBeOnTheScreen();

    resolveLastPage({ records: [], cursor: '2', hasMore: false });
    expect(await screen.findByText('Find your first race')).toBeOnTheScreen();
  });

  test('must succeed before Onboarding is offered', async () => {
    const { server, user } = await renderApp({
      profile: null,
      handlers: { 'GET /sync': () => buildErrorResponse(503, 'unavailable') },
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByText('About you')).toBeNull();

    server.handlers['GET /sync'] = () => server.pullRecords(null);
    await user.press(retryButton);

    expect(await screen.findByText('About you')).toBeOnTheScreen();
  });
});

describe('Onboarding', () => {
  test('saves the answers and opens Home', async () => {
    const { server, user } = await renderApp({ profile: null });

    await user.press(await screen.findByRole('radio', { name: /Metric/ }));
    fireEvent.changeText(screen.getByLabelText('Weight'), '72,5');
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Find your first race')).toBeOnTheScreen();
    await waitFor(() => expect(server.getRecord('profile', PROFILE_ID).fields.weightKg).toBe(72.5));
  });

  test('names the range of a value that is outside it', async () => {
    const { user } = await renderApp({ profile: null });

    fireEvent.changeText(await screen.findByLabelText('Hours a week'), '26');
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText('Enter 1 to 25.')).toBeOnTheScreen();
  });
});
