import { ActivityFileError, MAX_ACTIVITY_FILE_BYTES } from '@taperline/domain/analysis';
import { defineId, defineTimeZone } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { HttpError } from '../core/errors';
import { toJsonSchema } from '../core/jsonSchema';
import { importActivityFile } from '../services/activityFileImport';
import { decompressColumns, getCompressedSamples } from '../services/activitySamples';
import type { ServerContext } from '../services/context';
import { readUploadedFile, registerUploadParser } from './uploads';

const IMPORT_RATE_LIMIT = { maxRequestCount: 600, windowSec: 600 };

export async function registerActivityRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerUploadParser(app);
  // Rethrowing passes the error to the root error handler.
  app.setErrorHandler((error) => {
    throw error instanceof ActivityFileError
      ? new HttpError(400, error.code, error.message)
      : error;
  });

  app.post<{ Querystring: { timeZone?: string } }>(
    '/activities/import',
    {
      config: { rateLimit: IMPORT_RATE_LIMIT },
      schema: {
        summary: 'Store the activities of the FIT, TCX or GPX file in the field `file`',
        consumes: ['multipart/form-data'],
        querystring: toJsonSchema(yup.object({ timeZone: defineTimeZone().optional() })),
      },
    },
    async (request) => {
      const bytes = await readUploadedFile(request, MAX_ACTIVITY_FILE_BYTES);
      return importActivityFile(context, request.user.id, bytes, request.query.timeZone);
    },
  );

  app.get<{ Params: { id: string } }>(
    '/activities/:id/samples',
    {
      schema: {
        summary: 'Get the samples of an activity as delta columns',
        params: toJsonSchema(yup.object({ id: defineId() })),
      },
    },
    async (request, reply) => {
      const columns = await getCompressedSamples(context, request.user.id, request.params.id);
      reply.type('application/json');
      const acceptsGzip = request.headers['accept-encoding']?.includes('gzip');
      if (!acceptsGzip) return reply.send(await decompressColumns(columns));
      return reply.header('content-encoding', 'gzip').send(columns);
    },
  );
}
