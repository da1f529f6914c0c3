import { generatePlan } from '@taperline/domain/plans';
import { planRequestSchema, type PlanRequest } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import { ValidationError } from 'yup';
import { InvalidFieldError } from '../core/errors';
import { toJsonSchema } from '../core/jsonSchema';

export function registerPlanRoutes(app: FastifyInstance): void {
  // Rethrowing passes the error to the root error handler.
  app.setErrorHandler((error) => {
    throw error instanceof ValidationError
      ? new InvalidFieldError(error.path ?? 'body', error.message)
      : error;
  });

  app.post<{ Body: PlanRequest }>(
    '/plans',
    {
      // The search for a schedule uses far more CPU time than any other request.
      config: { access: 'pro', requestWeight: 20 },
      schema: {
        summary: 'Generate a training plan, without storing it',
        body: toJsonSchema(planRequestSchema),
      },
    },
    (request) => generatePlan(request.body),
  );
}
