import type { PlacedSlot } from './slotDays';
import type { CalendarWeek } from './trainingDays';

export interface Session extends PlacedSlot {
  durationMin: number;
}

/** A week whose sessions have their days and durations, but no steps yet. */
export interface ScheduledWeek {
  calendar: CalendarWeek;
  isRecovery: boolean;
  /** The most important first. */
  sessions: Session[];
  /** Includes the workouts kept from an earlier plan. */
  totalMin: number;
}
