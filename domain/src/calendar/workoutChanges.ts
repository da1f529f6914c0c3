import { countDaysBetween, type CalendarDate } from '../dates';
import { applyFieldDefaults, type FieldsOf, type Workout } from '../records';

function isHardWorkout({ purpose, status }: Workout): boolean {
  return purpose === 'hard' && status !== 'skipped';
}

/** If `workout` is hard, returns another hard workout within one day of `date`. */
export function findAdjacentHardWorkout(
  workout: Workout,
  date: CalendarDate,
  otherWorkouts: readonly Workout[],
): Workout | undefined {
  if (!isHardWorkout(workout)) return undefined;
  return otherWorkouts.find(
    (other) =>
      other.id !== workout.id &&
      isHardWorkout(other) &&
      Math.abs(countDaysBetween(date, other.date)) <= 1,
  );
}

export function buildMoveFields(
  workout: Workout,
  date: CalendarDate,
): Pick<Workout, 'date' | 'isEdited'> {
  return { date, isEdited: workout.planId !== null };
}

/** A copy belongs to no plan and is still to do. */
export function buildCopyFields(workout: Workout): FieldsOf<'workout'> {
  const { date, sport, title, steps, estDurationMin, estLoad, purpose, note } = workout;
  return applyFieldDefaults('workout', {
    date,
    sport,
    title,
    steps,
    estDurationMin,
    estLoad,
    purpose,
    note,
  });
}
