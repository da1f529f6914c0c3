import { KIND_DEFINITIONS, type FieldShape } from '@taperline/domain/records';
import {
  CURSOR_INVALID_CODE,
  getLatestStamp,
  isAthleteWritable,
  MAX_CLOCK_LEAD_MS,
  mergeChange,
  requiresPro,
  selectWinningFields,
  type RefusalCode,
  type SyncChange,
  type SyncRecord,
} from '@taperline/domain/sync';
import { RequestError } from '@/services/http';

const UNSTORABLE_TEXT_PATTERN = /(?<!\\)\\u(0000|d[89a-f][0-9a-f]{2})/;

function getInitialState({ kind }: SyncChange) {
  const defaults = Object.entries(KIND_DEFINITIONS[kind].fields).map(([name, schema]) => [
    name,
    schema.getDefault(),
  ]);
  return { fields: { ...Object.fromEntries(defaults), deletedAt: null }, stamps: {} };
}

function validateChange({ kind, fields }: SyncChange): RefusalCode | undefined {
  const definition = KIND_DEFINITIONS[kind];
  if (!definition) return 'invalid_change';
  const shape: FieldShape = definition.fields;
  const entries = Object.entries(fields).filter(([name]) => name !== 'deletedAt');
  if (entries.some(([name]) => !(name in shape))) {
    return 'not_writable';
  }
  const isValid = entries.every(([name, value]) =>
    shape[name]?.isValidSync(value, { strict: true }),
  );
  // JSON.stringify escapes a NUL and half of a surrogate pair, which PostgreSQL cannot store.
  return isValid && !UNSTORABLE_TEXT_PATTERN.test(JSON.stringify(fields))
    ? undefined
    : 'invalid_change';
}

/** One account's sync server, in memory. It is a `SyncTransport`, and follows the real one's rules. */
export function createMemorySyncServer({
  isPro = () => false,
  pageSize = 1000,
}: { isPro?: () => boolean; pageSize?: number } = {}) {
  /** Every version of every record, oldest first. A cursor is the `commitId` of one of them. */
  let log: { commitId: string; record: SyncRecord }[] = [];
  let commitCount = 0;

  function listLatestEntries(startIndex = 0) {
    const entriesByKey = new Map<string, (typeof log)[number]>();
    for (const entry of log.slice(startIndex)) {
      const key = `${entry.record.kind}:${entry.record.id}`;
      entriesByKey.delete(key);
      entriesByKey.set(key, entry);
    }
    return [...entriesByKey.values()];
  }

  function getRecord(kind: string, id: string) {
    return log.findLast(({ record }) => record.kind === kind && record.id === id)?.record;
  }

  function getState(change: SyncChange) {
    return getRecord(change.kind, change.id) ?? getInitialState(change);
  }

  function writeRecord(change: SyncChange) {
    const current = getState(change);
    const merged = mergeChange(current, change);
    if (merged === current) return;
    commitCount += 1;
    const record = {
      kind: change.kind,
      id: change.id,
      updatedAt: getLatestStamp(merged.stamps),
      ...merged,
    };
    log.push({ commitId: String(commitCount), record });
  }

  function authorizeChange(change: SyncChange): RefusalCode | undefined {
    if (Date.parse(change.updatedAt) > Date.now() + MAX_CLOCK_LEAD_MS) return 'clock_ahead';
    const current = getState(change);
    if (!isAthleteWritable(change.kind, current.fields, change.fields)) return 'not_writable';
    const winners = selectWinningFields(current, change);
    if (!isPro() && requiresPro(current, change)) return 'pro_required';
    return Object.values({ ...current.fields, ...winners }).includes(undefined)
      ? 'incomplete_record'
      : undefined;
  }

  function applyChange(change: SyncChange) {
    const code = validateChange(change) ?? authorizeChange(change);
    if (code) return { id: change.id, status: 'refused' as const, code };
    writeRecord(change);
    return { id: change.id, status: 'applied' as const };
  }

  return {
    async pushChanges(changes: readonly SyncChange[]) {
      return { results: changes.map(applyChange), serverTime: new Date().toISOString() };
    },

    async pullRecords(since: string | null) {
      const cursor = since ?? '0';
      const startIndex = log.findIndex(({ commitId }) => commitId === cursor) + 1;
      if (startIndex === 0 && cursor !== '0') {
        throw new RequestError(CURSOR_INVALID_CODE, `Unknown cursor ${cursor}`, 409);
      }
      const entries = listLatestEntries(startIndex);
      const page = entries.slice(0, pageSize);
      return {
        records: page.map(({ record }) => record),
        cursor: page.at(-1)?.commitId ?? cursor,
        hasMore: entries.length > page.length,
        remainingCount: entries.length - page.length,
      };
    },

    /** Writes as server code does: any kind, with no checks. */
    writeRecord,
    getRecord,
    listRecords: (kind?: string) =>
      listLatestEntries()
        .map(({ record }) => record)
        .filter((record) => !kind || record.kind === kind),

    /** Returns a function that restores the server to its present state. */
    createBackup() {
      const backup = [...log];
      return function restoreBackup() {
        log = [...backup];
      };
    },
  };
}
