import { KIND_DEFINITIONS } from '@taperline/domain/records';
import type {
  PullResponse,
  PushResponse,
  RefusalCode,
  SyncChange,
  SyncRecord,
} from '@taperline/domain/sync';
import * as yup from 'yup';
import type { HttpClient } from '../http';

/** Both methods reject with a `RequestError`. */
export interface SyncTransport {
  pushChanges(changes: readonly SyncChange[]): Promise<PushResponse>;
  pullRecords(cursor: string | null): Promise<PullResponse>;
}

const SYNC_TIMEOUT_MS = 60_000;

const changeResultSchema = yup.object({
  id: yup.string().defined(),
  status: yup.string().oneOf(['applied', 'refused']).defined(),
  code: yup.string<RefusalCode>(),
});

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

// A type guard instead of an object schema, which takes longer than storing the page.
function isSyncRecord(value: unknown): value is SyncRecord {
  return (
    isObject(value) &&
    typeof value.kind === 'string' &&
    typeof value.id === 'string' &&
    isObject(value.fields) &&
    isObject(value.stamps)
  );
}

const pullResponseSchema = yup.object({
  records: yup
    .mixed((value): value is SyncRecord[] => Array.isArray(value) && value.every(isSyncRecord))
    .typeError('${path} must be a list of sync records')
    .defined(),
  cursor: yup.string().defined(),
  hasMore: yup.boolean().defined(),
  remainingCount: yup.number(),
});

export function createSyncTransport(http: HttpClient): SyncTransport {
  const request = { path: '/sync', timeoutMs: SYNC_TIMEOUT_MS };
  return {
    pushChanges: (changes) =>
      http.requestJson({
        ...request,
        method: 'POST',
        body: { changes },
        schema: yup.object({
          results: yup.array(changeResultSchema).length(changes.length).defined(),
          serverTime: yup.string().datetime().defined(),
        }),
      }),

    async pullRecords(cursor) {
      const page = await http.requestJson({
        ...request,
        query: { since: cursor },
        schema: pullResponseSchema,
      });
      // A newer server may have kinds that this app has no table for.
      return { ...page, records: page.records.filter(({ kind }) => kind in KIND_DEFINITIONS) };
    },
  };
}
