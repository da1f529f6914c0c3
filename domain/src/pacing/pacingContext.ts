import type { FieldsOf } from '../records';
import type { CourseLeg } from './courseLegs';
import type { Athlete } from './endurance';

/** Everything but the athlete's settings that a prediction depends on. */
export interface PacingContext {
  race: FieldsOf<'plannedRace'>;
  legs: CourseLeg[];
  athlete: Athlete;
}
