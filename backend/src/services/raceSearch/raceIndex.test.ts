import { formatRaceCursor } from '@taperline/domain/races';
import { foldWords } from '@taperline/domain/text';
import { sort } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { RaceIndex } from './raceIndex';

const LIMIT = 4;

const id = fc.constantFrom(...'0123456789abcdef');
const date = fc.constantFrom('2040-01-01', '2040-01-02', '2040-02-01');
const sport = fc.constantFrom('run', 'bike');
const country = fc.constantFrom('SE', 'NO');
const defineText = (maxLength) => fc.string({ unit: fc.constantFrom(...'ab '), maxLength });

const write = fc.record({
  race: fc.record({ id, date, sport, country, searchText: defineText(10) }),
  isRemoval: fc.constantFrom(false, false, false, true),
});
const search = fc.record(
  {
    q: defineText(5),
    sport,
    country,
    from: date,
    to: date,
    cursor: fc.record({ id, date }).map(formatRaceCursor),
  },
  { requiredKeys: [] },
);

function scanRaces(races, { q = '', sport, country, from, to, cursor }) {
  return sort(races, formatRaceCursor)
    .filter((race) => foldWords(q).every((word) => race.searchText.includes(word)))
    .filter((race) => race.sport === (sport ?? race.sport))
    .filter((race) => race.country === (country ?? race.country))
    .filter((race) => race.date >= (from ?? race.date) && race.date <= (to ?? race.date))
    .filter((race) => formatRaceCursor(race) > (cursor ?? ''))
    .slice(0, LIMIT);
}

it('finds the same races as a full scan, after any additions and removals', () => {
  const writes = fc.array(write, { minLength: 10, maxLength: 40 });
  const property = fc.property(writes, search, (generatedWrites, generatedSearch) => {
    const index = new RaceIndex();
    const racesById = new Map();
    for (const { race, isRemoval } of generatedWrites) {
      index.removeRace(race.id);
      racesById.delete(race.id);
      if (isRemoval) continue;
      index.addRace(race);
      racesById.set(race.id, race);
    }

    expect(index.findRaces(generatedSearch, LIMIT)).toMatchObject(
      scanRaces(racesById.values(), generatedSearch),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
