import type { Workout } from '@taperline/domain/records';
import { SportDisc } from '@/components/common';
import type { DragItem } from '@/components/drag';
import { useWorkoutActions } from '@/hooks/useWorkoutActions';

/** The id of each of the calendar's drop targets is its date. */
export function useWorkoutDragItem(workout: Workout): DragItem {
  const { moveWorkout } = useWorkoutActions();
  return {
    id: workout.id,
    title: workout.title,
    icon: <SportDisc sport={workout.sport} size={32} />,
    onDrop: (date) => moveWorkout(workout, date),
  };
}
