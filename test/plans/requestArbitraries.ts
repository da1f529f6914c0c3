import { addCalendarDays } from '@taperline/domain/dates';
import fc from 'fast-check';
import catalogue from '../../backend/catalogue/races.json';
import { getReferenceEvent } from './referenceEvents';

export const CATALOGUE_EVENTS = catalogue.map(({ sport, disciplines, ascentM }) => ({
  sport,
  disciplines,
  ascentM,
}));

function buildEvent(sport, legs, terrain = 'road') {
  return { sport, disciplines: legs.map(([legSport, km]) => ({ sport: legSport, km, terrain })) };
}

const integerBetween = (min, max) => fc.noBias(fc.integer({ min, max }));
const optionalValue = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });

const eventArbitrary = fc.oneof(
  fc.constantFrom(...CATALOGUE_EVENTS),
  fc
    .tuple(
      fc.oneof(
        fc.constantFrom(1.609, 5, 10, 21.0975, 42.195, 50, 100),
        integerBetween(3, 60),
        integerBetween(3, 170),
      ),
      fc.constantFrom('road', 'trail'),
    )
    .map(([km, terrain]) => buildEvent('run', [['run', km]], terrain)),
  fc
    .oneof(
      fc.constantFrom(0.5, 1),
      integerBetween(3, 50).map((tenths) => tenths / 10),
    )
    .chain((scale) =>
      fc.constantFrom(
        buildEvent('tri', [
          ['swim', 1.5 * scale],
          ['bike', 40 * scale],
          ['run', 10 * scale],
        ]),
        buildEvent('multisport', [
          ['run', 10 * scale],
          ['bike', 40 * scale],
          ['run', 5 * scale],
        ]),
        buildEvent(
          'swimrun',
          [
            ['run', 12 * scale],
            ['swim', 3 * scale],
          ],
          'trail',
        ),
        buildEvent('bike', [['bike', 60 * scale]]),
        buildEvent('multisport', [
          ['swim', scale],
          ['bike', 40 * scale],
        ]),
        buildEvent('multisport', [
          ['swim', 2 * scale],
          ['other', 10 * scale],
        ]),
        buildEvent('multisport', [['other', 30 * scale]]),
      ),
    ),
);

const profileArbitrary = fc.record({
  experience: fc.constantFrom('beginner', 'intermediate', 'advanced'),
  weeklyHours: fc.oneof(integerBetween(1, 25), integerBetween(1, 12), fc.constantFrom(1, 2, 25)),
  thresholdPaceSecPerKm: optionalValue(integerBetween(120, 900)),
  swimThresholdPaceSecPerKm: optionalValue(integerBetween(450, 3000)),
  ftpW: optionalValue(integerBetween(30, 700)),
  thresholdHr: optionalValue(integerBetween(80, 230)),
});

const recentArbitrary = fc.record({
  weeklyHours: fc.oneof(
    fc.constantFrom(0, 3, 4),
    integerBetween(0, 80).map((tenths) => tenths / 10),
    integerBetween(0, 30),
  ),
  longestRunMin: optionalValue(
    fc.oneof(fc.constant(0), integerBetween(0, 120), integerBetween(0, 400)),
  ),
  longestRideMin: optionalValue(fc.oneof(fc.constant(0), integerBetween(0, 500))),
});

/** Any valid request without other races or breaks, with the edge cases over-represented. */
export const requestArbitrary = fc
  .record({
    todayIndex: integerBetween(0, 1500),
    daysToRace: fc.oneof(
      { weight: 6, arbitrary: integerBetween(0, 35) },
      { weight: 6, arbitrary: integerBetween(28, 84) },
      { weight: 7, arbitrary: integerBetween(84, 200) },
      { weight: 1, arbitrary: integerBetween(200, 731) },
    ),
    event: eventArbitrary,
    profile: profileArbitrary,
    goalPaceSecPerKm: optionalValue(integerBetween(90, 700)),
    days: integerBetween(1, 7).chain((count) =>
      fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: count, maxLength: count }),
    ),
    recent: optionalValue(recentArbitrary),
  })
  .map(({ todayIndex, daysToRace, event, profile, goalPaceSecPerKm, days, recent }) => {
    const today = addCalendarDays('2027-01-01', todayIndex);
    const km = event.disciplines.reduce((total, leg) => total + leg.km, 0);
    return {
      today,
      profile,
      race: { ...event, date: addCalendarDays(today, daysToRace) },
      goal: goalPaceSecPerKm
        ? { type: 'time', timeSec: Math.round(goalPaceSecPerKm * km) }
        : { type: 'finish' },
      availableDays: days,
      longSessionDay: days[0],
      recent,
    };
  });

/** Requests with the least time, days, hours and starting point that must reach the floors. */
export const floorRequestArbitrary = fc
  .tuple(
    requestArbitrary,
    fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4, maxLength: 4 }),
  )
  .map(([request, availableDays]) => {
    const { floorWeekMin, floorSessionMin } = getReferenceEvent(request.race, 0);
    return {
      ...request,
      profile: { ...request.profile, weeklyHours: Math.ceil(floorWeekMin / 30) / 2 },
      race: { ...request.race, date: addCalendarDays(request.today, 16 * 7) },
      availableDays,
      longSessionDay: availableDays[0],
      recent: {
        weeklyHours: (0.75 * floorWeekMin) / 60,
        longestRunMin: 0.6 * floorSessionMin.run,
        longestRideMin: 0.6 * floorSessionMin.bike,
      },
    };
  });

/** Requests of 16 to 30 weeks with another race inside the plan. */
export const seasonRequestArbitrary = fc
  .tuple(
    requestArbitrary,
    integerBetween(112, 210),
    eventArbitrary,
    integerBetween(1, 112),
    fc.constantFrom('A', 'B', 'C'),
  )
  .map(([request, daysToRace, event, daysBefore, priority]) => ({
    ...request,
    race: { ...request.race, date: addCalendarDays(request.today, daysToRace) },
    otherRaces: [
      { ...event, priority, date: addCalendarDays(request.today, daysToRace - daysBefore) },
    ],
  }));

/** Requests that continue an earlier plan, with a break that ends from a week ago to a month ahead. */
export const adjustmentRequestArbitrary = fc
  .tuple(
    requestArbitrary,
    integerBetween(0, 100),
    fc.constantFrom('illness', 'travel', 'missed'),
    integerBetween(-7, 30),
    integerBetween(0, 35),
  )
  .map(([request, daysSincePlanning, reason, lastDay, extraDayCount]) => ({
    ...request,
    firstPlannedOn: addCalendarDays(request.today, -daysSincePlanning),
    breaks: [
      {
        reason,
        from: addCalendarDays(request.today, lastDay - extraDayCount),
        to: addCalendarDays(request.today, lastDay),
      },
    ],
  }));
