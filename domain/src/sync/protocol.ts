import type { RecordKind } from '../records';

/** Field values by name. `deletedAt` is a field like any other. */
export type FieldValues = Record<string, unknown>;

/** The `updatedAt` of the last write to each field, as `Date.toISOString()` formats it. */
export type FieldStamps = Record<string, string>;

export interface SyncChange {
  kind: RecordKind;
  id: string;
  updatedAt: string;
  fields: FieldValues;
}

export interface SyncRecord extends SyncChange {
  stamps: FieldStamps;
}

export const REFUSAL_CODES = [
  'clock_ahead',
  'invalid_change',
  'incomplete_record',
  'not_writable',
  'pro_required',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export interface ChangeResult {
  id: string;
  /** `applied` also covers a change whose fields all lost to later writes. */
  status: 'applied' | 'refused';
  code?: RefusalCode;
  message?: string;
}

export interface PushResponse {
  /** One result per change, in request order. */
  results: ChangeResult[];
  serverTime: string;
}

export interface PullResponse {
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
  /** The number of records after this page, for a progress bar. Absent means 0. */
  remainingCount?: number;
}

/** The code of the 409 response to a cursor from a history that the server no longer has. */
export const CURSOR_INVALID_CODE = 'cursor_invalid';

/** The stamp of default records, such as template items. Any edit wins over it. */
export const OLDEST_STAMP = '1970-01-01T00:00:00.000Z';

export const MAX_CLOCK_LEAD_MS = 60_000;
export const MAX_PUSH_CHANGE_COUNT = 2000;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
