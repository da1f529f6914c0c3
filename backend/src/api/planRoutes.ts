import { findRequestProblem, generatePlan } from '@taperline/domain/plans';
import { planRequestSchema, type PlanRequest } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../core/errors';
import { toJsonSchema } from '../core/jsonSchema';

export function registerPlanRoutes(app: FastifyInstance): void {
  app.post<{ Body: PlanRequest }>(
    '/plans',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'Generate a training plan, without storing it',
        body: toJsonSchema(planRequestSchema),
      },
    },
    (request) => {
      const problem = findRequestProblem(request.body);
      if (problem) {
        throw new HttpError(400, 'invalid_request', problem.message, { field: problem.field });
      }
      return generatePlan(request.body);
    },
  );
}
