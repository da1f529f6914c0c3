import { addCalendarDays } from '@taperline/domain/dates';

/** A Sunday. */
export const TODAY = '2027-01-10';

export function getPlanDate(dayCount) {
  return addCalendarDays(TODAY, dayCount);
}

export function buildRun(km, weekCount, terrain = 'road') {
  return {
    date: getPlanDate(7 * weekCount),
    sport: 'run',
    disciplines: [{ sport: 'run', km, terrain }],
  };
}

/** `scale` is the fraction of the full distance. */
export function buildTriathlon(scale, weekCount) {
  const disciplines = [
    { sport: 'swim', km: 3.8 * scale },
    { sport: 'bike', km: 180 * scale },
    { sport: 'run', km: 42.2 * scale },
  ];
  return { date: getPlanDate(7 * weekCount), sport: 'tri', disciplines };
}

/** An intermediate runner with 18 weeks to a marathon. `profile` is merged into theirs. */
export function buildPlanRequest({ profile = {}, ...overrides } = {}) {
  return {
    today: TODAY,
    profile: { experience: 'intermediate', weeklyHours: 9, ...profile },
    race: buildRun(42.195, 18),
    goal: { type: 'finish' },
    availableDays: [2, 3, 4, 6, 7],
    longSessionDay: 7,
    recent: { weeklyHours: 6, longestRunMin: 100, longestRideMin: 180 },
    ...overrides,
  };
}
