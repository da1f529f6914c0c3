import { MAX_DRAWN_POINT_COUNT, type RawPoint } from '@taperline/domain/courses';
import type { SourcedCourse } from '@taperline/domain/pacing';
import { useState } from 'react';

export interface Drawing {
  points: readonly RawPoint[];
  hasChanges: boolean;
  /** Replaces the points as one step that can be undone. */
  setPoints: (points: readonly RawPoint[]) => void;
  updatePoint: (pointIndex: number, changes: Partial<RawPoint>) => void;
  undoChange: () => void;
  discardChanges: () => void;
}

const NO_POINTS: readonly RawPoint[] = [];

/** Holds a drawing and its history. It starts from `course` when that was itself drawn. */
export function useDrawing(course: SourcedCourse | null | undefined): Drawing {
  const [history, setHistory] = useState<(readonly RawPoint[])[]>([]);
  const isEditable = course?.source === 'drawn' && course.points.length <= MAX_DRAWN_POINT_COUNT;
  const points = history.at(-1) ?? (isEditable ? course.points : NO_POINTS);
  const setPoints = (nextPoints: readonly RawPoint[]): void => setHistory([...history, nextPoints]);
  return {
    points,
    hasChanges: history.length > 0,
    setPoints,
    updatePoint: (pointIndex, changes) =>
      setPoints(
        points.map((point, index) => (index === pointIndex ? { ...point, ...changes } : point)),
      ),
    undoChange: () => setHistory(history.slice(0, -1)),
    discardChanges: () => setHistory([]),
  };
}
