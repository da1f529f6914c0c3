import { randomUUID } from 'expo-crypto';
import type { RecordEdit } from '@/db';
import type { PlanDraft } from './planDrafts';

/** Returns the edits that store `draft` with its workouts and make it the race's active plan. */
export function listDraftEdits(
  { race, request, plan }: PlanDraft,
  createdAt: string,
): RecordEdit[] {
  const planId = randomUUID();
  const { blocks, warnings, verdict } = plan;
  return [
    {
      action: 'create',
      kind: 'trainingPlan',
      id: planId,
      fields: {
        plannedRaceId: race.id,
        createdAt,
        startDate: blocks[0]?.startDate ?? request.today,
        blocks,
        warnings,
        verdict,
        request,
        previousPlanId: race.activePlanId,
      },
    },
    ...plan.workouts.map((workout): RecordEdit => ({
      action: 'create',
      kind: 'workout',
      id: randomUUID(),
      fields: { ...workout, planId },
    })),
    {
      action: 'update',
      kind: 'plannedRace',
      id: race.id,
      fields: {
        activePlanId: planId,
        goalType: request.goal.type,
        goalTimeSec: request.goal.timeSec ?? null,
      },
    },
  ];
}
