import { greatest, mode } from 'd3-array';
import { isRaceOpen, listSports } from '../races';
import {
  MAX_DURATION_SEC,
  type FieldsOf,
  type LegSport,
  type RaceSport,
  type SportEffort,
} from '../records';
import type { CourseLeg } from './courseLegs';
import { getEquivalentEffort, listEffortTypes } from './efforts';
import type { PacingContext } from './pacingContext';
import { pacingSettingsSchema, type PacingSettings } from './planRace';
import { suggestEfforts } from './suggestedEfforts';
import type { PacingResult } from './types';

export type SavedPacingPlan = Omit<FieldsOf<'pacingPlan'>, 'plannedRaceId'>;

const DEFAULT_TRANSITION_SEC: Record<RaceSport, number> = {
  run: 0,
  bike: 0,
  tri: 180,
  multisport: 90,
  swimrun: 25,
};

const DEFAULT_SETTINGS = pacingSettingsSchema.cast({});

function findMainSport(legs: readonly CourseLeg[]): LegSport | undefined {
  return greatest(legs, (leg) => leg.totalKm)?.sport;
}

/** Returns the most frequent of `transitionSec`, or the sport's typical time when there is none. */
export function getUsualTransitionSec(sport: RaceSport, transitionSec: readonly number[]): number {
  return transitionSec.length > 0 ? mode(transitionSec) : DEFAULT_TRANSITION_SEC[sport];
}

/** Reads a plan that has only `effortType` and `effortValue` as the main sport's effort or the finish time. */
function readSettings(plan: SavedPacingPlan, legs: readonly CourseLeg[]): PacingSettings {
  const { effortType, effortValue, sportEfforts } = plan;
  const settings = pacingSettingsSchema.cast(plan, { stripUnknown: true });
  const sport = findMainSport(legs);
  if (sportEfforts.length > 0 || !sport) return settings;
  if (effortType === 'time' && listSports(legs).length > 1)
    return { ...settings, targetFinishSec: effortValue };
  return { ...settings, sportEfforts: [{ sport, effortType, effortValue }] };
}

/** Fits `plan` to the race's present legs: one effort for each sport, one transition between legs. */
export function resolveSettings(
  context: PacingContext,
  plan: SavedPacingPlan | null,
): PacingSettings {
  const { race, legs } = context;
  const sports = listSports(legs);
  const saved = plan ? readSettings(plan, legs) : DEFAULT_SETTINGS;
  const settings = {
    ...saved,
    targetFinishSec: sports.length > 1 ? saved.targetFinishSec : null,
    transitionSec: legs
      .slice(1)
      .map(
        (_, index) =>
          saved.transitionSec[index] ?? getUsualTransitionSec(race.sport, saved.transitionSec),
      ),
  };
  if (plan?.usesSuggestedEfforts && isRaceOpen(race))
    return { ...settings, sportEfforts: suggestEfforts(context, settings) };

  const savedEfforts = sports.map((sport) =>
    saved.sportEfforts.find(
      (effort) => effort.sport === sport && listEffortTypes(sport).includes(effort.effortType),
    ),
  );
  const sportEfforts = savedEfforts.every((effort) => effort !== undefined)
    ? savedEfforts
    : suggestEfforts(context, settings).map(
        (suggestion, index) => savedEfforts[index] ?? suggestion,
      );
  return { ...settings, sportEfforts };
}

export function createSavedPlan(
  legs: readonly CourseLeg[],
  settings: PacingSettings,
  result: PacingResult,
): SavedPacingPlan {
  const mainSport = findMainSport(legs);
  const mainEffort = settings.sportEfforts.find((effort) => effort.sport === mainSport);
  if (!mainEffort) throw new RangeError(`sportEfforts has no entry for "${mainSport}"`);
  return {
    ...settings,
    effortType: mainEffort.effortType,
    effortValue: mainEffort.effortValue,
    usesSuggestedEfforts: false,
    segments: result.segments.map(({ km, gradePct, timeSec }) => ({ km, gradePct, timeSec })),
    finishSec: Math.min(result.finishSec, MAX_DURATION_SEC),
  };
}

/** Stores no `sportEfforts`, so that a refresh cannot overwrite ones chosen on another phone. */
export function markAsSuggested(plan: SavedPacingPlan): SavedPacingPlan {
  return { ...plan, sportEfforts: [], usesSuggestedEfforts: true };
}

/** Engines differ in the last digits of `Math` functions, which must not make phones rewrite a plan. */
const TIME_TOLERANCE_SEC = 0.01;

export function hasSameTimes(first: SavedPacingPlan, second: SavedPacingPlan): boolean {
  const isClose = (a: number, b = NaN): boolean => Math.abs(a - b) < TIME_TOLERANCE_SEC;
  return (
    isClose(first.finishSec, second.finishSec) &&
    first.segments.length === second.segments.length &&
    first.segments.every((segment, index) =>
      isClose(segment.timeSec, second.segments[index]?.timeSec),
    )
  );
}

/** Returns the efforts that `result` runs at. A target finish scales them away from the saved ones. */
export function listEffectiveEfforts(
  { sportEfforts, targetFinishSec }: PacingSettings,
  result: PacingResult,
): SportEffort[] {
  if (targetFinishSec === null) return sportEfforts;
  return sportEfforts.map(({ sport, effortType }) =>
    getEquivalentEffort(result, sport, effortType),
  );
}
