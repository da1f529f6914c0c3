import { bisector } from 'd3-array';
import { addCalendarDays } from '../../dates';
import type { PlanRequest, VerdictRemedy } from '../../records';
import { roundUpToStep } from '../arithmetic';
import { createPlanContext, type PlanContext } from '../planContext';
import { scheduleTraining } from '../schedule/buildSchedule';
import { listShortfalls } from '../schedule/floors';
import { FASTEST_CURVE_SHAPE } from '../schedule/searchSchedule';
import { buildVolumeCurve } from '../schedule/volumeCurve';

const EXTRA_WEEK_COUNTS = [0, 2, 4, 6, 8, 12, 16, 24, 36, 52];
const AMPLE_WEEK_COUNT = 52;
const SUFFICIENT_DAY_COUNT = 4;
/** Days after the long-session day, in the order in which they are added. */
const ADDED_DAY_OFFSETS = [0, 3, 5, 2];

function reachesFloors(request: PlanRequest, extraWeekCount: number): boolean {
  const date = addCalendarDays(request.race.date, 7 * extraWeekCount);
  const context = createPlanContext({ ...request, race: { ...request.race, date } });
  const { weeks } = scheduleTraining(context, buildVolumeCurve(context, FASTEST_CURVE_SHAPE));
  return listShortfalls(context, weeks).length === 0;
}

function addTrainingDays({ availableDays, longSessionDay }: PlanRequest): number[] {
  const addedDays = ADDED_DAY_OFFSETS.map((offset) => ((longSessionDay + offset - 1) % 7) + 1);
  return [...new Set([...availableDays, ...addedDays])].slice(0, SUFFICIENT_DAY_COUNT);
}

/**
 * Returns the changes that together let a plan reach the floors, found by planning again with
 * them, and then `shorter_race` as the alternative.
 */
export function listFloorRemedies({ request, demands }: PlanContext): VerdictRemedy[] {
  const remedies: VerdictRemedy[] = [];
  let changedRequest = request;

  const floorHours = roundUpToStep(demands.floorWeekMin) / 60;
  if (request.profile.weeklyHours < floorHours) {
    const weeklyHours = Math.ceil(floorHours);
    changedRequest = { ...changedRequest, profile: { ...request.profile, weeklyHours } };
    remedies.push({ code: 'more_hours', value: weeklyHours });
  }

  const hasFewDays = new Set(request.availableDays).size < SUFFICIENT_DAY_COUNT;
  if (hasFewDays && !reachesFloors(changedRequest, AMPLE_WEEK_COUNT)) {
    changedRequest = { ...changedRequest, availableDays: addTrainingDays(request) };
    remedies.push({ code: 'more_days', value: SUFFICIENT_DAY_COUNT });
  }

  const fitBisector = bisector((count: number) => Number(reachesFloors(changedRequest, count)));
  const extraWeekCount = EXTRA_WEEK_COUNTS[fitBisector.left(EXTRA_WEEK_COUNTS, 1)];
  if (extraWeekCount) remedies.push({ code: 'later_race', value: extraWeekCount });
  return [...remedies, { code: 'shorter_race' }];
}
