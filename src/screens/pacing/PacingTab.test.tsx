import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockPickedFile } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildClimbCourse,
  buildClimbGpx,
  buildHillRace,
  buildPacingPlan,
} from '../../../test/support/pacing';

const race = buildHillRace();
const triathlon = { ...buildHillRace({ sport: 'tri', distanceKm: 51.5 }), id: race.id };
const course = buildClimbCourse(race.id);
const plan = buildPacingPlan(race.id);

async function openPacing(records, options = {}) {
  const route = { name: 'Race', params: { raceId: race.id, tab: 'pacing' } } as const;
  const { server, user } = await renderApp({ isPro: true, records, route, ...options });
  return {
    user,
    pressButton: async (name) => user.press(await screen.findByRole('button', { name })),
    listSaved: (kind) =>
      server
        .listRecords(kind)
        .map(({ fields }) => fields)
        .filter(({ deletedAt }) => !deletedAt),
  };
}

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

const findFinish = (time) => screen.findByLabelText(`Predicted finish, ${time}`);

describe('efforts', () => {
  it('saves a plan suggested from the threshold', async () => {
    const { listSaved } = await openPacing([race], { profile: { thresholdPaceSecPerKm: 270 } });
    await waitFor(() => expect(listSaved('pacingPlan')).toMatchObject([{ effortValue: 271 }]));
  });

  it('steps the pace by a second', async () => {
    const { pressButton } = await openPacing([race, plan]);
    await pressButton('Decrease Run pace');
    expect(await findFinish('49:50')).toBeOnTheScreen();
  });

  it('takes a pace typed without a colon', async () => {
    const { pressButton } = await openPacing([race, plan]);
    await pressButton('Run pace, 5:00/km');
    await fillField('Pace', '430');
    await pressButton('Save');
    expect(await findFinish('45:00')).toBeOnTheScreen();
  });

  it('warns about a pace that the threshold cannot hold', async () => {
    await openPacing([race, plan], { profile: { thresholdPaceSecPerKm: 360 } });
    expect(await screen.findByText(/threshold suggests 5:56\/km at best/)).toBeOnTheScreen();
  });

  it('shows what fading costs', async () => {
    const { pressButton } = await openPacing([race, plan]);
    await pressButton('Allowances');
    await fillField('Fading', '10');
    await pressButton('Save');
    expect(await screen.findByText('Fading +2:30')).toBeOnTheScreen();
  });

  it('solves a triathlon for a target finish', async () => {
    const { pressButton } = await openPacing([triathlon]);
    await pressButton(/Target finish/);
    await fillField('Time', '230');
    await pressButton('Save');
    expect(await findFinish('2:30:00')).toBeOnTheScreen();
  });
});

describe('without Pro', () => {
  it('shows a saved plan', async () => {
    await openPacing([race, course, plan], { isPro: false });
    expect(await findFinish('58:15')).toBeOnTheScreen();
  });

  it('offers no way to change a saved plan', async () => {
    await openPacing([race, course, plan], { isPro: false });
    expect(await screen.findByRole('button', { name: 'Increase Run pace' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Change course|Allowances|Add|Edit/ })).toBeNull();
  });
});

describe('courses', () => {
  it('paces an imported 5% climb at 5:49.5 a kilometre', async () => {
    const { pressButton } = await openPacing([race, plan]);
    mockPickedFile('climb.gpx', buildClimbGpx(10, 5));
    await pressButton('Add course');
    await pressButton('Import a GPX file');
    await pressButton('Use this course');
    expect(await screen.findAllByText('5:49.5')).toHaveLength(7);
  });

  it('names the cause when a file is not GPX', async () => {
    const { pressButton } = await openPacing([race, plan]);
    mockPickedFile('notes.gpx', 'Remember the safety pins');
    await pressButton('Add course');
    await pressButton('Import a GPX file');
    expect(await screen.findByText(/isn’t a GPX file/)).toBeOnTheScreen();
  });

  it('brings a saved plan up to date with its course', async () => {
    const { listSaved } = await openPacing([race, course, plan]);
    await waitFor(() => expect(listSaved('pacingPlan')[0].finishSec).toBeCloseTo(3495));
  });
});
