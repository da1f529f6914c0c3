import { getTrailingRange } from '@taperline/domain/dates';
import { listLibrarySessions } from '@taperline/domain/plans';
import type { Workout } from '@taperline/domain/records';
import type { WorkoutTemplate } from '@taperline/domain/workouts';
import { groups, reverse } from 'd3-array';
import type { Loadable } from '@/components/common';
import { useProfile, useToday, useZoneSettings } from '@/hooks';
import { useWorkouts } from '@/hooks/useWorkouts';
import type { TemplateSource } from './templateSources';

const HISTORY_DAY_COUNT = 183;

/** Keeps the latest of each set of identical workouts, latest first. */
function listDistinctWorkouts(workouts: readonly Workout[]): Workout[] {
  const identicalGroups = groups(reverse(workouts), ({ sport, title, steps }) =>
    JSON.stringify([sport, title, steps]),
  );
  return identicalGroups.flatMap(([, group]) => group.slice(0, 1));
}

export function useTemplates(source: TemplateSource): Loadable<WorkoutTemplate[]> {
  const settings = useZoneSettings();
  const { units } = useProfile();
  const {
    data: workouts,
    isError,
    refetch,
  } = useWorkouts(getTrailingRange(useToday(), HISTORY_DAY_COUNT));
  const data =
    source === 'library'
      ? listLibrarySessions(settings, units)
      : workouts && listDistinctWorkouts(workouts);
  return { data, isError, refetch };
}
