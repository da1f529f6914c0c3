import { describe, expect, it } from 'vitest';
import { getRaceLegs, hasLegTotals, sumLegDistances, sumLegsBySport } from './legs';

describe('getRaceLegs', () => {
  it('returns the listed disciplines', () => {
    const disciplines = [{ sport: 'run', km: 50, terrain: 'trail' }];
    expect(getRaceLegs({ sport: 'run', distanceKm: 50, disciplines })).toEqual(disciplines);
  });

  it('returns one leg for a single-sport race without disciplines', () => {
    expect(getRaceLegs({ sport: 'bike', distanceKm: 120, disciplines: [] })).toEqual([
      { sport: 'bike', km: 120 },
    ]);
  });

  it('returns the legs of the nearest preset for a triathlon without disciplines', () => {
    const legs = getRaceLegs({ sport: 'tri', distanceKm: 51.5, disciplines: [] });
    expect(legs.map((leg) => leg.km)).toEqual([1.5, 40, 10]);
  });

  it('scales preset legs to the race distance', () => {
    const legs = getRaceLegs({ sport: 'tri', distanceKm: 100, disciplines: [] });
    expect(sumLegDistances(legs)).toBe(100);
  });
});

it('treats the legs of a swimrun without disciplines as totals', () => {
  const race = { sport: 'swimrun', distanceKm: 40, disciplines: [], legsAreTotals: false };
  expect(hasLegTotals(race)).toBe(true);
});

it('sums the two runs of a duathlon', () => {
  const legs = getRaceLegs({ sport: 'multisport', distanceKm: 55, disciplines: [] });
  expect(sumLegsBySport(legs)).toEqual([
    { sport: 'run', km: 15 },
    { sport: 'bike', km: 40 },
  ]);
});
