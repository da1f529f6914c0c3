export const SAMPLE_RACE = {
  name: 'City Marathon',
  date: '2030-04-15',
  sport: 'run',
  distanceKm: 42.195,
} as const;

export const SAMPLE_WORKOUT = {
  date: '2030-01-07',
  sport: 'run' as const,
  title: 'Easy run',
  steps: [{ type: 'interval' as const, durationSec: 3600, target: { zone: 2 } }],
  estDurationMin: 60,
  estLoad: 49,
};

export const SAMPLE_FUEL_PRODUCT = {
  name: 'Gel',
  carbG: 25,
  fluidMl: 0,
  sodiumMg: 50,
  caffeineMg: 0,
};
