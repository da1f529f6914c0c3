import { createHmac } from 'node:crypto';
import type { Recording } from '@taperline/domain/analysis';
import { secondsInDay } from 'date-fns/constants';
import * as yup from 'yup';
import { isSameSecret } from '../../core/secrets';
import { createOAuthClient } from '../oauth';
import { collectPages } from '../paging';
import type {
  ProviderActivity,
  ProviderClient,
  ProviderWebhook,
  RunAuthorized,
} from '../providerClient';
import { ProviderError } from '../providerError';
import {
  sendProviderRequest,
  type FailureClassifier,
  type ProviderRequest,
  type ProviderResponse,
} from '../providerHttp';
import {
  compileParser,
  findSport,
  optionalNumber,
  optionalText,
  readEntryId,
  readJson,
  type SportCodes,
} from '../providerParsing';
import type { ProviderSettings } from '../providerSettings';

const PAGE_SIZE = 50;

const ACTIVITY_IDS: SportCodes<number> = {
  swim: [21, 85],
  bike: [2, 10, 52, 99, 105, 106, 109, 114],
  run: [1, 22, 53, 103, 115],
  strength: [20, 23, 54, 63, 73, 104],
};

const parseClaims = compileParser(yup.object({ user: yup.string().required() }));
const parseEvent = compileParser(
  yup.object({ type: yup.string().defined(), username: yup.string().defined() }),
);
const parsePage = compileParser(
  yup.object({ error: yup.object().nullable().optional(), payload: yup.array().defined() }),
);
const parseWorkout = compileParser(
  yup.object({
    workoutKey: yup.string().matches(/^\w+$/).defined(),
    workoutName: optionalText,
    // Despite its name, this is the sport.
    activityId: yup.number().defined(),
    startTime: yup.number().defined(),
    timeOffsetInMinutes: optionalNumber,
    totalTime: optionalNumber,
    totalDistance: optionalNumber,
    totalAscent: optionalNumber,
    hrdata: yup.object({ workoutAvgHR: optionalNumber }).nullable().optional(),
  }),
);

const classifyFailure: FailureClassifier = ({ body }) => {
  // The quota is weekly and its reset time is not given, so this tries once a day.
  if (body.includes('Out of call volume quota')) {
    return { code: 'rate_limited', retryAfterSec: secondsInDay };
  }
  if (body.includes('RateLimitExceeded')) return { code: 'rate_limited' };
  if (body.includes('SubscriptionKey')) return { code: 'app_rejected' };
  return undefined;
};

function convertSummary(entry: unknown): Recording {
  const workout = parseWorkout(entry);
  return {
    externalId: workout.workoutKey,
    sport: findSport(ACTIVITY_IDS, workout.activityId),
    title: workout.workoutName,
    startTime: new Date(workout.startTime).toISOString(),
    utcOffsetMin: workout.timeOffsetInMinutes ?? null,
    durationSec: workout.totalTime ?? 0,
    distanceM: workout.totalDistance ?? null,
    ascentM: workout.totalAscent,
    avgHr: workout.hrdata?.workoutAvgHR,
    samples: [],
    laps: [],
  };
}

function createWebhook(secret: string): ProviderWebhook {
  return {
    isAuthentic({ headers, body }) {
      const signature = String(headers['x-hmac-sha256-signature']).toLowerCase();
      return isSameSecret(signature, createHmac('sha256', secret).update(body).digest('hex'));
    },
    parseEvent(body) {
      const { type, username } = parseEvent(readJson(body));
      if (type !== 'WORKOUT_CREATED') return undefined;
      return { externalUserId: username, event: { type: 'listChanged' } };
    },
  };
}

export function createSuuntoClient(settings: ProviderSettings): ProviderClient {
  const oauth = createOAuthClient(settings, { clientAuthentication: 'basic', classifyFailure });
  const headers = { 'ocp-apim-subscription-key': settings.subscriptionKey ?? '' };

  function fetchResource(
    runAuthorized: RunAuthorized,
    path: string,
    options: Partial<ProviderRequest>,
  ): Promise<ProviderResponse> {
    const request = { ...options, url: settings.apiUrl + path, headers };
    return runAuthorized((accessToken) =>
      sendProviderRequest({ ...request, accessToken }, classifyFailure),
    );
  }

  async function downloadWorkout(
    runAuthorized: RunAuthorized,
    entry: unknown,
  ): Promise<ProviderActivity> {
    const recording = convertSummary(entry);
    const path = `/v3/workouts/${recording.externalId}/fit`;
    const { status, body } = await fetchResource(runAuthorized, path, { acceptedStatuses: [404] });
    return { recording, fitFile: status === 404 ? undefined : body };
  }

  return {
    ...oauth,
    webhook: settings.webhookSecret ? createWebhook(settings.webhookSecret) : undefined,

    async exchangeCode(code, redirectUri) {
      const { tokens } = await oauth.exchangeCode(code, redirectUri);
      // The JWT came straight from Suunto, so its signature needs no check.
      const claims = Buffer.from(tokens.accessToken.split('.')[1] ?? '', 'base64url');
      return { tokens, externalUserId: parseClaims(readJson(claims)).user };
    },

    revokeAccess: (accessToken) =>
      sendProviderRequest(
        { url: settings.revokeUrl, query: { client_id: settings.clientId }, accessToken },
        classifyFailure,
      ),

    async listActivities(runAuthorized, since) {
      const allEntries = await collectPages(0, async (offset: number) => {
        // Filtering by modification time also finds old workouts that were uploaded late.
        const query = {
          since: since.getTime(),
          'filter-by-modification-time': 'true',
          limit: PAGE_SIZE,
          offset,
        };
        const { body } = await fetchResource(runAuthorized, '/v3/workouts', { query });
        const { error, payload: entries } = parsePage(readJson(body));
        if (error) throw new ProviderError('unavailable', 'The workout list has a non-null error');
        return { entries, nextCursor: entries.length > 0 ? offset + entries.length : null };
      });
      return allEntries.map((entry) => ({
        externalId: readEntryId(entry, 'workoutKey'),
        download: () => downloadWorkout(runAuthorized, entry),
      }));
    },
  };
}
