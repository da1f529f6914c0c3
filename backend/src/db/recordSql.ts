import { KIND_DEFINITIONS, type RecordKind } from '@taperline/domain/records';
import { mapKinds, RECORD_COLUMNS } from './recordColumns';

// These fragments are built from the kind definitions alone and never contain user input.

/** Formats a timestamptz column as `Date.toISOString()` does. */
function buildInstantSql(columnName: string): string {
  return `to_char("${columnName}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildSelectSql(kind: RecordKind): string {
  const fields = RECORD_COLUMNS[kind].map(
    ({ fieldName, columnName, format }) =>
      `${format === 'date-time' ? buildInstantSql(columnName) : `"${columnName}"`} as "${fieldName}"`,
  );
  return `
    select '${kind}' as kind, id, ${buildInstantSql('updated_at')} as "updatedAt",
      (select to_json(field_row) from (select ${fields.join(', ')}) as field_row) as fields, stamps
    from ${KIND_DEFINITIONS[kind].table}`;
}

function buildConflictSql(kind: RecordKind): string {
  const fieldColumnNames = RECORD_COLUMNS[kind].map((column) => column.columnName);
  const assignments = ['version', 'updated_at', 'stamps', 'byte_count', ...fieldColumnNames].map(
    (name) => `"${name}" = excluded."${name}"`,
  );
  return `on conflict (user_id, id) do update set ${assignments.join(', ')}`;
}

/** By kind, a `select … from` whose rows have the shape of `SyncRecord`. */
export const SELECT_RECORDS_SQL = mapKinds(buildSelectSql);

/** By kind, the `on conflict` clause that overwrites a stored row. */
export const OVERWRITE_RECORD_SQL = mapKinds(buildConflictSql);
