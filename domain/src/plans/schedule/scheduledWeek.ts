import type { PlacedSlot } from './slotDays';
import type { CalendarWeek } from './trainingDays';

export interface Session extends PlacedSlot {
  durationMin: number;
}

/** `longSession` weeks have the longest and the event-specific long sessions. */
export type WeekEmphasis = 'longSession' | 'volume' | 'recovery' | 'taper';

/** A week whose sessions have their days and durations, but no steps yet. */
export interface ScheduledWeek {
  calendar: CalendarWeek;
  emphasis: WeekEmphasis;
  /** The most important first. */
  sessions: Session[];
  /** Includes the workouts kept from an earlier plan. */
  totalMin: number;
}
