import { listOtherRaces, toPlanRace, type GeneratedPlan } from '@taperline/domain/plans';
import type { PlannedRace, PlanRace, PlanRequest } from '@taperline/domain/records';
import { sum } from 'd3-array';
import type { RecordStore } from '@/db';
import type { HttpClient } from './http';
import { requestPlan } from './plansApi';

/** The part of a request that comes from the athlete, and not from their stored races. */
export type PlanInputs = Pick<
  PlanRequest,
  'today' | 'profile' | 'goal' | 'availableDays' | 'longSessionDay' | 'recent' | 'breaks'
>;

/** A generated plan that is not saved yet. */
export interface PlanDraft {
  race: PlannedRace;
  request: PlanRequest;
  plan: GeneratedPlan;
}

interface PlanServices {
  http: HttpClient;
  store: RecordStore;
}

/** Takes the ascent from the race's courses when the race publishes none. */
async function readPlanRace(store: RecordStore, race: PlannedRace): Promise<PlanRace> {
  if (race.ascentM !== null) return toPlanRace(race);
  const courses = await store.listRecords('course', { where: { plannedRaceId: race.id } });
  return { ...toPlanRace(race), ascentM: sum(courses, (course) => course.ascentM) || null };
}

export async function draftPlans(
  { http, store }: PlanServices,
  race: PlannedRace,
  inputs: PlanInputs,
): Promise<[PlanDraft, ...PlanDraft[]]> {
  const races = await store.listRecords('plannedRace', { orderBy: 'date' });
  const request = {
    ...inputs,
    race: await readPlanRace(store, race),
    otherRaces: listOtherRaces(race, races, inputs.today),
  };
  return [{ race, request, plan: await requestPlan(http, request) }];
}
