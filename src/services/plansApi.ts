import { generatedPlanSchema, type GeneratedPlan } from '@taperline/domain/plans';
import type { PlanRequest } from '@taperline/domain/records';
import type { HttpClient } from './http';

export function requestPlan(http: HttpClient, request: PlanRequest): Promise<GeneratedPlan> {
  return http.requestJson({
    method: 'POST',
    path: '/plans',
    body: request,
    schema: generatedPlanSchema,
  });
}
