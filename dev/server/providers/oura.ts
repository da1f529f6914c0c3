import {
  addCalendarDays,
  countDaysBetween,
  getLocalDate,
  listCalendarDates,
  type CalendarDate,
} from '@taperline/domain/dates';
import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import type { StandInAthlete } from './standInAthlete';
import {
  STAND_IN_CREDENTIALS,
  type ProviderBehaviour,
  type StandInServer,
  type StringMap,
} from './standInServer';
import { getDurationSec } from './trainingLog';

const API_PATH = '/v2/usercollection';
const REVOKE_PATH = '/oauth/v2/ext/oauth-revoke';
const PAGE_SIZE = 30;
const ACTIVITY_NAMES = {
  swim: 'swimming',
  bike: 'cycling',
  run: 'running',
  strength: 'strengthTraining',
};

interface Collection {
  scope: string;
  listDocuments(day: CalendarDate, athlete: StandInAthlete): object[];
}

/** A repeatable score from 58 to 94. */
function computeScore(day: CalendarDate, phase: number): number {
  const dayIndex = Date.parse(day) / millisecondsInDay;
  return Math.round(76 + 12 * Math.sin(dayIndex * 0.9) + 6 * Math.sin(dayIndex * 2.3 + phase));
}

function listWorkouts(day: CalendarDate, { sessions }: StandInAthlete): object[] {
  return sessions
    .filter((session) => getLocalDate(session.startTime) === day)
    .map((session) => ({
      id: `workout-${session.id}`,
      activity: ACTIVITY_NAMES[session.sport],
      start_datetime: formatISO(session.startTime),
      end_datetime: formatISO(addSeconds(session.startTime, getDurationSec(session))),
      intensity: session.blocks.length > 2 ? 'hard' : 'easy',
      source: session.isManual ? 'manual' : 'confirmed',
      distance: null,
      label: null,
    }));
}

const COLLECTIONS: Record<string, Collection> = {
  workout: { scope: 'workout', listDocuments: listWorkouts },
  daily_readiness: {
    scope: 'daily',
    listDocuments: (day) => [{ id: `readiness-${day}`, score: computeScore(day, 0) }],
  },
  daily_sleep: {
    scope: 'daily',
    listDocuments: (day) => [{ id: `daily-sleep-${day}`, score: computeScore(day, 1) }],
  },
  sleep: {
    scope: 'daily',
    listDocuments: (day) => [
      { id: `night-${day}`, type: 'long_sleep', total_sleep_duration: computeScore(day, 1) * 330 },
      { id: `deleted-${day}`, type: 'deleted', total_sleep_duration: 3600 },
      { id: `rest-${day}`, type: 'rest', total_sleep_duration: null },
    ],
  },
};

/** `end_date` is exclusive, and no day after today has data. */
function listRequestedDays(query: StringMap): CalendarDate[] {
  const today = getLocalDate(new Date());
  const startDate = query.start_date ?? addCalendarDays(today, -1);
  const days = listCalendarDates(startDate, countDaysBetween(startDate, query.end_date ?? today));
  return days.filter((day) => day <= today);
}

function registerRoutes(server: StandInServer): void {
  server.addApiRoute('GET', `${API_PATH}/personal_info`, ({ id }) => ({ id: String(id) }));

  for (const [name, { scope, listDocuments }] of Object.entries(COLLECTIONS)) {
    server.addApiRoute('GET', `${API_PATH}/${name}`, (athlete, { query }, reply) => {
      if (!athlete.scope.includes(scope)) {
        return reply.code(401).send({ detail: `Token is not authorized access ${scope} scope.` });
      }
      const documents = listRequestedDays(query).flatMap((day) =>
        listDocuments(day, athlete).map((document) => ({ day, ...document })),
      );
      const offset = Number(query.next_token ?? 0);
      const nextOffset = offset + PAGE_SIZE;
      return {
        data: documents.slice(offset, nextOffset),
        next_token: nextOffset < documents.length ? String(nextOffset) : null,
      };
    });
  }

  server.app.post<{ Body: StringMap }>(REVOKE_PATH, async ({ body }, reply) => {
    if (body.client_secret !== STAND_IN_CREDENTIALS.clientSecret) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    server.revokeToken(body.token);
    return reply.send();
  });
}

export const OURA_BEHAVIOUR: ProviderBehaviour = {
  name: 'Oura',
  paths: { api: API_PATH, token: '/oauth/v2/ext/oauth-token', revoke: REVOKE_PATH },
  clientAuthentication: 'fields',
  accessTokenLifetimeSec: 24 * 3600,
  tokenRotation: 'onRefresh',
  redirectParameters: ['state'],
  responses: {
    invalidGrant: {
      status: 400,
      body: { status: 400, title: 'Bad Request', error: 'invalid_grant' },
    },
    invalidToken: { status: 401, body: { detail: 'The access token is expired or revoked.' } },
    rateLimited: {
      status: 429,
      body: { detail: 'Too many requests.' },
      headers: { 'Retry-After': '120' },
    },
  },
  getExtraTokenFields: ({ scope }) => ({
    token_type: 'bearer',
    scope: scope.replace(/\S+/g, 'extapi:$&'),
  }),
  registerRoutes,
};
