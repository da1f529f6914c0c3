import { defineText } from '@taperline/domain/records';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@taperline/domain/sync';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import type { ServerContext } from '../services/context';
import { pullRecords } from '../services/syncPull';
import { pushChanges } from '../services/syncPush';

// The items are validated one by one in `pushChanges`, so that one cannot fail the request.
const pushSchema = yup.object({ changes: yup.array().max(MAX_PUSH_CHANGE_COUNT).defined() });

const pullSchema = yup.object({ since: defineText(100).optional() });

export function registerSyncRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post<{ Body: { changes: unknown[] } }>(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Push changes, each {kind, id, updatedAt, fields}',
        body: toJsonSchema(pushSchema),
      },
    },
    (request) => pushChanges(context, request.user, request.body.changes),
  );

  app.get<{ Querystring: { since?: string } }>(
    '/sync',
    {
      schema: { summary: 'Pull a page of changed records', querystring: toJsonSchema(pullSchema) },
    },
    (request) => pullRecords(context, request.user, request.query.since),
  );
}
