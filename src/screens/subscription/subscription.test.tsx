import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';

const FREE_STATUS = { isPro: false, proExpiresAt: null };
const PRO_STATUS = { isPro: true, proExpiresAt: '2100-06-15T12:00:00.000Z' };

function createBilling(overrides) {
  const getStatus = async () => FREE_STATUS;
  return { getStatus, purchase: getStatus, restore: getStatus, ...overrides };
}

function openPaywall(billing?) {
  return renderApp({ route: { name: 'Paywall' }, billing });
}

test('without a store, the paywall says that purchases are unavailable', async () => {
  await openPaywall();

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

test.each([
  ['purchase', 'Upgrade to Pro'],
  ['restore', 'Restore purchase'],
])('a %s that the server confirms closes the paywall', async (action, label) => {
  const { server, user } = await openPaywall(
    createBilling({ [action]: async () => Object.assign(server.account, PRO_STATUS) }),
  );

  await user.press(await screen.findByRole('button', { name: label }));

  expect(await screen.findByText('Pro is unlocked')).toBeOnTheScreen();
  expect(await screen.findByText('Find your first race')).toBeOnTheScreen();
});

test('a purchase that the server does not confirm unlocks nothing', async () => {
  const { user } = await openPaywall(createBilling({ purchase: async () => PRO_STATUS }));

  await user.press(await screen.findByRole('button', { name: 'Upgrade to Pro' }));

  expect(await screen.findByText(/We couldn’t confirm your purchase/)).toBeOnTheScreen();
});

test('an unconfirmed purchase is not offered again', async () => {
  const { user } = await openPaywall(createBilling({ purchase: async () => PRO_STATUS }));

  await user.press(await screen.findByRole('button', { name: 'Upgrade to Pro' }));
  await screen.findByText(/We couldn’t confirm your purchase/);

  expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
});

test('a restore with no purchase stays on the paywall with a message', async () => {
  const { user } = await openPaywall(createBilling({}));

  await user.press(await screen.findByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText(/no active purchase to restore/)).toBeOnTheScreen();
});

test('a renewal that only the store knows of is picked up on launch', async () => {
  const { server } = await renderApp({
    billing: createBilling({ getStatus: async () => PRO_STATUS }),
  });

  await waitFor(() => expect(server.requests.map(({ path }) => path)).toContain('/me/entitlement'));
});
