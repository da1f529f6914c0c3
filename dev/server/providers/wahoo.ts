import { addDays } from 'date-fns/addDays';
import { encodeSessionFit } from './sessionFit';
import { recordSession } from './sessionRecording';
import type { ProviderBehaviour, StandInRequest, StandInServer } from './standInServer';
import type { TrainingSession } from './trainingLog';

const MAX_PAGE_SIZE = 30;
const WORKOUT_TYPE_IDS = { swim: 25, bike: 0, run: 1, strength: 42 };

function describeWorkout(session: TrainingSession, fileUrl: string): object {
  const { durationSec, distanceM, ascentM, meanHeartRate, meanPowerW } = recordSession(session);
  return {
    id: session.id,
    name: session.name,
    starts: session.startTime,
    minutes: Math.round(durationSec / 60),
    workout_type_id: WORKOUT_TYPE_IDS[session.sport],
    workout_summary: {
      id: session.id + 500_000,
      duration_active_accum: durationSec.toFixed(2),
      duration_total_accum: durationSec.toFixed(2),
      distance_accum: distanceM.toFixed(2),
      ascent_accum: ascentM.toFixed(2),
      heart_rate_avg: session.isManual ? null : meanHeartRate?.toFixed(2),
      power_avg: meanPowerW?.toFixed(2) ?? null,
      time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      manual: session.isManual,
      file: { url: session.isManual ? null : fileUrl },
    },
  };
}

function describeScheduledWorkout(): object {
  const starts = addDays(new Date(), 2);
  return { id: 1, name: 'Scheduled ride', starts, workout_type_id: 0, workout_summary: null };
}

function registerRoutes(server: StandInServer): void {
  server.addApiRoute('GET', '/v1/user', ({ id }) => ({ id }));

  server.addApiRoute('GET', '/v1/workouts', (athlete, { query }) => {
    const page = Number(query.page ?? 1);
    const pageSize = Math.min(Number(query.per_page ?? 30), MAX_PAGE_SIZE);
    const entries = [...athlete.sessions, 'scheduled' as const].reverse();
    const workouts = entries.slice((page - 1) * pageSize, page * pageSize).map((entry) => {
      if (entry === 'scheduled') return describeScheduledWorkout();
      return describeWorkout(entry, `${server.url}/files/${athlete.id}/${entry.id}/fit`);
    });
    return {
      workouts,
      total: entries.length,
      page,
      per_page: pageSize,
      order: 'descending',
      sort: 'starts',
    };
  });

  server.app.get('/files/:athleteId/:sessionId/fit', async ({ params }: StandInRequest, reply) => {
    const athlete = server.athletes.find(({ id }) => String(id) === params.athleteId);
    const session = athlete?.sessions.find(({ id }) => String(id) === params.sessionId);
    return session ? encodeSessionFit(session) : reply.code(404).send();
  });

  server.addApiRoute('DELETE', '/v1/permissions', (athlete, _request, reply) => {
    athlete.tokenPairs = [];
    return reply.code(204).send();
  });
}

export const WAHOO_BEHAVIOUR: ProviderBehaviour = {
  name: 'Wahoo',
  paths: { api: '', token: '/oauth/token', revoke: '/v1/permissions' },
  clientAuthentication: 'fields',
  accessTokenLifetimeSec: 2 * 3600,
  tokenRotation: 'onFirstUse',
  // Wahoo does not document that it echoes `state`, so the default is the harder case.
  redirectParameters: [],
  responses: {
    invalidGrant: { status: 400, body: { error: 'invalid_grant' } },
    invalidToken: { status: 401, body: '' },
    rateLimited: {
      status: 429,
      body: '',
      headers: { 'X-RateLimit-Remaining': '4000, 500, 0', 'X-RateLimit-Reset': '200' },
    },
  },
  getExtraTokenFields: () => ({}),
  registerRoutes,
};
