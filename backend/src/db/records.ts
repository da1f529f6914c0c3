import { KIND_DEFINITIONS, type RecordKind, type RecordOf } from '@taperline/domain/records';
import type { SyncRecord } from '@taperline/domain/sync';
import { group } from 'd3-array';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { toColumnName } from './recordColumns';
import { SELECT_RECORDS_SQL } from './recordSql';

const ITERATION_PAGE_SIZE = 200;

export type RecordKey = Pick<SyncRecord, 'kind' | 'id'>;

type Condition<Value> = Value | Value[] | { from: Value; to: Value };

export interface RecordQuery<Kind extends RecordKind> {
  /** By field: a value, a list of values, or an inclusive range. */
  where?: { [Name in keyof RecordOf<Kind>]?: Condition<RecordOf<Kind>[Name]> };
  includeDeleted?: boolean;
}

function buildCondition(fieldName: string, condition: unknown): RawBuilder<boolean> {
  const column = sql.id(toColumnName(fieldName));
  if (condition === null) return sql`${column} is null`;
  if (Array.isArray(condition)) return sql`${column} = any(${condition})`;
  if (typeof condition === 'object' && 'from' in condition && 'to' in condition) {
    return sql`${column} between ${condition.from} and ${condition.to}`;
  }
  return sql`${column} = ${condition}`;
}

function flattenRecord<Kind extends RecordKind>(record: SyncRecord): RecordOf<Kind> {
  return { id: record.id, updatedAt: record.updatedAt, ...record.fields } as RecordOf<Kind>;
}

export async function listRecords<Kind extends RecordKind>(
  database: Database,
  userId: string,
  kind: Kind,
  { where, includeDeleted = false }: RecordQuery<Kind> = {},
): Promise<RecordOf<Kind>[]> {
  const filter = { ...where, ...(includeDeleted ? {} : { deletedAt: null }), userId };
  const conditions = Object.entries(filter).map(([name, value]) => buildCondition(name, value));
  const { rows } = await sql<SyncRecord>`
    ${sql.raw(SELECT_RECORDS_SQL[kind])}
    where ${sql.join(conditions, sql` and `)}
    order by id`.execute(database);
  return rows.map(flattenRecord<Kind>);
}

/** Yields every record of `kind`, deleted ones included, one page per query. */
export async function* iterateRecordPages<Kind extends RecordKind>(
  database: Database,
  userId: string,
  kind: Kind,
): AsyncIterable<RecordOf<Kind>[]> {
  let lastId: string | undefined;
  do {
    // The subquery applies the limit before any row is serialized, whichever index is chosen.
    const { rows } = await sql<SyncRecord>`
      ${sql.raw(SELECT_RECORDS_SQL[kind])}
      where user_id = ${userId} and id = any(array(
        select id from ${sql.table(KIND_DEFINITIONS[kind].table)}
        where user_id = ${userId} and ${lastId ? sql`id > ${lastId}` : sql`true`}
        order by id limit ${ITERATION_PAGE_SIZE}
      ))
      order by id`.execute(database);
    yield rows.map(flattenRecord<Kind>);
    lastId = rows[ITERATION_PAGE_SIZE - 1]?.id;
  } while (lastId);
}

/** Reads the stored records among `keys`, deleted ones included, in one statement. */
export async function findSyncRecords(
  database: Database,
  userId: string,
  keys: RecordKey[],
): Promise<SyncRecord[]> {
  if (keys.length === 0) return [];
  const selects = [...group(keys, (key) => key.kind)].map(
    ([kind, kindKeys]) => sql`
      ${sql.raw(SELECT_RECORDS_SQL[kind])}
      where user_id = ${userId} and id = any(${kindKeys.map((key) => key.id)})`,
  );
  const { rows } = await sql<SyncRecord>`${sql.join(selects, sql` union all `)}`.execute(database);
  return rows;
}
