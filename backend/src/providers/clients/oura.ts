import { addCalendarDays, getUtcDate } from '@taperline/domain/dates';
import * as yup from 'yup';
import { buildClientPost, createOAuthClient } from '../oauth';
import { collectPages } from '../paging';
import type { ProviderClient, RunAuthorized } from '../providerClient';
import { createJsonFetcher, sendProviderRequest, type FailureClassifier } from '../providerHttp';
import { compileParser, optionalText, readEntryId } from '../providerParsing';
import type { ProviderSettings } from '../providerSettings';
import { convertOuraDays, convertOuraWorkout } from './ouraDocuments';

// Dates are in the athlete's time zone, `end_date` is exclusive, and a night is filtered by its start.
const DATE_PADDING_DAYS = 2;

const parsePersonalInfo = compileParser(yup.object({ id: yup.string().required() }));
const parsePage = compileParser(
  yup.object({ data: yup.array().defined(), next_token: optionalText }),
);

const classifyFailure: FailureClassifier = ({ status, body }) => {
  if (status !== 401 && status !== 403) return undefined;
  if (/scope/i.test(body.toString())) return { code: 'missing_scope' };
  return status === 403 ? { code: 'membership_lapsed' } : undefined;
};

export function createOuraClient(settings: ProviderSettings): ProviderClient {
  const oauth = createOAuthClient(settings, {
    scope: 'daily workout',
    clientAuthentication: 'fields',
    classifyFailure,
  });
  const fetchJson = createJsonFetcher(settings.apiUrl, classifyFailure);

  function listCollection(
    runAuthorized: RunAuthorized,
    collection: string,
    since: Date,
  ): Promise<unknown[]> {
    const dateRange = {
      start_date: addCalendarDays(getUtcDate(since.getTime()), -DATE_PADDING_DAYS),
      end_date: addCalendarDays(getUtcDate(Date.now()), DATE_PADDING_DAYS),
    };
    return collectPages('', async (nextToken: string) => {
      const query = { ...dateRange, ...(nextToken && { next_token: nextToken }) };
      const page = parsePage(
        await runAuthorized((accessToken) => fetchJson(accessToken, `/${collection}`, query)),
      );
      return { entries: page.data, nextCursor: page.next_token || null };
    });
  }

  return {
    ...oauth,

    async exchangeCode(code, redirectUri) {
      const { tokens } = await oauth.exchangeCode(code, redirectUri);
      const { id } = parsePersonalInfo(await fetchJson(tokens.accessToken, '/personal_info'));
      return { tokens, externalUserId: id };
    },

    revokeAccess: (token) =>
      sendProviderRequest({
        ...buildClientPost(settings, 'fields', { token }),
        url: settings.revokeUrl,
      }),

    async listActivities(runAuthorized, since) {
      const entries = await listCollection(runAuthorized, 'workout', since);
      return entries.map((entry) => ({
        externalId: readEntryId(entry, 'id'),
        download: async () => convertOuraWorkout(entry),
      }));
    },

    async listReadiness(runAuthorized, since) {
      const days = convertOuraDays(
        await listCollection(runAuthorized, 'daily_readiness', since),
        await listCollection(runAuthorized, 'daily_sleep', since),
        await listCollection(runAuthorized, 'sleep', since),
      );
      // A day in the padding may lack its night, and would overwrite a complete record.
      return days.filter(({ date }) => date >= getUtcDate(since.getTime()));
    },
  };
}
