import type { EnduranceSport, Phase } from '../../records';
import type { EventFamily } from '../event/eventType';
import type { SessionRole } from '../schedule/weekSlots';

/** A zone from 1 to 5, or the athlete's effort in the race. */
type Effort = 1 | 2 | 3 | 4 | 5 | 'race';

/** A part of a session, with either `sec` or `poolDistance`. */
export interface Segment {
  sec?: number;
  /** In metres, or in yards for imperial units, so that it is whole lengths of either pool. */
  poolDistance?: number;
  effort: Effort;
  /** True where pace and heart rate mislead, as on hills and in short efforts. */
  isByFeel?: boolean;
  note?: string;
}

export interface MainSet {
  work: Segment;
  /** Without it, the repeats join into one continuous step. */
  rest?: Segment;
  /** The repeats in the first and in the last week of a phase. */
  repeats: readonly [number, number];
  /** True when the easy remainder of the session comes before the set, and not after it. */
  isLate?: boolean;
}

interface TemplateBase {
  id: string;
  title: string;
  /** One sentence on why the session is in the plan. */
  rationale: string;
  /** Absent means every phase. */
  phases?: readonly Phase[];
}

export interface EnduranceTemplate extends TemplateBase {
  sport: EnduranceSport;
  /** `steady` replaces the quality roles for a beginner who wants to finish. */
  roles: readonly (SessionRole | 'steady' | 'runWalk')[];
  /** Absent means every family. */
  families?: readonly EventFamily[];
  isForHillyCourse?: boolean;
  /** Absent for a session at one easy effort. */
  mainSet?: MainSet;
  /** Shown on the session's easy step. */
  easyNote?: string;
}

export interface StrengthTemplate extends TemplateBase {
  sport: 'strength';
  /** Five exercises with 50 repetitions between them, which makes one set of each ten minutes. */
  exercises: readonly (readonly [name: string, reps: number])[];
}

export type SessionTemplate = EnduranceTemplate | StrengthTemplate;
