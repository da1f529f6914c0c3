import { KIND_DEFINITIONS, type RecordKind, type RecordOf } from '@taperline/domain/records';
import { decodeFields, FIELD_COLUMNS, getColumnName } from './recordCodec';
import { IN_JSON_LIST, type OwnerScope, type SqlRow, type SqlValue } from './sql';

type Scalar = string | number | boolean | null;

/** One value, any of several values, or an inclusive range. */
type FieldFilter<Value> =
  | Value
  | Value[]
  | { from?: Extract<Value, string | number>; to?: Extract<Value, string | number> };

export interface RecordQuery<Kind extends RecordKind> {
  where?: { [Name in keyof RecordOf<Kind>]?: FieldFilter<RecordOf<Kind>[Name]> };
  orderBy?: Extract<keyof RecordOf<Kind>, string>;
  descending?: boolean;
  limit?: number;
}

interface SqlFragment {
  sql: string;
  params: SqlValue[];
}

const RACE_NOT_DELETED = `NOT EXISTS (
  SELECT 1 FROM planned_races AS race
  WHERE race.owner_id = record.owner_id AND race.id = record.planned_race_id
    AND race.deleted_at IS NOT NULL)`;

export function belongsToRace(kind: RecordKind): boolean {
  return 'plannedRaceId' in KIND_DEFINITIONS[kind].fields;
}

function buildConditions(field: string, filter: FieldFilter<Scalar> | undefined): SqlFragment[] {
  const column = `"${getColumnName(field)}"`;
  if (filter === undefined) return [];
  if (Array.isArray(filter)) {
    return [{ sql: `${column} ${IN_JSON_LIST}`, params: [JSON.stringify(filter)] }];
  }
  if (typeof filter === 'boolean') return [{ sql: `${column} = ?`, params: [Number(filter)] }];
  if (filter === null || typeof filter !== 'object') {
    return [{ sql: `${column} IS ?`, params: [filter] }];
  }
  const bounds: SqlFragment[] = [];
  if (filter.from !== undefined) bounds.push({ sql: `${column} >= ?`, params: [filter.from] });
  if (filter.to !== undefined) bounds.push({ sql: `${column} <= ?`, params: [filter.to] });
  return bounds;
}

export function buildRecordSelect<Kind extends RecordKind>(
  ownerId: string,
  kind: Kind,
  { where = {}, orderBy, descending = false, limit }: RecordQuery<Kind>,
): SqlFragment {
  const { table } = KIND_DEFINITIONS[kind];
  const columns = FIELD_COLUMNS[kind].map(({ column }) => `"${column}"`);
  const conditions = Object.entries(where).flatMap(([field, filter]) =>
    buildConditions(field, filter as FieldFilter<Scalar> | undefined),
  );
  const clauses = [
    `SELECT id, updated_at, ${columns.join()} FROM ${table} AS record`,
    'WHERE owner_id = ? AND deleted_at IS NULL',
    ...conditions.map(({ sql }) => `AND ${sql}`),
  ];
  const params = [ownerId, ...conditions.flatMap((condition) => condition.params)];
  if (belongsToRace(kind)) clauses.push(`AND ${RACE_NOT_DELETED}`);
  if (orderBy) {
    const direction = descending ? 'DESC' : 'ASC';
    clauses.push(`ORDER BY "${getColumnName(orderBy)}" ${direction}, id ${direction}`);
  }
  if (limit !== undefined) {
    clauses.push('LIMIT ?');
    params.push(limit);
  }
  return { sql: clauses.join(' '), params };
}

/** Lists the matching records that are not deleted and do not belong to a deleted race. */
export async function listLiveRecords<Kind extends RecordKind>(
  { connection, ownerId }: OwnerScope,
  kind: Kind,
  query: RecordQuery<Kind>,
): Promise<RecordOf<Kind>[]> {
  const { sql, params } = buildRecordSelect(ownerId, kind, query);
  const rows = await connection.getAllAsync<SqlRow>(sql, params);
  return rows.map((row) => decodeRecord(kind, row));
}

/** Converts a row that has `id`, `updated_at` and every field column of `kind`. */
function decodeRecord<Kind extends RecordKind>(kind: Kind, row: SqlRow): RecordOf<Kind> {
  const record = decodeFields(kind, row);
  record.id = row.id;
  record.updatedAt = row.updated_at;
  return record as RecordOf<Kind>;
}
