import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { nativeDevice } from '@/device/native';
import { mockPickedFile, pressMap, resumeApp } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildClimbCourse,
  buildClimbGpx,
  buildHillRace,
  buildPacingPlan,
} from '../../../test/support/pacing';
import { buildCreateChange } from '../../../test/support/records';

const race = buildHillRace();
const triathlon = { ...buildHillRace({ sport: 'tri', distanceKm: 51.5 }), id: race.id };
const course = buildClimbCourse(race.id);
const plan = buildPacingPlan(race.id);

async function openPacing(records, options = {}) {
  const route = { name: 'Race', params: { raceId: race.id, tab: 'pacing' } } as const;
  const { server, user } = await renderApp({ isPro: true, records, route, ...options });
  return {
    server,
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

  it('keeps a chosen pace instead of following the suggestion', async () => {
    const { pressButton, listSaved } = await openPacing(
      [race, buildPacingPlan(race.id, { usesSuggestedEfforts: true })],
      { profile: { thresholdPaceSecPerKm: 270 } },
    );
    await pressButton('Increase Run pace');
    await waitFor(() =>
      expect(listSaved('pacingPlan')).toMatchObject([
        { effortValue: 272, usesSuggestedEfforts: false },
      ]),
    );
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

  it('keeps an allowance that another phone changed while the sheet was open', async () => {
    const { server, pressButton, listSaved } = await openPacing([race, plan]);
    await pressButton('Allowances');
    fireEvent(await screen.findByLabelText('Stops'), 'valueChange', !plan.fields.includesStops);
    server.writeRecord({ ...buildCreateChange(plan), fields: { fadePct: 10 } });
    await resumeApp();
    await screen.findByText('Fading +2:30', { includeHiddenElements: true });

    await pressButton('Save');

    const expected = { fadePct: 10, includesStops: !plan.fields.includesStops };
    await waitFor(() => expect(listSaved('pacingPlan')).toMatchObject([expected]));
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

  it('refuses an oversize file without reading it', async () => {
    const { pressButton } = await openPacing([race, plan]);
    const readBytes = jest.fn();
    jest
      .spyOn(nativeDevice.filePicker, 'pickFile')
      .mockResolvedValueOnce({ name: 'year.gpx', sizeBytes: 30e6, readBytes });
    await pressButton('Add course');
    await pressButton('Import a GPX file');
    await screen.findByText(/over 20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('repeats a lap', async () => {
    const { pressButton } = await openPacing([race, course, plan]);
    await pressButton('Change course');
    await pressButton(/Repeat as laps/);
    await fillField('Laps', '2');
    await pressButton('Use this course');
    expect(await findFinish('1:56:30')).toBeOnTheScreen();
  });

  it('uses the trail time of a mountainous course when asked to', async () => {
    const { user, pressButton } = await openPacing([race, plan]);
    mockPickedFile('summit.gpx', buildClimbGpx(10, 10));
    await pressButton('Add course');
    await pressButton('Import a GPX file');
    await user.press(await screen.findByRole('radio', { name: 'Trail · 1:16:04' }));
    await pressButton('Use this course');
    expect(await findFinish('1:16:04')).toBeOnTheScreen();
  });

  it('brings a saved plan up to date with its course', async () => {
    const { listSaved } = await openPacing([race, course, plan]);
    await waitFor(() => expect(listSaved('pacingPlan')[0].finishSec).toBeCloseTo(3495));
  });
});

describe('drawing', () => {
  async function drawPoints(...latitudes) {
    const app = await openPacing([race, plan]);
    await app.pressButton('Add course');
    await app.pressButton(/Draw on the map/);
    for (const lat of latitudes) pressMap({ lat, lon: 7 });
    return app;
  }

  it('undoes the last point', async () => {
    const { pressButton } = await drawPoints(46, 46.01, 46.5);
    await pressButton('Undo');
    expect(screen.getByText('1.11 km')).toBeOnTheScreen();
  });

  it('moves a dragged point', async () => {
    await drawPoints(46, 46.01);
    fireEvent(screen.getByLabelText(/^Point 1/), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 45.99, longitude: 7 } },
    });
    expect(screen.getByText('2.22 km')).toBeOnTheScreen();
  });

  it('saves a typed elevation', async () => {
    const { pressButton, listSaved } = await drawPoints(46, 46.01);
    await pressButton(/Elevation/);
    await fillField('Elevation', '12');
    await pressButton('Save');
    await pressButton('Check the course');
    await pressButton('Use this course');
    await waitFor(() =>
      expect(listSaved('course')).toMatchObject([{ source: 'drawn', ascentM: 12 }]),
    );
  });

  it('asks before a drawing is discarded', async () => {
    const { pressButton } = await drawPoints(46, 46.01);
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('course warnings', () => {
  it('names the climbing that a race with no course leaves out', async () => {
    await openPacing([{ ...buildHillRace({ ascentM: 900 }), id: race.id }, plan]);
    expect(await screen.findByText(/leaves out 900 m of climbing/)).toBeOnTheScreen();
  });

  it('names a course that is far from the official distance', async () => {
    await openPacing([{ ...buildHillRace({ distanceKm: 30 }), id: race.id }, course, plan]);
    expect(await screen.findByText(/^This course is 10 km, not 30 km/)).toBeOnTheScreen();
  });
});

describe('checkpoints', () => {
  const hut = { name: 'Hut', km: 4, cutoffMin: 45 };
  const hutCourse = buildClimbCourse(race.id, { checkpoints: [hut] });

  it('takes a cutoff after midnight as a time of day', async () => {
    const nightRace = { ...buildHillRace({ startTime: '23:30', timeZone: 'UTC' }), id: race.id };
    const { pressButton } = await openPacing([nightRace, plan]);
    await pressButton(/Add checkpoint/);
    await fillField('Distance', '6');
    await fillField('Cutoff (optional)', '0015');
    await pressButton('Save');
    expect(await screen.findByText('15 min before cutoff')).toBeOnTheScreen();
  });

  it('shows the margin to a typed cutoff on a leg with no course', async () => {
    const { pressButton } = await openPacing([race, plan]);
    await pressButton(/Add checkpoint/);
    await fillField('Distance', '6');
    await fillField('Cutoff (optional)', '0:45:00');
    await pressButton('Save');
    expect(await screen.findByText('15 min before cutoff')).toBeOnTheScreen();
  });

  it('refuses a distance past the finish', async () => {
    const { pressButton } = await openPacing([race, plan]);
    await pressButton(/Add checkpoint/);
    await fillField('Distance', '12');
    await pressButton('Save');
    expect(await screen.findByText('Enter 0 to 10.')).toBeOnTheScreen();
  });

  it("adds a stop at a course's checkpoint to the finish", async () => {
    const { pressButton } = await openPacing([race, hutCourse, plan]);
    await pressButton(/Hut/);
    await fillField('Stop (optional)', '5');
    await pressButton('Save');
    expect(await findFinish('1:03:15')).toBeOnTheScreen();
  });

  it('counts a cutoff missed by seconds as a minute', async () => {
    const lateCourse = buildClimbCourse(race.id, { checkpoints: [{ ...hut, cutoffMin: 23 }] });
    await openPacing([race, lateCourse, plan]);
    expect(await screen.findByText('1 min past cutoff')).toBeOnTheScreen();
  });

  it('keeps a saved cutoff when it is shown as a time of day', async () => {
    const timedRace = { ...buildHillRace({ startTime: '09:00', timeZone: 'UTC' }), id: race.id };
    const { user, pressButton, listSaved } = await openPacing([timedRace, hutCourse, plan]);
    await pressButton(/Hut/);
    await user.press(await screen.findByRole('radio', { name: 'Time of day' }));
    await fillField('Stop (optional)', '5');
    await pressButton('Save');
    await waitFor(() =>
      expect(listSaved('course')[0].checkpoints).toMatchObject([{ cutoffMin: 45, stopSec: 300 }]),
    );
  });

  it('keeps a checkpoint that another phone added while the sheet was open', async () => {
    const { server, pressButton, listSaved } = await openPacing([race, hutCourse, plan]);
    const bridge = { name: 'Bridge', km: 2 };
    await pressButton(/Hut/);
    await fillField('Stop (optional)', '5');
    server.writeRecord({ ...buildCreateChange(hutCourse), fields: { checkpoints: [bridge, hut] } });
    await resumeApp();
    await screen.findByText('Bridge', { includeHiddenElements: true });

    await pressButton('Save');

    const expected = [bridge, { ...hut, stopSec: 300 }];
    await waitFor(() => expect(listSaved('course')[0].checkpoints).toMatchObject(expected));
  });

  it('removes a checkpoint after a confirmation', async () => {
    const { pressButton, listSaved } = await openPacing([race, hutCourse, plan]);
    await pressButton(/Hut/);
    await pressButton('Remove checkpoint');
    await pressButton('Remove');
    await waitFor(() => expect(listSaved('course')[0].checkpoints).toEqual([]));
  });
});

describe('legs', () => {
  const rideCourse = buildClimbCourse(race.id, { legIndex: 1 });

  async function removeLeg(legNumber) {
    const app = await openPacing([triathlon, rideCourse]);
    await app.pressButton('Edit legs');
    await app.pressButton(`Leg ${legNumber} options`);
    await app.pressButton(/Remove/);
    await app.pressButton('Save');
    return app;
  }

  it('keeps a course with its leg when an earlier leg is removed', async () => {
    const { listSaved } = await removeLeg(1);
    await waitFor(() => expect(listSaved('course')).toMatchObject([{ legIndex: 0, totalKm: 10 }]));
  });

  it("asks before a removed leg's course is lost", async () => {
    await removeLeg(2);
    expect(await screen.findByText('Remove a course?')).toBeOnTheScreen();
  });

  it("changes one of a triathlon's transitions and keeps the other", async () => {
    const { pressButton, listSaved } = await openPacing([triathlon]);
    await pressButton(/^Transitions/);
    await fillField('T1 · Swim to Bike', '5');
    await pressButton('Save');
    await waitFor(() =>
      expect(listSaved('pacingPlan')).toMatchObject([{ transitionSec: [300, 180] }]),
    );
  });

  it('has no default transition for a race of one leg', async () => {
    const { pressButton } = await openPacing([race, plan]);
    await pressButton('Distance, terrain and legs');
    await screen.findByLabelText('Leg 1 distance');
    expect(screen.queryByLabelText('Default transition')).toBeNull();
  });

  it('does not call a swim flat', async () => {
    const { user } = await openPacing([triathlon]);
    await user.press(await screen.findByRole('tab', { name: 'Swim' }));
    expect(screen.queryByText(/^No course yet/)).toBeNull();
  });

  it('reads a pasted list of swimrun legs', async () => {
    const swimrun = { ...buildHillRace({ sport: 'swimrun' }), id: race.id };
    const { pressButton, listSaved } = await openPacing([swimrun]);
    await pressButton('Edit legs');
    await pressButton('Paste a list');
    await fillField('Every leg, in order', '1200, 300, 2.5 km');
    await pressButton('Use these legs');
    await pressButton('Save');
    await waitFor(() =>
      expect(listSaved('plannedRace')[0].disciplines).toMatchObject([
        { km: 1.2 },
        { sport: 'swim', km: 0.3 },
        { km: 2.5 },
      ]),
    );
  });
});
