import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('opens on Welcome without a stored token', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('opens the account of the stored token', async () => {
  const { server } = await renderApp({ route: { name: 'Tabs', params: { screen: 'YouTab' } } });

  expect(await screen.findByText(server.account.email)).toBeOnTheScreen();
});
