import { describe, expect, it } from 'vitest';
import { alternateLegs, parseLegList } from '.';

const describeLegs = (legs) =>
  legs.map(({ sport, km }) => `${sport} ${Number(km.toFixed(4))}`).join(', ');

it.each([
  ['runFirst', 'run 6, swim 1, run 6, swim 1'],
  ['swimFirst', 'swim 1, run 6, swim 1, run 6'],
  ['runFirstAndLast', 'run 4, swim 1, run 4, swim 1, run 4'],
])('alternates equal legs in the order %s', (order, expected) => {
  expect(describeLegs(alternateLegs({ swimKm: 2, runKm: 12 }, 2, order))).toBe(expected);
});

describe('a list of legs', () => {
  it.each([
    '1200, 350, 2400',
    '\r\n1200\r\n\r\n350\r\n2400\r\n',
    'run 1.2 km, swim 350 m, run 2.4 km',
    'RUN 1,2 KM;SWIM 350M;RUN 2,4 KM',
    'Run 1: 1,200 m\nSwim 1: 350 m\nRun 2: 2,400 m',
    'Running 1\t1.200 km\nSwimming 1\t0.35 km\nRunning 2\t2.400 km',
    'run,1200\nswim,350\nrun,2400',
  ])('reads %j', (text) => {
    expect(describeLegs(parseLegList(text, 'metric').legs)).toBe('run 1.2, swim 0.35, run 2.4');
  });

  it('alternates from a named sport', () => {
    expect(describeLegs(parseLegList('swim 300, 900', 'metric').legs)).toBe('swim 0.3, run 0.9');
  });

  it('reads a bare number as yards in imperial', () => {
    expect(describeLegs(parseLegList('1 mi, 1000', 'imperial').legs)).toBe(
      'run 1.6093, swim 0.9144',
    );
  });

  it.each(['2.4', 'Run 1 200 m', 'kayak 300', '1200 350'])('reports the entry %j', (entry) => {
    expect(parseLegList(`500\n${entry}`, 'metric')).toEqual({ invalidEntry: entry });
  });
});
