import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { buildHillRace, buildPacingPlan } from '../../../test/support/pacing';

/** The hut is reached after 1:02:30, at 7:02:30. */
async function openUltraCard() {
  const race = buildHillRace({ distanceKm: 100, startTime: '06:00', timeZone: 'UTC' });
  const flatLegCheckpoints = [{ legIndex: 0, name: 'Hut', km: 12.5, stopSec: 600 }];
  await renderApp({
    isPro: true,
    records: [race, buildPacingPlan(race.id, { flatLegCheckpoints })],
    route: { name: 'RaceCard', params: { raceId: race.id } },
  });
}

it('truncates a race time to the minute, as it does the time of day', async () => {
  await openUltraCard();
  expect(await screen.findByText('1 h 02')).toBeOnTheScreen();
});

it('shows the stop at a checkpoint', async () => {
  await openUltraCard();
  expect(await screen.findByText('Stop 10:00')).toBeOnTheScreen();
});
