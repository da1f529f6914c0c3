import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { buildHillRace, buildPacingPlan } from '../../../test/support/pacing';

const ULTRA = { distanceKm: 100, startTime: '06:00', timeZone: 'UTC' };
/** Reached after 1:02:30, at 7:02:30. */
const HUT = { legIndex: 0, name: 'Hut', km: 12.5, stopSec: 600 };

async function openRaceCard(raceFields, flatLegCheckpoints = []) {
  const race = buildHillRace(raceFields);
  await renderApp({
    isPro: true,
    records: [race, buildPacingPlan(race.id, { flatLegCheckpoints })],
    route: { name: 'RaceCard', params: { raceId: race.id } },
  });
}

it('truncates a race time to the minute, as it does the time of day', async () => {
  await openRaceCard(ULTRA, [HUT]);
  expect(await screen.findByText('1 h 02')).toBeOnTheScreen();
});

it('shows the stop at a checkpoint', async () => {
  await openRaceCard(ULTRA, [HUT]);
  expect(await screen.findByText('Stop 10:00')).toBeOnTheScreen();
});

it('asks for the legs of a swimrun that has only totals', async () => {
  await openRaceCard({ sport: 'swimrun', distanceKm: 40 });
  expect(await screen.findByText(/needs this race’s swims and runs/)).toBeOnTheScreen();
});
