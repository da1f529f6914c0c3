import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { buildNutritionRecord, TRIATHLON_TIMELINE } from '../../../test/support/nutrition';
import { buildPacingPlan } from '../../../test/support/pacing';
import { buildRecord, getRelativeDate } from '../../../test/support/records';

const race = buildRecord('plannedRace', {
  name: 'City Marathon',
  date: getRelativeDate(60),
  sport: 'run',
  distanceKm: 42.195,
});

function openNutritionTab({
  isPro = true,
  plan = buildNutritionRecord(race.id),
  otherRecords = [],
} = {}) {
  return renderApp({
    isPro,
    profile: { weightKg: 70 },
    records: plan ? [race, plan, ...otherRecords] : [race],
    route: { name: 'Race', params: { raceId: race.id, tab: 'nutrition' } },
  });
}

const findButton = (name) => screen.findByRole('button', { name });

test('builds and stores a plan for a typed duration', async () => {
  const { server, user } = await openNutritionTab({ plan: null });

  await user.paste(await screen.findByLabelText('Race duration'), '4:00');
  await user.press(await findButton('Build fuel plan'));

  expect(await screen.findByText('4 h · Moderate · 70 kg · Medium sweat')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.listRecords('nutritionPlan')).toMatchObject([{ fields: { durationMin: 240 } }]),
  );
});

test('a plan for a long race includes solid food', async () => {
  const { user } = await openNutritionTab({ plan: null });

  await user.paste(await screen.findByLabelText('Race duration'), '7:00');
  await user.press(await findButton('Build fuel plan'));

  expect(await screen.findByLabelText(/^Energy bar\s×/)).toBeOnTheScreen();
});

test('asks before another tab replaces the edited setup form', async () => {
  const { user } = await openNutritionTab({ plan: null });

  await user.paste(await screen.findByLabelText('Race duration'), '4:00');
  await user.press(screen.getByRole('tab', { name: 'Race Week' }));

  expect(await findButton('Discard')).toBeOnTheScreen();
});

test('a swimrun of totals asks for its swims before it shows a schedule', async () => {
  const swimrun = buildRecord('plannedRace', { ...race.fields, sport: 'swimrun' });
  const { user } = await renderApp({
    isPro: true,
    records: [swimrun, buildNutritionRecord(swimrun.id)],
    route: { name: 'Race', params: { raceId: swimrun.id, tab: 'nutrition' } },
  });
  const prompt = await findButton('Set swims');
  expect(screen.queryByRole('button', { name: /^Fuel schedule/ })).toBeNull();

  await user.press(prompt);
  await user.paste(screen.getByLabelText('Number of swims'), '6');
  await user.press(await findButton('Use these legs'));

  expect(await findButton(/^Fuel schedule/)).toBeOnTheScreen();
});

test('requires a duration when the race has no goal or pacing', async () => {
  const { user } = await openNutritionTab({ plan: null });

  await user.press(await findButton('Build fuel plan'));

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('an edited hour changes the target', async () => {
  const { user } = await openNutritionTab();

  await user.press(await screen.findByHintText(/^Hour 2,/));
  await user.paste(screen.getByLabelText('Carbohydrate'), '50');
  await user.press(await findButton('Save'));

  expect(await screen.findByLabelText(/Target, Carb g 275,/)).toBeOnTheScreen();
});

test('a new product joins the packing list', async () => {
  const { user } = await openNutritionTab();

  await user.press(await findButton('Products'));
  await user.press(await findButton('Add product'));
  await user.paste(screen.getByLabelText('Name'), 'Rice cake');
  await user.paste(screen.getByLabelText('Carbohydrate'), '30');
  await user.press(await findButton('Save'));
  await screen.findByRole('checkbox', { name: 'Rice cake', checked: true });
  await user.press(await findButton('Back'));

  expect(await screen.findByLabelText('Rice cake × 3')).toBeOnTheScreen();
});

test('a drink to carry is listed with its total volume', async () => {
  const { user } = await openNutritionTab();

  await user.press(await findButton(/^What to carry/));

  expect(await screen.findByText('× 7 · 1,400 ml')).toBeOnTheScreen();
});

test('a saved plan is read-only without Pro', async () => {
  await openNutritionTab({ isPro: false });

  expect(await screen.findByLabelText(/^Hour 2, Carb g 75,/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Products|Before)/ })).toBeNull();
});

test('a free athlete without a plan is offered Pro', async () => {
  await openNutritionTab({ isPro: false, plan: null });

  expect(await findButton('Unlock with Pro')).toBeOnTheScreen();
});

test('a sweat test sets the sweat level', async () => {
  const { user } = await openNutritionTab();

  await user.press(await findButton(/^Sweat test/));
  await user.paste(screen.getByLabelText('Weight before'), '70');
  await user.paste(screen.getByLabelText('Weight after'), '68,5');
  await user.press(await findButton('Save'));

  expect(await screen.findByText('4 h · Moderate · 70 kg · High sweat')).toBeOnTheScreen();
});

describe('when the pacing has changed to 3 h 31', () => {
  function openOutdatedPlan(edits = {}) {
    const plan = buildNutritionRecord(race.id, { durationSource: 'pacing', ...edits });
    return openNutritionTab({ plan, otherRecords: [buildPacingPlan(race.id)] });
  }

  test('a plan without edits is stored with the new duration', async () => {
    const { server } = await openOutdatedPlan();

    await waitFor(() =>
      expect(server.listRecords('nutritionPlan')[0].fields.durationMin).toBe(211),
    );
  });

  test('an edited plan keeps its edit through the offered update', async () => {
    const { user } = await openOutdatedPlan({ addedItems: [{ minute: 65, productId: 'bar' }] });

    await user.press(await findButton('Update'));

    expect(await screen.findByText(/^3 h 31 · Moderate/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Energy bar × 1')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  async function openServing(productName, options = {}) {
    const { user } = await openNutritionTab(options);
    await user.press(await findButton(/^Fuel schedule/));
    const [firstServing] = await screen.findAllByRole('button', { name: productName });
    await user.press(firstServing);
    return user;
  }

  test('shows a moved serving at its new time', async () => {
    const user = await openServing(/^Energy gel/);

    await user.paste(screen.getByLabelText('Minutes'), '17');
    await user.press(await findButton('Save'));

    expect(await screen.findByText('0:17')).toBeOnTheScreen();
  });

  test('moves equal servings of one stop as one row', async () => {
    const user = await openServing(/^Caffeine tablet × 2/);

    await user.paste(screen.getByLabelText('Minutes'), '55');
    await user.press(await findButton('Save'));

    expect(await screen.findByText('−0:55')).toBeOnTheScreen();
    expect(screen.queryByText('−0:45')).toBeNull();
  });

  test('changes the number of servings in a row', async () => {
    const user = await openServing(/^Caffeine tablet × 2/);

    await user.paste(screen.getByLabelText('Servings'), '3');
    await user.press(await findButton('Save'));

    expect(await findButton(/^Caffeine tablet × 3/)).toHaveTextContent(/150 mg caffeine/);
  });

  test('refuses a time in the water', async () => {
    const hourEdits = [{ hour: 2, carbG: 80 }];
    const plan = buildNutritionRecord(race.id, { ...TRIATHLON_TIMELINE, hourEdits });
    const user = await openServing(/^Energy gel/, { plan });

    await user.paste(screen.getByLabelText('Minutes'), '17');
    await user.press(await findButton('Save'));

    expect(await screen.findByText('You’ll be in the water then.')).toBeOnTheScreen();
  });

  test('reports the shortfall after a serving is removed', async () => {
    const user = await openServing(/^Caffeine gel/);

    await user.press(await findButton('Remove'));

    expect(await screen.findByText(/^Caffeine is 100 mg under target/)).toBeOnTheScreen();
  });
});
