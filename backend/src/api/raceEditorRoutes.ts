import { CourseError, courseFromGpx, MAX_GPX_BYTES } from '@taperline/domain/courses';
import { catalogueRaceFields, catalogueVersionField } from '@taperline/domain/races';
import { coursePointSchema, defineList, defineName } from '@taperline/domain/records';
import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { HttpError } from '../core/errors';
import { toJsonSchema } from '../core/jsonSchema';
import { createRace, deleteRace, updateRace } from '../services/catalogueEditing';
import type { RaceInput } from '../services/catalogueInput';
import type { ServerContext } from '../services/context';
import { RACE_PARAMS_SCHEMA, toRaceResponse } from './raceRoutes';
import { readUploadedFile, registerUploadParser } from './uploads';

const MAX_RACE_BYTES = 32 * 1024 * 1024;
const MAX_RAW_POINT_COUNT = 200_000;
const EDITOR_CONFIG = { access: 'editor' } as const;

const raceInputSchema = yup.object({
  ...catalogueRaceFields,
  country: defineName(),
  coursePoints: defineList(coursePointSchema, MAX_RAW_POINT_COUNT).optional(),
});
const versionFields = { version: catalogueVersionField.optional() };

export async function registerRaceEditorRoutes(
  app: FastifyInstance,
  { database }: ServerContext,
): Promise<void> {
  await registerUploadParser(app);
  // Rethrowing passes the error to the root error handler.
  app.setErrorHandler((error) => {
    throw error instanceof CourseError ? new HttpError(400, error.code, error.message) : error;
  });

  app.post<{ Body: RaceInput }>(
    '/races',
    {
      config: EDITOR_CONFIG,
      bodyLimit: MAX_RACE_BYTES,
      schema: { summary: 'Create a race', body: toJsonSchema(raceInputSchema) },
    },
    async (request, reply) => {
      const race = await createRace(database, request.body);
      return reply.code(201).send(toRaceResponse(race));
    },
  );

  app.put<{ Params: { id: string }; Body: RaceInput & { version?: number } }>(
    '/races/:id',
    {
      config: EDITOR_CONFIG,
      bodyLimit: MAX_RACE_BYTES,
      schema: {
        summary: 'Replace a race. With `version`, only if it is still at that version',
        params: RACE_PARAMS_SCHEMA,
        body: toJsonSchema(raceInputSchema.shape(versionFields)),
      },
    },
    async (request) => toRaceResponse(await updateRace(database, request.params.id, request.body)),
  );

  app.delete<{ Params: { id: string }; Querystring: { version?: number } }>(
    '/races/:id',
    {
      config: EDITOR_CONFIG,
      schema: {
        summary: 'Delete a race. With `version`, only if it is still at that version',
        params: RACE_PARAMS_SCHEMA,
        querystring: toJsonSchema(yup.object(versionFields)),
      },
    },
    async (request, reply) => {
      await deleteRace(database, request.params.id, request.query.version);
      return reply.code(204).send();
    },
  );

  app.post(
    '/races/gpx',
    {
      config: EDITOR_CONFIG,
      schema: {
        summary: 'Read the GPX in the field `file` into a course. Nothing is saved',
        consumes: ['multipart/form-data'],
      },
    },
    async (request) => courseFromGpx(await readUploadedFile(request, MAX_GPX_BYTES)),
  );
}
