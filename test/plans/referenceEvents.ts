/**
 * The reference figures of the plan rules, kept apart from the generator's own tables so that a
 * mistake there fails the tests. A row is `[km, floor hours, floor ride minutes, floor run
 * minutes, ...top hours by experience]`.
 */
const SPRINT = [25.75, 3, 60, 35, 5, 8, 11];
const HALF_TRIATHLON = [113, 7, 180, 90, 10, 13, 16];
const FULL_TRIATHLON = [226, 10, 270, 120, 14, 17, 20];
const TRIATHLON_ROWS = [SPRINT, [51.5, 5, 100, 60, 7, 10, 14], HALF_TRIATHLON, FULL_TRIATHLON];
const SWIMRUN_ROWS = [
  [15, 4, 0, 60, 6, 8, 10],
  [35, 7, 0, 120, 9, 12, 15],
];

const ROWS_BY_SPORTS = {
  run: [
    [5, 1.5, 0, 35, 3, 6, 9],
    [10, 2.5, 0, 60, 4, 7, 10],
    [21.0975, 3.5, 0, 100, 5, 8, 12],
    [42.195, 5.5, 0, 150, 7.5, 10, 14],
    [50, 6, 0, 210, 8, 12, 15],
    [80, 6, 0, 210, 8, 12, 15],
    [100, 9, 0, 270, 11, 14, 18],
  ],
  bike: [
    [40, 3, 75, 0, 5, 8, 12],
    [160, 6, 210, 0, 8, 12, 16],
  ],
  'bike,run': [SPRINT, [55, 4.5, 100, 60, 7, 11, 13], HALF_TRIATHLON, FULL_TRIATHLON],
  'bike,run,swim': TRIATHLON_ROWS,
  'bike,swim': TRIATHLON_ROWS,
  'run,swim': SWIMRUN_ROWS,
  swim: [
    [2, 2, 0, 0, 3, 5, 7],
    [10, 4, 0, 0, 6, 8, 10],
  ],
};

function roundUpMinutes(minutes) {
  return Math.ceil(Number(minutes.toFixed(6)));
}

function interpolateRow(rows, km) {
  const upperIndex = rows.findIndex(([rowKm]) => rowKm >= km);
  if (upperIndex <= 0) return rows.at(upperIndex);
  const [lower, upper] = rows.slice(upperIndex - 1);
  const fraction = (km - lower[0]) / (upper[0] - lower[0]);
  return lower.map((value, index) => value + (upper[index] - value) * fraction);
}

export function getReferenceEvent({ disciplines }, experienceIndex) {
  const trainableLegs = disciplines.filter((leg) => leg.sport !== 'other');
  const legs = trainableLegs.length > 0 ? trainableLegs : disciplines;
  const sports =
    trainableLegs.length > 0 ? [...new Set(legs.map((leg) => leg.sport))].sort() : ['bike', 'run'];
  const km = legs.reduce((total, leg) => total + leg.km, 0);
  const [, floorHours, rideMin, runMin, ...topHours] = interpolateRow(
    ROWS_BY_SPORTS[sports.join()],
    km,
  );
  const isRoadRace = !legs.some((leg) => leg.sport === 'run' && leg.terrain === 'trail');
  return {
    sports,
    isRoadRace,
    topWeekMin: topHours[experienceIndex] * 60,
    floorWeekMin: roundUpMinutes(floorHours * 60),
    floorSessionMin: {
      bike: sports.includes('bike') ? roundUpMinutes(rideMin) : 0,
      // The limit of rule 10 takes precedence over the floor of a road ultra.
      run: sports.includes('run')
        ? Math.min(roundUpMinutes(runMin), isRoadRace ? 210 : Infinity)
        : 0,
    },
  };
}
