import { WORKOUT_SPORTS, type ActivitySport, type WorkoutSport } from '@taperline/domain/records';
import * as yup from 'yup';

export const optionalNumber = yup.number().nullable();
export const optionalText = yup.string().nullable();

/** A provider's codes for each sport. Any other code is `other`. */
export type SportCodes<Code> = Record<WorkoutSport, Code[]>;

export function findSport<Code>(sportCodes: SportCodes<Code>, code: Code): ActivitySport {
  return WORKOUT_SPORTS.find((sport) => sportCodes[sport].includes(code)) ?? 'other';
}
