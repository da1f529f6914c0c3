import { sum } from 'd3-array';
import type { LegSport, PlannedRace, RaceLeg, RaceSport } from '../records';
import type { CatalogueRace } from './catalogueRace';
import { findNearestPreset } from './presets';

const LENGTH_TOLERANCE = 0.05;

export type RaceFormat = Pick<PlannedRace, 'sport' | 'distanceKm' | 'disciplines'>;

/** Returns the total of `legs`, rounded to 0.1 m to remove floating-point residue. */
export function sumLegDistances(legs: readonly Pick<RaceLeg, 'km'>[]): number {
  return Number(sum(legs, (leg) => leg.km).toFixed(4));
}

/** Returns whether two lengths can describe one course. Traced lines run a few percent off. */
export function areLengthsSimilar(km: number, officialKm: number): boolean {
  return Math.abs(km - officialKm) <= LENGTH_TOLERANCE * officialKm;
}

export function isSingleSport(sport: RaceSport): sport is 'run' | 'bike' {
  return sport === 'run' || sport === 'bike';
}

/**
 * Returns the legs of `race`, at least one. When `disciplines` is empty, a race of several sports
 * gets the legs of the nearest preset, scaled to `distanceKm`.
 */
export function getRaceLegs(race: RaceFormat): RaceLeg[] {
  if (race.disciplines.length > 0) return race.disciplines;
  if (isSingleSport(race.sport)) return [{ sport: race.sport, km: race.distanceKm }];
  const { legs } = findNearestPreset(race.sport, race.distanceKm);
  const scale = race.distanceKm / sumLegDistances(legs);
  return legs.map((leg) => ({ ...leg, km: leg.km * scale }));
}

/** Returns whether `getRaceLegs(race)` holds one total per sport instead of the legs in order. */
export function hasLegTotals(race: RaceFormat & Pick<PlannedRace, 'legsAreTotals'>): boolean {
  return race.disciplines.length > 0 ? race.legsAreTotals : race.sport === 'swimrun';
}

/** Returns the total distance of each sport, in order of first appearance. */
export function sumLegsBySport(legs: readonly RaceLeg[]): { sport: LegSport; km: number }[] {
  return listSports(legs).map((sport) => ({
    sport,
    km: sumLegDistances(legs.filter((leg) => leg.sport === sport)),
  }));
}

/** Returns the published ascent, else the measured one if every land leg has a course, else null. */
export function getRaceAscentM(
  race: RaceFormat & Pick<CatalogueRace, 'ascentM' | 'courses'>,
): number | null {
  if (race.ascentM !== null) return race.ascentM;
  const isFullyMeasured = getRaceLegs(race).every(
    (leg, index) =>
      leg.sport === 'swim' || race.courses.some((course) => course.legIndex === index),
  );
  // A course without elevations measures 0, which means unknown.
  const measuredM = sum(race.courses, (course) => course.ascentM);
  return isFullyMeasured && measuredM > 0 ? measuredM : null;
}

/** Returns each sport of `legs` once, in order of first appearance. */
export function listSports(legs: readonly { sport: LegSport }[]): LegSport[] {
  return [...new Set(legs.map((leg) => leg.sport))];
}
