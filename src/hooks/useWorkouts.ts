import type { UseQueryResult } from '@tanstack/react-query';
import type { CalendarDay } from '@taperline/domain/calendar';
import type { DateRange } from '@taperline/domain/dates';
import type { RecordKind, Workout } from '@taperline/domain/records';
import {
  findWorkout,
  listVisibleWorkouts,
  readCalendarDays,
  readTrainingLog,
  type StoredTrainingLog,
} from '@/db/trainingQueries';
import { useRecordQuery } from './useRecords';
import { useScreenQuery } from './useScreenQuery';

const ESTIMATE_KINDS: RecordKind[] = ['workout', 'profile', 'zone'];
export const WORKOUT_KINDS: RecordKind[] = [...ESTIMATE_KINDS, 'trainingPlan', 'plannedRace'];
export const TRAINING_KINDS: RecordKind[] = [...WORKOUT_KINDS, 'activity'];

/** `data` is null when `id` is null or the workout is absent or deleted. */
export function useWorkout(id: string | null): UseQueryResult<Workout | null> {
  return useRecordQuery({
    queryKey: ['workout', id],
    kinds: ESTIMATE_KINDS,
    read: async (store) => (id === null ? null : findWorkout(store, id)),
  });
}

/** The workouts that the calendar shows in `range`, in date order. */
export function useWorkouts(range: DateRange): UseQueryResult<Workout[]> {
  return useScreenQuery({
    queryKey: ['visibleWorkouts', range],
    kinds: WORKOUT_KINDS,
    read: (store) => listVisibleWorkouts(store, range),
  });
}

/** The visible workouts and the activities of `range`, for the functions of `domain/load`. */
export function useTrainingLog(range: DateRange): UseQueryResult<StoredTrainingLog> {
  return useScreenQuery({
    queryKey: ['trainingLog', range],
    kinds: TRAINING_KINDS,
    read: (store) => readTrainingLog(store, range),
  });
}

export function useCalendarDays(range: DateRange): UseQueryResult<CalendarDay[]> {
  return useScreenQuery({
    queryKey: ['calendarDays', range],
    kinds: TRAINING_KINDS,
    read: (store) => readCalendarDays(store, range),
  });
}
