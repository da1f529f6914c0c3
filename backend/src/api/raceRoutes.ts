import {
  MAX_VERSION_ID_COUNT,
  raceSearchSchema,
  type CatalogueRace,
  type RaceSearch,
} from '@taperline/domain/races';
import { defineId, defineList, type CoursePoint } from '@taperline/domain/records';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import { getLiveRace, getRaceVersions } from '../services/catalogue';
import type { ServerContext } from '../services/context';
import { searchRaces } from '../services/raceSearch/searchRaces';

export const RACE_PARAMS_SCHEMA = toJsonSchema(yup.object({ id: defineId() }));

const versionQuerySchema = yup.object({ id: defineList(defineId(), MAX_VERSION_ID_COUNT) });

/** Adds `coursePoints`: the points of every leg in order, for clients that draw one line. */
export function toRaceResponse(
  race: CatalogueRace,
): CatalogueRace & { coursePoints: CoursePoint[] } {
  const points = race.courses.flatMap((course) => course.points);
  return { ...race, coursePoints: points.map(({ lat, lon, eleM }) => ({ lat, lon, eleM })) };
}

/** Makes `?sport=&from=` mean the same as no filter. */
async function dropEmptyParameters(
  request: FastifyRequest<{ Querystring: RaceSearch }>,
): Promise<void> {
  request.query = Object.fromEntries(
    Object.entries(request.query).filter(([, value]) => value !== ''),
  );
}

export function registerRaceRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Querystring: RaceSearch }>(
    '/races',
    {
      preValidation: dropEmptyParameters,
      schema: {
        summary: 'Search the catalogue, by default for upcoming races',
        querystring: toJsonSchema(raceSearchSchema),
      },
    },
    async ({ user, query }, reply) => {
      const index = await context.getRaceIndex(user.catalogueRevision);
      return reply.type('application/json').send(searchRaces(index, query));
    },
  );

  app.get<{ Querystring: { id: string[] } }>(
    '/races/versions',
    {
      schema: {
        summary: 'Get the current version of each race',
        querystring: toJsonSchema(versionQuerySchema),
      },
    },
    (request) => getRaceVersions(context, request.query.id),
  );

  app.get<{ Params: { id: string } }>(
    '/races/:id',
    { schema: { summary: 'Get a race with its courses', params: RACE_PARAMS_SCHEMA } },
    async (request) => toRaceResponse(await getLiveRace(context.database, request.params.id)),
  );
}
