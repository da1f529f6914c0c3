import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import type { FastifyReply } from 'fastify';
import { recordSession, type RecordingTotals, type SensorSample } from './sessionRecording';
import type { StandInAthlete } from './standInAthlete';
import {
  hasBasicCredentials,
  sendCannedResponse,
  type CannedResponse,
  type ProviderBehaviour,
  type StandInServer,
  type StringMap,
} from './standInServer';
import { getUtcOffsetMin, type TrainingSession } from './trainingLog';

/** Below any requested `per_page`, because a short page need not be Strava's last. */
const MAX_PAGE_SIZE = 30;
const SPORT_TYPES = { swim: 'Swim', bike: 'Ride', run: 'Run', strength: 'WeightTraining' };
const FIRST_ACTIVITY_ID = 2n ** 53n;

const SAMPLE_KEYS_BY_STREAM: Record<string, keyof SensorSample> = {
  time: 'offsetSec',
  distance: 'distanceM',
  heartrate: 'heartRate',
  velocity_smooth: 'speedMps',
  watts: 'powerW',
  altitude: 'altitudeM',
};

function createFault(
  status: number,
  message: string,
  [resource, field, code]: string[],
): CannedResponse {
  return { status, body: { message, errors: [{ resource, field, code }] } };
}

const NOT_FOUND = { status: 404, body: { message: 'Resource Not Found', errors: [] } };
const MISSING_SCOPE = createFault(401, 'Authorization Error', [
  'AccessToken',
  'activity:read_permission',
  'missing',
]);

export function getStravaActivityId(session: TrainingSession): string {
  return String(FIRST_ACTIVITY_ID + BigInt(session.id));
}

/** Sends each `id` as a JSON number, which a client's `JSON.parse` rounds. */
function sendWithNumericIds(reply: FastifyReply, body: unknown): FastifyReply {
  return reply
    .type('application/json')
    .send(JSON.stringify(body).replace(/"id":"(\d+)"/g, '"id":$1'));
}

function describeTotals(session: TrainingSession, totals: RecordingTotals): object {
  return {
    start_date: addSeconds(session.startTime, totals.offsetSec),
    elapsed_time: totals.durationSec,
    moving_time: totals.durationSec,
    distance: totals.distanceM,
    total_elevation_gain: totals.ascentM,
    average_speed: totals.distanceM / totals.durationSec,
    average_heartrate: session.isManual ? undefined : totals.meanHeartRate,
    average_watts: totals.meanPowerW,
    device_watts: totals.meanPowerW === undefined ? undefined : true,
  };
}

function describeActivity(session: TrainingSession): object {
  return {
    id: getStravaActivityId(session),
    id_str: getStravaActivityId(session),
    name: session.name,
    sport_type: SPORT_TYPES[session.sport],
    start_date_local: addMinutes(session.startTime, getUtcOffsetMin(session)),
    utc_offset: getUtcOffsetMin(session) * 60,
    manual: session.isManual,
    device_name: session.isManual ? undefined : 'Garmin Forerunner 965',
    external_id: null,
    start_latlng: [],
    ...describeTotals(session, recordSession(session)),
  };
}

function describeStreams(session: TrainingSession, streamNames: string[]): object {
  const { samples } = recordSession(session);
  const streams = Object.entries(SAMPLE_KEYS_BY_STREAM)
    .filter(([name, key]) => streamNames.includes(name) && samples[0]?.[key] !== undefined)
    .map(([name, key]) => {
      const data = samples.map((sample) =>
        Number(sample[key]?.toFixed(name === 'heartrate' ? 0 : 2)),
      );
      return [
        name,
        { data, series_type: 'distance', original_size: data.length, resolution: 'high' },
      ];
    });
  return Object.fromEntries(streams);
}

function findSession(athlete: StandInAthlete, activityId?: string): TrainingSession | undefined {
  return athlete.sessions.find((session) => getStravaActivityId(session) === activityId);
}

function registerRoutes(server: StandInServer): void {
  server.addApiRoute('GET', '/api/v3/athlete/activities', (athlete, { query }, reply) => {
    if (!athlete.scope.includes('activity:read')) return sendCannedResponse(reply, MISSING_SCOPE);
    const afterMs = Number(query.after ?? 0) * 1000;
    const sessions = athlete.sessions.filter(({ startTime }) => startTime.getTime() > afterMs);
    if (!query.after) sessions.reverse();
    const pageSize = Math.min(Number(query.per_page ?? 30), MAX_PAGE_SIZE);
    const offset = (Number(query.page ?? 1) - 1) * pageSize;
    return sendWithNumericIds(
      reply,
      sessions.slice(offset, offset + pageSize).map(describeActivity),
    );
  });

  server.addApiRoute('GET', '/api/v3/activities/:id', (athlete, { params }, reply) => {
    const session = findSession(athlete, params.id);
    if (!session) return sendCannedResponse(reply, NOT_FOUND);
    const laps = recordSession(session).laps.map((lap, index) => ({
      lap_index: index + 1,
      ...describeTotals(session, lap),
    }));
    return sendWithNumericIds(reply, {
      ...describeActivity(session),
      laps: session.isManual ? undefined : laps,
    });
  });

  server.addApiRoute(
    'GET',
    '/api/v3/activities/:id/streams',
    (athlete, { params, query }, reply) => {
      const session = findSession(athlete, params.id);
      if (!session || session.isManual) return sendCannedResponse(reply, NOT_FOUND);
      return describeStreams(session, query.keys?.split(',') ?? []);
    },
  );

  server.app.post<{ Body: StringMap }>('/oauth/revoke', async (request, reply) => {
    if (!hasBasicCredentials(request)) return reply.code(401).send({ error: 'invalid_client' });
    server.revokeToken(request.body.token);
    return reply.send();
  });
}

export const STRAVA_BEHAVIOUR: ProviderBehaviour = {
  name: 'Strava',
  paths: { api: '/api/v3', token: '/oauth/token', revoke: '/oauth/revoke' },
  clientAuthentication: 'fields',
  accessTokenLifetimeSec: 6 * 3600,
  tokenRotation: 'onRefresh',
  redirectParameters: ['state', 'scope'],
  responses: {
    invalidGrant: createFault(400, 'Bad Request', ['RefreshToken', 'refresh_token', 'invalid']),
    invalidToken: createFault(401, 'Authorization Error', ['Athlete', 'access_token', 'invalid']),
    rateLimited: {
      ...createFault(429, 'Rate Limit Exceeded', ['Application', 'rate limit', 'exceeded']),
      headers: {
        'X-RateLimit-Limit': ',',
        'X-ReadRateLimit-Limit': '100,1000',
        'X-ReadRateLimit-Usage': '101,238',
      },
    },
  },
  getExtraTokenFields: ({ id }) => ({ token_type: 'Bearer', athlete: { id } }),
  registerRoutes,
};
