import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Billing } from '@/device';
import { nativeDevice } from '@/device/native';
import type { RootRoutes } from '@/navigation/routes';
import { Tabs } from '@/navigation/Tabs';
import { resolveConfirmation } from '@/stores/confirmations';
import { dismissToast } from '@/stores/toasts';
import { App } from '../../App';
import { buildCreateChange, listSeedRecords, type AccountSeed } from '../support/records';
import { API_URL, createFakeApi, SESSION_TOKEN, type ApiHandlers } from './fakeApi';

type Route = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

interface RenderOptions extends AccountSeed {
  isSignedIn?: boolean;
  /** The screen to open on top of the tabs. */
  route?: Route;
  /** The URL that launches the app. */
  link?: string;
  handlers?: ApiHandlers;
  billing?: Billing;
}

async function waitForNavigation() {
  const tabs = await waitFor(() => screen.UNSAFE_getByType(Tabs));
  return tabs.props.navigation;
}

/**
 * Renders a fresh install with the native adapters, against an in-memory API. For a signed-in
 * account with a profile, it resolves once the first pull has finished and the tabs are mounted.
 */
export async function renderApp(options: RenderOptions = {}) {
  const { isSignedIn = true, profile, route, link = null, billing } = options;
  const server = createFakeApi(options);
  for (const record of listSeedRecords(options)) server.writeRecord(buildCreateChange(record));
  globalThis.fetch = server.handleFetch;

  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  dismissToast();
  resolveConfirmation(false);
  if (isSignedIn) await nativeDevice.tokenStorage.writeToken(SESSION_TOKEN);
  else await nativeDevice.tokenStorage.deleteToken();

  render(<App device={{ ...nativeDevice, billing }} apiUrl={API_URL} />);
  if (isSignedIn && profile !== null) {
    const navigation = await waitForNavigation();
    if (route) await act(async () => navigation.navigate(route.name, route.params));
  }
  return { server, user: userEvent.setup() };
}
