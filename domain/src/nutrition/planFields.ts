import type { FieldsOf, Nutrients } from '../records';
import { planNutrition } from './planNutrition';
import type { RaceTimeline } from './timeline';

export type NutritionPlanFields = FieldsOf<'nutritionPlan'>;

/** A smaller difference in time does not change a schedule of whole minutes noticeably. */
const TIMELINE_TOLERANCE_MIN = 0.5;

/** Returns `plan` with `changes` applied and `hourly` computed again. The edits are kept. */
export function revisePlan(
  plan: NutritionPlanFields,
  changes: Partial<NutritionPlanFields>,
): NutritionPlanFields {
  const revised = { ...plan, ...changes };
  const hourly = planNutrition(revised).hourly.map((row) => ({
    ...row,
    ...revised.hourEdits.find(({ hour }) => hour === row.hour),
    ...(!revised.usesCaffeine && { caffeineMg: 0 }),
  }));
  return { ...revised, hourly };
}

/** Returns `hourEdits` without the edit of `hour`. */
export function clearHourEdit(
  { hourEdits }: NutritionPlanFields,
  hour: number,
): NutritionPlanFields['hourEdits'] {
  return hourEdits.filter((edit) => edit.hour !== hour);
}

/** Returns `hourEdits` with `amounts` set for `hour`. Other amounts keep following the plan. */
export function mergeHourEdit(
  plan: NutritionPlanFields,
  hour: number,
  amounts: Partial<Nutrients>,
): NutritionPlanFields['hourEdits'] {
  const existingEdit = plan.hourEdits.find((edit) => edit.hour === hour);
  return [...clearHourEdit(plan, hour), { ...existingEdit, ...amounts, hour }];
}

function hasEdits({ hourEdits, addedItems, removedItems }: NutritionPlanFields): boolean {
  return hourEdits.length + addedItems.length + removedItems.length > 0;
}

function listTimelineEvents(timeline: RaceTimeline): { key: string; minute: number }[] {
  return [
    { key: 'finish', minute: timeline.durationMin },
    ...timeline.legs.map((leg) => ({
      key: `${leg.sport} ${leg.splits.at(-1)?.km}`,
      minute: leg.endMin,
    })),
    ...timeline.aidStations.map(({ name, minute }) => ({ key: name, minute })),
  ];
}

export function areTimelinesEquivalent(first: RaceTimeline, second: RaceTimeline): boolean {
  const firstEvents = listTimelineEvents(first);
  const secondEvents = listTimelineEvents(second);
  return (
    firstEvents.length === secondEvents.length &&
    firstEvents.every(({ key, minute }, index) => {
      const other = secondEvents[index];
      return other?.key === key && Math.abs(other.minute - minute) < TIMELINE_TOLERANCE_MIN;
    })
  );
}

export interface ReconciledPlan {
  plan: NutritionPlanFields;
  /** The current timeline when `plan` is edited and still uses an older one; otherwise null. */
  pendingTimeline: RaceTimeline | null;
}

/**
 * A plan without edits follows `timeline`. An edited plan keeps its own until it is revised.
 * `hourly` is always computed again, as sync may have merged settings from two phones.
 */
export function reconcilePlan(plan: NutritionPlanFields, timeline: RaceTimeline): ReconciledPlan {
  if (!hasEdits(plan)) return { plan: revisePlan(plan, timeline), pendingTimeline: null };
  const pendingTimeline = areTimelinesEquivalent(plan, timeline) ? null : timeline;
  return { plan: revisePlan(plan, {}), pendingTimeline };
}
