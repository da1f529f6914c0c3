import { getTrailingRange } from '@taperline/domain/dates';
import { listLibrarySessions } from '@taperline/domain/plans';
import { listDistinctWorkouts, type WorkoutTemplate } from '@taperline/domain/workouts';
import type { Loadable } from '@/components/common';
import { useProfile, useToday, useZoneSettings } from '@/hooks';
import { useWorkouts } from '@/hooks/useWorkouts';
import type { TemplateSource } from './templateSources';

const HISTORY_DAY_COUNT = 183;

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
