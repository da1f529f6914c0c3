import { secondsInDay } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import * as yup from 'yup';
import { isSameSecret } from '../../core/secrets';
import { buildClientPost, createOAuthClient } from '../oauth';
import { collectPages } from '../paging';
import type {
  ProviderActivity,
  ProviderClient,
  ProviderWebhook,
  RunAuthorized,
} from '../providerClient';
import { sendProviderRequest, type FailureClassifier, type ProviderRequest } from '../providerHttp';
import { compileParser, readEntryId, readJson } from '../providerParsing';
import type { ProviderSettings } from '../providerSettings';
import { convertStravaActivity, STREAM_KEYS } from './stravaActivity';

const PAGE_SIZE = 200;

const parsePage = compileParser(yup.array().defined());
const parseExchange = compileParser(
  yup.object({ athlete: yup.object({ id: yup.string().required() }).defined() }),
);
const parseEvent = compileParser(
  yup.object({
    object_type: yup.string().defined(),
    object_id: yup.string().matches(/^\d+$/).defined(),
    owner_id: yup.string().defined(),
    updates: yup.object({ authorized: yup.string() }).optional(),
  }),
);

/** Reads ids as strings, because they may exceed 2^53 and `JSON.parse` would round them. */
function readJsonWithTextIds(body: Buffer): unknown {
  return readJson(body.toString().replace(/"(id|object_id|owner_id)"\s*:\s*(\d+)/g, '"$1":"$2"'));
}

/** Parses a header such as `200,2000`. An absent or empty entry is NaN. */
function readNumberList(headers: Headers, name: string): number[] {
  return (headers.get(name) ?? '').split(',').map(Number.parseFloat);
}

/** The headers hold the 15-minute figure, then the daily one. A day ends at midnight UTC. */
function getDailyLimitWaitSec(headers: Headers): number {
  const isDailyLimitReached = ['x-ratelimit', 'x-readratelimit'].some((prefix) => {
    const [, limit = NaN] = readNumberList(headers, `${prefix}-limit`);
    const [, usage = NaN] = readNumberList(headers, `${prefix}-usage`);
    return usage >= limit;
  });
  return isDailyLimitReached ? secondsInDay - (getUnixTime(new Date()) % secondsInDay) : 0;
}

const classifyFailure: FailureClassifier = ({ status, headers, body }) => {
  if (status === 429) return { code: 'rate_limited', retryAfterSec: getDailyLimitWaitSec(headers) };
  if (body.includes('_permission"')) return { code: 'missing_scope' };
  if (body.includes('"RefreshToken"')) return { code: 'unauthorized' };
  if (body.includes('"Application"')) return { code: 'app_rejected' };
  return undefined;
};

/** Strava documents no signature, so the secret is part of the callback URL. */
function createWebhook(secret: string): ProviderWebhook {
  return {
    isAuthentic: ({ pathSecret = '' }) => isSameSecret(pathSecret, secret),
    parseEvent(body) {
      const {
        object_type: objectType,
        object_id: externalId,
        owner_id: externalUserId,
        updates,
      } = parseEvent(readJsonWithTextIds(body));
      if (objectType === 'activity') {
        return { externalUserId, event: { type: 'activityChanged', externalId } };
      }
      if (updates?.authorized === 'false') {
        return { externalUserId, event: { type: 'accessRevoked' } };
      }
      return undefined;
    },
  };
}

export function createStravaClient(settings: ProviderSettings): ProviderClient {
  const oauth = createOAuthClient(settings, {
    scope: 'read,activity:read_all',
    clientAuthentication: 'fields',
    classifyFailure,
  });

  /** Returns undefined for an accepted 404. */
  async function fetchJson(
    runAuthorized: RunAuthorized,
    path: string,
    options: Partial<ProviderRequest>,
  ): Promise<unknown> {
    const { status, body } = await runAuthorized((accessToken) =>
      sendProviderRequest(
        { ...options, url: settings.apiUrl + path, accessToken },
        classifyFailure,
      ),
    );
    return status === 404 ? undefined : readJsonWithTextIds(body);
  }

  async function downloadActivity(
    runAuthorized: RunAuthorized,
    externalId: string,
  ): Promise<ProviderActivity | undefined> {
    const path = `/activities/${encodeURIComponent(externalId)}`;
    const activity = await fetchJson(runAuthorized, path, { acceptedStatuses: [404] });
    if (activity === undefined) return undefined;
    // A manual activity has no streams.
    const streams = await fetchJson(runAuthorized, `${path}/streams`, {
      query: { keys: STREAM_KEYS.join(), key_by_type: 'true' },
      acceptedStatuses: [404],
    });
    return { recording: convertStravaActivity(activity, streams ?? {}) };
  }

  return {
    ...oauth,
    downloadActivity,
    webhook: settings.webhookSecret ? createWebhook(settings.webhookSecret) : undefined,

    async exchangeCode(code, redirectUri) {
      const { tokens, body } = await oauth.exchangeCode(code, redirectUri);
      return { tokens, externalUserId: parseExchange(readJsonWithTextIds(body)).athlete.id };
    },

    revokeAccess: (token) =>
      sendProviderRequest(
        { ...buildClientPost(settings, 'basic', { token }), url: settings.revokeUrl },
        classifyFailure,
      ),

    async listActivities(runAuthorized, since) {
      const allEntries = await collectPages(1, async (pageNumber: number) => {
        const query = { after: getUnixTime(since), page: pageNumber, per_page: PAGE_SIZE };
        const entries = parsePage(await fetchJson(runAuthorized, '/athlete/activities', { query }));
        // A short page need not be the last, so only an empty one ends the list.
        return { entries, nextCursor: entries.length > 0 ? pageNumber + 1 : null };
      });
      return allEntries.map((entry) => {
        const externalId = readEntryId(entry, 'id');
        return { externalId, download: () => downloadActivity(runAuthorized, externalId) };
      });
    },
  };
}
