import {
  convertToPlanRace,
  getFirstPlanningDate,
  listCurrentBreaks,
  listKeptWorkouts,
  listOtherRaces,
  type GeneratedPlan,
} from '@taperline/domain/plans';
import type { PlannedRace, PlanRace, PlanRequest } from '@taperline/domain/records';
import { sum } from 'd3-array';
import { randomUUID } from 'expo-crypto';
import type { RecordStore } from '@/db';
import { findActivePlan, listCurrentRaceWorkouts, listOverlappingPlans } from '@/db/planQueries';
import type { HttpClient } from './http';
import { requestPlan } from './plansApi';

/** The part of a request that comes from the athlete, and not from their stored races. */
export type PlanInputs = Pick<
  PlanRequest,
  'today' | 'profile' | 'goal' | 'availableDays' | 'longSessionDay' | 'recent' | 'breaks'
>;

/** A generated plan that is not saved yet. */
export interface PlanDraft {
  planId: string;
  race: PlannedRace;
  request: PlanRequest;
  plan: GeneratedPlan;
}

/** The requested plan, then the plans of later races that have to move for it. */
export type PlanDrafts = [PlanDraft, ...PlanDraft[]];

interface PlanServices {
  http: HttpClient;
  store: RecordStore;
}

/** Takes the ascent from the race's courses when the race publishes none. */
async function readPlanRace(store: RecordStore, race: PlannedRace): Promise<PlanRace> {
  if (race.ascentM !== null) return convertToPlanRace(race);
  const courses = await store.listRecords('course', { where: { plannedRaceId: race.id } });
  return { ...convertToPlanRace(race), ascentM: sum(courses, (course) => course.ascentM) || null };
}

async function draftPlan(
  { http, store }: PlanServices,
  race: PlannedRace,
  races: readonly PlannedRace[],
  inputs: PlanInputs,
): Promise<PlanDraft> {
  const { today } = inputs;
  const request: PlanRequest = {
    ...inputs,
    race: await readPlanRace(store, race),
    otherRaces: listOtherRaces(race, races, today),
    keptWorkouts: listKeptWorkouts(await listCurrentRaceWorkouts(store, race.id, today)),
    firstPlannedOn: getFirstPlanningDate(await findActivePlan(store, race), today),
  };
  return { planId: randomUUID(), race, request, plan: await requestPlan(http, request) };
}

/** Requests a plan for `race`, and again for each later race whose plan it would overlap. */
export async function draftPlans(
  services: PlanServices,
  race: PlannedRace,
  inputs: PlanInputs,
): Promise<PlanDrafts> {
  const { store } = services;
  const races = await store.listRecords('plannedRace', {});
  const mainDraft = await draftPlan(services, race, races, inputs);
  const drafts: PlanDrafts = [mainDraft];
  const updatedRaces = races.map((other) =>
    other.id === race.id ? { ...other, activePlanId: mainDraft.planId } : other,
  );

  for (const { race: laterRace, plan } of await listOverlappingPlans(store, race)) {
    const { profile, goal, availableDays, longSessionDay, recent } = plan.request ?? inputs;
    const laterInputs = {
      ...inputs,
      profile,
      goal,
      availableDays,
      longSessionDay,
      recent,
      breaks: listCurrentBreaks(plan.request?.breaks ?? [], inputs.today),
    };
    drafts.push(await draftPlan(services, laterRace, updatedRaces, laterInputs));
  }
  return drafts;
}
