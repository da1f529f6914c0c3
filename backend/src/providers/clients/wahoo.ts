import type { Recording } from '@taperline/domain/analysis';
import { getUtcOffsetMin, isTimeZone } from '@taperline/domain/dates';
import { defineInstant } from '@taperline/domain/records';
import * as yup from 'yup';
import { createOAuthClient } from '../oauth';
import { collectPages } from '../paging';
import type { ProviderActivity, ProviderClient } from '../providerClient';
import { ProviderError } from '../providerError';
import { createJsonFetcher, sendProviderRequest, type FailureClassifier } from '../providerHttp';
import {
  compileParser,
  findSport,
  optionalText,
  readEntryId,
  type SportCodes,
} from '../providerParsing';
import type { ProviderSettings } from '../providerSettings';

const PAGE_SIZE = 100;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

const WORKOUT_TYPE_IDS: SportCodes<number> = {
  swim: [25, 26],
  bike: [0, 11, 12, 13, 14, 15, 16, 21, 49, 61, 64, 68, 70],
  run: [1, 3, 4, 5, 19, 67, 71],
  strength: [42],
};

const parseUser = compileParser(yup.object({ id: yup.number().defined() }));
const parsePage = compileParser(yup.object({ workouts: yup.array().defined() }));
const parseWorkout = compileParser(
  yup.object({
    id: yup.number().defined(),
    name: optionalText,
    starts: defineInstant(),
    workout_type_id: yup.number().defined(),
    // Its numbers are decimal strings.
    workout_summary: yup
      .object({
        duration_active_accum: optionalText,
        duration_total_accum: optionalText,
        distance_accum: optionalText,
        ascent_accum: optionalText,
        heart_rate_avg: optionalText,
        power_avg: optionalText,
        time_zone: optionalText,
        file: yup.object({ url: optionalText }).nullable().optional(),
      })
      .defined(),
  }),
);

const classifyFailure: FailureClassifier = ({ status, headers }) => {
  if (status === 429) {
    return { code: 'rate_limited', retryAfterSec: Number(headers.get('x-ratelimit-reset')) };
  }
  return status === 422 ? { code: 'app_rejected' } : undefined;
};

/** Wahoo reports a missing sensor as null or as zero. */
function parseMeasurement(decimalText: string | null | undefined): number | null {
  return Number(decimalText) || null;
}

function convertSummary(workout: ReturnType<typeof parseWorkout>): Recording {
  const summary = workout.workout_summary;
  const startTime = new Date(workout.starts);
  const timeZone = summary.time_zone;
  return {
    externalId: String(workout.id),
    sport: findSport(WORKOUT_TYPE_IDS, workout.workout_type_id),
    title: workout.name,
    startTime: startTime.toISOString(),
    utcOffsetMin: timeZone && isTimeZone(timeZone) ? getUtcOffsetMin(startTime, timeZone) : null,
    durationSec: parseMeasurement(summary.duration_active_accum) ?? 0,
    elapsedSec: parseMeasurement(summary.duration_total_accum),
    distanceM: parseMeasurement(summary.distance_accum),
    ascentM: parseMeasurement(summary.ascent_accum),
    avgHr: parseMeasurement(summary.heart_rate_avg),
    avgPowerW: parseMeasurement(summary.power_avg),
    samples: [],
    laps: [],
  };
}

/** The URL comes from a response, so it and every redirect must stay on `allowedOrigins`. */
async function downloadFile(fileUrl: string, allowedOrigins: string[]): Promise<Buffer> {
  let url = new URL(fileUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    if (!allowedOrigins.includes(url.origin)) {
      throw new ProviderError('invalid_response', `${url.origin} is not in WAHOO_FILE_ORIGINS`);
    }
    const { status, headers, body } = await sendProviderRequest(
      { url: url.href, redirect: 'manual', acceptedStatuses: REDIRECT_STATUSES },
      // The request has no token, so its status says nothing about the connection.
      () => ({ code: 'unavailable' }),
    );
    if (!REDIRECT_STATUSES.includes(status)) return body;
    url = new URL(headers.get('location') ?? '', url);
  }
  throw new ProviderError('invalid_response', `More than ${MAX_REDIRECT_COUNT} redirects`);
}

export function createWahooClient(settings: ProviderSettings): ProviderClient {
  const oauth = createOAuthClient(settings, {
    scope: 'user_read workouts_read offline_data',
    clientAuthentication: 'fields',
    classifyFailure,
  });
  const fetchJson = createJsonFetcher(settings.apiUrl, classifyFailure);

  async function downloadWorkout(entry: unknown): Promise<ProviderActivity> {
    const workout = parseWorkout(entry);
    const recording = convertSummary(workout);
    const fileUrl = workout.workout_summary.file?.url;
    if (!fileUrl) return { recording };
    return { recording, fitFile: await downloadFile(fileUrl, settings.fileOrigins ?? []) };
  }

  return {
    ...oauth,

    async exchangeCode(code, redirectUri) {
      const { tokens } = await oauth.exchangeCode(code, redirectUri);
      const { id } = parseUser(await fetchJson(tokens.accessToken, '/v1/user'));
      return { tokens, externalUserId: String(id) };
    },

    revokeAccess: (accessToken) =>
      sendProviderRequest(
        { method: 'DELETE', url: settings.revokeUrl, accessToken },
        classifyFailure,
      ),

    async listActivities(runAuthorized, since) {
      const allEntries = await collectPages(1, async (pageNumber: number) => {
        const query = { page: pageNumber, per_page: PAGE_SIZE };
        const { workouts } = parsePage(
          await runAuthorized((accessToken) => fetchJson(accessToken, '/v1/workouts', query)),
        );
        // The list has no time filter. It is sorted by start, latest first.
        const olderIndex = workouts.findIndex(
          (entry) => Date.parse(entry?.starts) < since.getTime(),
        );
        if (olderIndex >= 0) return { entries: workouts.slice(0, olderIndex), nextCursor: null };
        return { entries: workouts, nextCursor: workouts.length > 0 ? pageNumber + 1 : null };
      });
      // A workout that is only scheduled has no summary.
      return allEntries
        .filter((entry) => entry?.workout_summary)
        .map((entry) => ({
          externalId: readEntryId(entry, 'id'),
          download: () => downloadWorkout(entry),
        }));
    },
  };
}
