import * as yup from 'yup';
import { pacingPlanFields } from '../records';
import type { CourseLeg } from './courseLegs';
import { planPacing } from './planPacing';
import type { PacingResult } from './types';

/** What the athlete chooses. The other fields of a `pacingPlan` record are derived from it. */
export const pacingSettingsSchema = yup
  .object(pacingPlanFields)
  .omit([
    'plannedRaceId',
    'effortType',
    'effortValue',
    'usesSuggestedEfforts',
    'segments',
    'finishSec',
  ]);
export type PacingSettings = yup.InferType<typeof pacingSettingsSchema>;

/** Runs `planPacing` on a race. `settings.sportEfforts` must cover the sport of every leg. */
export function planRace(
  legs: readonly CourseLeg[],
  settings: PacingSettings,
  weightKg?: number | null,
): PacingResult {
  const pacingLegs = legs.map(({ sport, terrain, course, totalKm, checkpoints }) => {
    const effort = settings.sportEfforts.find((candidate) => candidate.sport === sport);
    if (!effort) throw new RangeError(`sportEfforts has no entry for "${sport}"`);
    return { ...effort, terrain, course: { points: course?.points, totalKm, checkpoints } };
  });
  // In a race of one sport, that sport's time is the finish time, transitions included.
  const [firstEffort, secondEffort] = settings.sportEfforts;
  const isFinishTime = firstEffort?.effortType === 'time' && !secondEffort;
  const targetFinishSec = isFinishTime ? firstEffort.effortValue : settings.targetFinishSec;
  return planPacing({
    ...settings,
    legs: pacingLegs,
    weightKg,
    targetFinishSec,
    targetTimeScope: 'sport',
  });
}
