import {
  listCourseLegs,
  predictRace,
  resolveSettings,
  type PacingContext,
  type PacingSettings,
  type RacePrediction,
} from '@taperline/domain/pacing';
import type { PacingPlan, PlannedRace } from '@taperline/domain/records';
import { useMemo } from 'react';
import { combineLoadables, type Loadable } from '@/components/common';
import { useProfile } from './useProfile';
import { useRaceRecord, useRecords } from './useRecords';

export interface RacePacing extends PacingContext {
  race: PlannedRace;
  savedPlan: PacingPlan | null;
  /** The saved settings fitted to the present legs, or suggested ones. */
  settings: PacingSettings;
}

/** Loads everything that a prediction for `race` depends on. */
export function useRacePacing(race: PlannedRace): Loadable<RacePacing> {
  const athlete = useProfile();
  const records = combineLoadables({
    courses: useRecords('course', { where: { plannedRaceId: race.id } }),
    savedPlan: useRaceRecord('pacingPlan', race.id),
  });
  const { courses, savedPlan = null } = records.data ?? {};

  const data = useMemo(() => {
    if (!courses) return undefined;
    const context = {
      race,
      athlete,
      legs: listCourseLegs(race, courses, savedPlan?.flatLegCheckpoints),
    };
    return { ...context, savedPlan, settings: resolveSettings(context, savedPlan) };
  }, [race, athlete, courses, savedPlan]);
  return { ...records, data };
}

/**
 * Predicts `race` from its saved pacing plan, on its present courses and legs. `data` is null
 * when the race has no pacing plan.
 */
export function useRacePrediction(race: PlannedRace): Loadable<RacePrediction | null> {
  const source = useRacePacing(race);
  const pacing = source.data;
  const data = useMemo(
    () => pacing && pacing.savedPlan && predictRace(pacing, pacing.settings),
    [pacing],
  );
  return { ...source, data };
}
