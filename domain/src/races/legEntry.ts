import { range } from 'd3-array';
import { MAX_LEG_COUNT, type LegSport, type RaceLeg, type UnitSystem } from '../records';
import { parseQuantity } from '../units';
import { sumLegDistances } from './legs';

export const MAX_SWIM_COUNT = Math.floor((MAX_LEG_COUNT - 1) / 2);

export const SWIMRUN_ORDERS = ['runFirst', 'swimFirst', 'runFirstAndLast'] as const;
export type SwimrunOrder = (typeof SWIMRUN_ORDERS)[number];

export interface SwimrunTotals {
  swimKm: number;
  runKm: number;
  runTerrain: RaceLeg['terrain'];
}

export function getSwimrunTotals(legs: readonly RaceLeg[]): SwimrunTotals {
  const runs = legs.filter((leg) => leg.sport === 'run');
  return {
    swimKm: sumLegDistances(legs.filter((leg) => leg.sport === 'swim')),
    runKm: sumLegDistances(runs),
    runTerrain: runs[0]?.terrain,
  };
}

/** Divides `totals` into equal legs that alternate. */
export function alternateLegs(
  { swimKm, runKm, runTerrain }: SwimrunTotals,
  swimCount: number,
  order: SwimrunOrder,
): RaceLeg[] {
  const runCount = order === 'runFirstAndLast' ? swimCount + 1 : swimCount;
  const swimParity = order === 'swimFirst' ? 0 : 1;
  return range(swimCount + runCount).map((index) =>
    index % 2 === swimParity
      ? { sport: 'swim', km: swimKm / swimCount }
      : { sport: 'run', km: runKm / runCount, terrain: runTerrain },
  );
}

export type LegListResult = { legs: RaceLeg[] } | { invalidEntry: string };

/** These bounds decide whether `1,200 m` and `1.200 km` have a decimal or a thousands separator. */
const MIN_LEG_KM = 0.01;
const MAX_LEG_KM = 500;

const ENTRY_SEPARATOR = /[\n;]|,\s|,(?=[a-z])|(?<=[a-z]),/i;
/** An optional sport, then an optional ordinal as in `Swim 3:`, then the distance. */
const ENTRY_PATTERN = /^(?:(swim|bike|run)[a-z]*(?:\s*\d+\s*[:\t])?[\s:]*)?(.*)$/is;
/** `Run 1 200 m` is either run 1 of 200 m or a run of 1,200 m. */
const SPACED_DIGITS_PATTERN = /\d\s+\d/;

function parseLegKm(text: string, system: UnitSystem): number | null {
  if (SPACED_DIGITS_PATTERN.test(text)) return null;
  const shortUnitKms = parseQuantity(text, 'swimDistance', system).map((metres) => metres / 1000);
  const candidates =
    shortUnitKms.length > 0 ? shortUnitKms : parseQuantity(text, 'distance', system);
  return candidates.find((km) => km >= MIN_LEG_KM && km <= MAX_LEG_KM) ?? null;
}

/**
 * Parses a typed or pasted list such as `run 1.2 km, swim 350, 2400`. A distance with no unit is in
 * metres or yards, and an entry with no sport alternates run and swim, starting with a run.
 */
export function parseLegList(
  text: string,
  system: UnitSystem,
  runTerrain?: RaceLeg['terrain'],
): LegListResult {
  const entries = text
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter(Boolean);
  const legs: RaceLeg[] = [];
  let sport: LegSport = 'run';
  for (const entry of entries) {
    const [, sportName, distanceText = ''] = ENTRY_PATTERN.exec(entry) ?? [];
    if (sportName) sport = sportName.toLowerCase() as LegSport;
    // A spreadsheet's row, `swim;350`, has its sport and its distance in separate entries.
    if (distanceText === '') continue;
    const km = parseLegKm(distanceText, system);
    if (km === null) return { invalidEntry: entry };
    legs.push(sport === 'run' ? { sport, km, terrain: runTerrain } : { sport, km });
    sport = sport === 'run' ? 'swim' : 'run';
  }
  return { legs };
}
