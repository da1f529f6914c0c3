import { randomUUID } from 'node:crypto';
import { pickEventFields, reviseRace } from '@taperline/domain/races';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { resumeApp } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';
import { buildCatalogueRace, buildLegCourse } from '../../../test/support/catalogue';
import { buildPacingPlan } from '../../../test/support/pacing';
import { buildCreateChange, buildRecord, getRelativeDate } from '../../../test/support/records';

const original = buildCatalogueRace();

function buildRace(overrides = {}) {
  return buildRecord('plannedRace', { ...pickEventFields(original), ...overrides });
}

function renderRacePage(race, handlers = {}) {
  return renderApp({
    records: [race],
    route: { name: 'Race', params: { raceId: race.id } },
    handlers,
  });
}

function expectSyncedRace(server, fields) {
  return waitFor(() => expect(server.listRecords('plannedRace')).toMatchObject([{ fields }]));
}

it('marks an estimated date until the athlete has checked it', async () => {
  const { user } = await renderRacePage(buildRace({ isDateConfirmed: false }));
  await screen.findByText(/TBC/);

  await user.press(screen.getByRole('button', { name: 'Race options' }));
  await user.press(await screen.findByRole('button', { name: /^Edit race/ }));
  const dateSwitch = await screen.findByLabelText('I’ve checked this date');
  await act(async () => fireEvent(dateSwitch, 'valueChange', true));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByRole('button', { name: 'Race options' });
  await waitFor(() => expect(screen.queryByText(/TBC/)).toBeNull());
});

describe('Home', () => {
  it('shows the checkpoint that is due next during a race', async () => {
    const race = buildRace({
      date: getRelativeDate(-2),
      startTime: '06:00',
      distanceKm: 400,
      disciplines: [],
      cutoffMin: 120 * 60,
    });
    const plan = buildPacingPlan(race.id, {
      effortValue: 900,
      flatLegCheckpoints: [
        { legIndex: 0, name: 'Bridge', km: 20 },
        { legIndex: 0, name: 'Hut', km: 380 },
      ],
    });
    await renderApp({ records: [race, plan], isPro: true });

    expect(await screen.findByText('Hut · 380 km')).toBeOnTheScreen();
  });

  it('shows the race-day view on race day', async () => {
    await renderApp({ records: [buildRace({ date: getRelativeDate(0) })] });

    expect(await screen.findByText('The work is done. Enjoy it!')).toBeOnTheScreen();
  });

  it('asks for the result of a past race and compares it with the goal', async () => {
    const race = buildRace({ date: getRelativeDate(-1), goalType: 'time', goalTimeSec: 12_600 });
    const { user } = await renderApp({ records: [race] });

    await user.press(await screen.findByRole('button', { name: 'Add result' }));
    await user.paste(await screen.findByLabelText('Finish time'), '32815');
    await user.press(screen.getByRole('button', { name: 'Save result' }));

    expect(await screen.findByText('1:45 under goal')).toBeOnTheScreen();
  });

  it('saves a DNF without a time', async () => {
    const { server, user } = await renderApp({
      records: [buildRace({ date: getRelativeDate(-1) })],
    });

    await user.press(await screen.findByRole('button', { name: 'Add result' }));
    await user.press(await screen.findByRole('radio', { name: 'Didn’t finish' }));
    await user.press(screen.getByRole('button', { name: 'Save result' }));

    await expectSyncedRace(server, { status: 'dnf', resultTimeSec: null });
  });

  it('asks whether an activity of 95% of the distance was a finish', async () => {
    const date = getRelativeDate(-1);
    const activity = buildRecord('activity', {
      provider: 'file',
      externalId: 'race',
      sport: 'run',
      startTime: `${date}T09:00:00Z`,
      localDate: date,
      durationSec: 12_000,
      distanceM: 40_100,
      load: 300,
    });
    const { server, user } = await renderApp({ records: [buildRace({ date }), activity] });

    await user.press(await screen.findByRole('button', { name: 'Yes, in 3:20:00' }));

    await expectSyncedRace(server, { status: 'finished', resultTimeSec: 12_000 });
  });
});

describe('the race menu', () => {
  async function pressMenuItem(user, name) {
    await user.press(await screen.findByRole('button', { name: 'Race options' }));
    await user.press(await screen.findByRole('button', { name }));
  }

  it('edits the priority', async () => {
    const { server, user } = await renderRacePage(buildRace());

    await pressMenuItem(user, /Edit race/);
    await user.press(await screen.findByRole('radio', { name: 'B race' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await expectSyncedRace(server, { priority: 'B' });
  });

  it('keeps a name that another phone changed while the form was open', async () => {
    const race = buildRace();
    const { server, user } = await renderRacePage(race);
    await pressMenuItem(user, /Edit race/);
    await user.press(await screen.findByRole('radio', { name: 'B race' }));
    server.writeRecord({ ...buildCreateChange(race), fields: { name: 'Renamed' } });
    await resumeApp();
    await screen.findAllByText('Renamed', { includeHiddenElements: true });

    await user.press(screen.getByRole('button', { name: 'Save' }));

    await expectSyncedRace(server, { name: 'Renamed', priority: 'B' });
  });

  it('cancels the race', async () => {
    const { server, user } = await renderRacePage(buildRace());

    await pressMenuItem(user, /Cancel race/);
    await user.press(await screen.findByLabelText('Cancel race'));

    await expectSyncedRace(server, { status: 'cancelled' });
  });

  it('removes the race', async () => {
    const { user } = await renderRacePage(buildRace());

    await pressMenuItem(user, /Remove race/);
    await user.press(await screen.findByLabelText('Remove race'));

    expect(await screen.findByRole('button', { name: 'Find your first race' })).toBeOnTheScreen();
  });
});

it('restores a cancelled race', async () => {
  const { server, user } = await renderRacePage(buildRace({ status: 'cancelled' }));

  await user.press(await screen.findByRole('button', { name: 'Restore' }));

  await expectSyncedRace(server, { status: 'planned' });
});

describe('a catalogue change', () => {
  const newDate = getRelativeDate(107);

  async function reviewChange(changes, buttonName, raceFields = {}) {
    const race = buildRace({ catalogueRaceId: original.id, catalogueVersion: 1, ...raceFields });
    const { server, user } = await renderRacePage(race, {
      'GET /races/versions': () => ({ versions: [{ id: original.id, version: 2 }] }),
      'GET /races/:id': () => reviseRace(original, { ...original, ...changes }),
    });
    await user.press(await screen.findByRole('button', { name: 'Review' }));
    await user.press(await screen.findByRole('button', { name: buttonName }));
    return server;
  }

  it('moves the race when accepted', async () => {
    const server = await reviewChange({ date: newDate }, 'Accept changes');

    await expectSyncedRace(server, { date: newDate, catalogueVersion: 2 });
  });

  it('leaves the race as it is when declined', async () => {
    const server = await reviewChange({ date: newDate }, 'Keep my copy');

    await expectSyncedRace(server, { date: original.date, catalogueVersion: 2 });
  });

  it('replaces the legs when accepted', async () => {
    const format = { distanceKm: 30, disciplines: [{ sport: 'run', km: 30 }] };
    const server = await reviewChange(format, 'Accept changes');

    await expectSyncedRace(server, { ...format, catalogueVersion: 2 });
  });

  it('warns that a removed course takes its checkpoints', async () => {
    const race = buildRace({ catalogueRaceId: original.id, catalogueVersion: 1 });
    const { user } = await renderRacePage(race, {
      'GET /races/versions': () => ({ versions: [{ id: original.id, version: 2 }] }),
      'GET /races/:id': () => reviseRace({ ...original, courses: [buildLegCourse()] }, original),
    });

    await user.press(await screen.findByRole('button', { name: 'Review' }));

    expect(await screen.findByText(/checkpoints go with it/)).toBeOnTheScreen();
  });

  it('offers to adjust the plan to an accepted date', async () => {
    await reviewChange({ date: newDate }, 'Accept changes', { activePlanId: randomUUID() });

    expect(await screen.findByText('Adjust your training plan?')).toBeOnTheScreen();
  });
});
