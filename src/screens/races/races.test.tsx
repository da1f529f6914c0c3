import { summarizeRace } from '@taperline/domain/races';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { pickDate } from '../../../test/app/actions';
import { buildErrorResponse } from '../../../test/app/fakeApi';
import { renderApp } from '../../../test/app/renderApp';
import { buildCatalogueRace, buildLegCourse } from '../../../test/support/catalogue';
import { buildRecord, getRelativeDate } from '../../../test/support/records';

const marathon = buildCatalogueRace({ courses: [buildLegCourse()] });
const ride = buildCatalogueRace({ name: 'Coastal Ride', sport: 'bike' });

const FINDER_ROUTE = { name: 'Tabs', params: { screen: 'RacesTab' } } as const;

function buildPage(...races) {
  return { races: races.map(summarizeRace), nextCursor: null };
}

function renderRaceDetail(race, records = []) {
  return renderApp({
    records,
    route: { name: 'RaceDetail', params: { catalogueRaceId: race.id } },
    handlers: { 'GET /races/versions': () => ({ versions: [] }), 'GET /races/:id': () => race },
  });
}

describe('Race Finder', () => {
  it('marks a date that no editor has confirmed', async () => {
    await renderApp({ route: FINDER_ROUTE, handlers: { 'GET /races': () => buildPage(marathon) } });

    expect(await screen.findByRole('button', { name: /Harbour Marathon/ })).toHaveTextContent(
      /Date to be confirmed/,
    );
  });

  it('keeps the results of the newest filter when an older answer arrives late', async () => {
    let resolveRunSearch;
    const runSearch = new Promise((resolve) => (resolveRunSearch = resolve));
    const pagesBySport = { run: runSearch, bike: buildPage(ride) };
    const { user } = await renderApp({
      route: FINDER_ROUTE,
      handlers: { 'GET /races': ({ query }) => pagesBySport[query.sport] ?? buildPage() },
    });
    await user.press(await screen.findByRole('radio', { name: 'Run' }));
    await user.press(screen.getByRole('radio', { name: 'Bike' }));
    await screen.findByText('Coastal Ride');

    await act(async () => resolveRunSearch(buildPage(marathon)));

    expect(screen.getByText('Coastal Ride')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour Marathon')).toBeNull();
  });

  it('lists the cached races during an outage, without calling the phone offline', async () => {
    const { server, user } = await renderApp({
      route: FINDER_ROUTE,
      handlers: { 'GET /races': () => buildPage(marathon, ride) },
    });
    await screen.findByText('Coastal Ride');
    server.handlers['GET /races'] = () => buildErrorResponse(503, 'unavailable');

    await user.press(screen.getByRole('radio', { name: 'Bike' }));

    expect(await screen.findByText(/^The catalogue isn’t answering/)).toBeOnTheScreen();
    expect(screen.getByText('Coastal Ride')).toBeOnTheScreen();
  });

  it.each([
    [500, 'internal_error'],
    [503, 'unavailable'],
  ])('loads the races on a retry after a %i', async (status, code) => {
    const { server, user } = await renderApp({
      route: FINDER_ROUTE,
      handlers: { 'GET /races': () => buildErrorResponse(status, code) },
    });
    await screen.findByText('We couldn’t load the races.');
    server.handlers['GET /races'] = () => buildPage(marathon);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Harbour Marathon')).toBeOnTheScreen();
  });
});

describe('Race Detail', () => {
  it('adds the race to My races as planned, with a countdown', async () => {
    const { user } = await renderRaceDetail(marathon);

    await user.press(
      await screen.findByRole('button', { name: 'Add to my plan', disabled: false }),
    );

    expect(await screen.findByRole('button', { name: /Planned/ })).toHaveTextContent(
      /Harbour Marathon.*100 days to go/,
    );
  });

  it('offers the existing copy of a race that was added', async () => {
    await renderRaceDetail(marathon, [
      buildRecord('plannedRace', { ...marathon, catalogueRaceId: marathon.id }),
    ]);

    expect(await screen.findByRole('button', { name: /In your plan/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my plan' })).toBeNull();
  });

  it('refuses a race in the past', async () => {
    await renderRaceDetail(buildCatalogueRace({ date: getRelativeDate(-2) }));

    expect(await screen.findByText(/has already taken place/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my plan' })).toBeNull();
  });

  it('says when a race has no course', async () => {
    await renderRaceDetail(ride);

    expect(await screen.findByText('No course map yet')).toBeOnTheScreen();
  });
});

describe('Add custom race', () => {
  afterEach(() => jest.useRealTimers());

  async function renderFilledForm(date) {
    const app = await renderApp({ route: { name: 'RaceForm' } });
    await app.user.paste(await screen.findByLabelText('Race name'), 'Club Race');
    await pickDate(screen.getByRole('button', { name: /Race date/ }), date);
    return app;
  }

  it('saves the legs of a preset', async () => {
    const { server, user } = await renderFilledForm(getRelativeDate(30));

    await user.press(screen.getByRole('radio', { name: 'Triathlon' }));
    await user.press(screen.getByRole('radio', { name: 'Sprint' }));
    await user.press(screen.getByRole('button', { name: 'Add race' }));

    await waitFor(() =>
      expect(server.listRecords('plannedRace')).toMatchObject([
        {
          fields: {
            sport: 'tri',
            distanceKm: 25.75,
            disciplines: [{ km: 0.75 }, { km: 20 }, { km: 5 }],
          },
        },
      ]),
    );
  });

  it('reads a marathon goal of 3:30 as hours and minutes', async () => {
    const { server, user } = await renderFilledForm(getRelativeDate(30));

    await user.press(screen.getByRole('radio', { name: 'Marathon' }));
    await user.paste(screen.getByLabelText('Goal time (optional)'), '3:30');
    await user.press(screen.getByRole('button', { name: 'Add race' }));

    await waitFor(() =>
      expect(server.listRecords('plannedRace')).toMatchObject([
        { fields: { goalType: 'time', goalTimeSec: 12_600 } },
      ]),
    );
  });

  it('refuses a date in the past', async () => {
    const { user } = await renderFilledForm(getRelativeDate(0));
    // The picker offers no past date, but the form can stay open past midnight.
    jest.useFakeTimers({ advanceTimers: true, now: addDays(new Date(), 1) });
    await user.press(screen.getByRole('radio', { name: 'Marathon' }));

    await user.press(screen.getByRole('button', { name: 'Add race' }));

    expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
  });
});
