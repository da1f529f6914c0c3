import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { buildRecord, getRelativeDate } from '../../../test/records';
import { buildNutritionRecord } from '../../../test/support/nutrition';

const race = buildRecord('plannedRace', {
  name: 'City Marathon',
  date: getRelativeDate(60),
  sport: 'run',
  distanceKm: 42.195,
});

function openNutritionTab({ isPro = true, plan = buildNutritionRecord(race.id) } = {}) {
  return renderApp({
    isPro,
    profile: { weightKg: 70 },
    records: plan ? [race, plan] : [race],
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

test('a saved plan is read-only without Pro', async () => {
  await openNutritionTab({ isPro: false });

  expect(await screen.findByLabelText(/^Hour 2, Carb g 75,/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Products|Before)/ })).toBeNull();
});

test('a free athlete without a plan is offered Pro', async () => {
  await openNutritionTab({ isPro: false, plan: null });

  expect(await findButton('Unlock with Pro')).toBeOnTheScreen();
});
