import { encodeSessionFit } from './sessionFit';
import { recordSession } from './sessionRecording';
import { STAND_IN_CREDENTIALS, type ProviderBehaviour, type StandInServer } from './standInServer';
import { getUtcOffsetMin, type TrainingSession } from './trainingLog';

const MAX_PAGE_SIZE = 30;
const ACTIVITY_IDS = { swim: 21, bike: 2, run: 1, strength: 23 };

function getWorkoutKey(session: TrainingSession): string {
  return session.id.toString(16).padStart(24, '0');
}

function describeWorkout(session: TrainingSession): object {
  const { durationSec, distanceM, ascentM, meanHeartRate } = recordSession(session);
  return {
    workoutKey: getWorkoutKey(session),
    workoutId: 0,
    workoutName: session.name,
    activityId: ACTIVITY_IDS[session.sport],
    startTime: session.startTime.getTime(),
    timeOffsetInMinutes: getUtcOffsetMin(session),
    totalTime: durationSec,
    ...(!session.isManual && {
      totalDistance: distanceM,
      totalAscent: ascentM,
      hrdata: { workoutAvgHR: meanHeartRate, max: 190 },
    }),
  };
}

function registerRoutes(server: StandInServer): void {
  server.app.addHook('onRequest', async ({ url, headers }, reply) => {
    const hasKey = headers['ocp-apim-subscription-key'] === STAND_IN_CREDENTIALS.subscriptionKey;
    if (hasKey || !url.startsWith('/v3/')) return undefined;
    return reply.code(401).send('Access denied. (SubscriptionKeyInvalid)');
  });

  server.addApiRoute('GET', '/v3/workouts', (athlete, { query }) => {
    const timeField = query['filter-by-modification-time'] === 'false' ? 'startTime' : 'uploadedAt';
    const offset = Number(query.offset ?? 0);
    const payload = athlete.sessions
      .filter((session) => session[timeField].getTime() >= Number(query.since ?? 0))
      .slice(offset, offset + Math.min(Number(query.limit ?? 50), MAX_PAGE_SIZE))
      .map(describeWorkout);
    return { error: null, payload, metadata: { workoutcount: String(payload.length) } };
  });

  server.addApiRoute('GET', '/v3/workouts/:key/fit', (athlete, { params }, reply) => {
    const session = athlete.sessions.find((candidate) => getWorkoutKey(candidate) === params.key);
    if (session && !session.isManual) return encodeSessionFit(session);
    return reply
      .code(404)
      .send({ error: { code: '404', description: 'Not found' }, payload: null });
  });

  server.addApiRoute('GET', '/oauth/deauthorize', (athlete, { query }, reply) => {
    if (query.client_id !== STAND_IN_CREDENTIALS.clientId) return reply.code(400).send();
    athlete.tokenPairs = [];
    return reply.send();
  });
}

export const SUUNTO_BEHAVIOUR: ProviderBehaviour = {
  name: 'Suunto',
  paths: { api: '', token: '/oauth/token', revoke: '/oauth/deauthorize' },
  clientAuthentication: 'basic',
  accessTokenLifetimeSec: 24 * 3600,
  tokenRotation: 'onRefresh',
  redirectParameters: ['state'],
  responses: {
    invalidGrant: { status: 400, body: { error: 'invalid_grant' } },
    invalidToken: { status: 401, body: 'JWT not present. (TokenNotPresent)' },
    rateLimited: { status: 429, body: 'Rate limit is exceeded.', headers: { 'Retry-After': '42' } },
  },
  getExtraTokenFields: () => ({ token_type: 'bearer', scope: 'workout' }),
  registerRoutes,
};
