import {
  KIND_DEFINITIONS,
  RECORD_KINDS,
  type FieldShape,
  type RecordKind,
} from '@taperline/domain/records';
import type { FieldValues } from '@taperline/domain/sync';
import type { SqlRow, SqlValue } from './sql';

export interface FieldColumn {
  field: string;
  column: string;
  encoding: 'plain' | 'boolean' | 'json';
  defaultValue: unknown;
}

const DELETED_AT_COLUMN: FieldColumn = {
  field: 'deletedAt',
  column: 'deleted_at',
  encoding: 'plain',
  defaultValue: null,
};

export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function getEncoding(schemaType: string): FieldColumn['encoding'] {
  if (schemaType === 'string' || schemaType === 'number') return 'plain';
  return schemaType === 'boolean' ? 'boolean' : 'json';
}

function describeColumns(shape: FieldShape): FieldColumn[] {
  const columns = Object.entries(shape).map(([field, schema]) => ({
    field,
    column: getColumnName(field),
    encoding: getEncoding(schema.type),
    defaultValue: schema.getDefault() ?? null,
  }));
  return [...columns, DELETED_AT_COLUMN];
}

/** The synced fields of each kind, `deletedAt` included. */
export const FIELD_COLUMNS = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, describeColumns(KIND_DEFINITIONS[kind].fields)]),
) as Record<RecordKind, FieldColumn[]>;

/** Returns the column values of `fields`, in the order of `FIELD_COLUMNS[kind]`. */
export function encodeFields(kind: RecordKind, fields: FieldValues): SqlValue[] {
  return FIELD_COLUMNS[kind].map(({ field, encoding, defaultValue }) => {
    const value = fields[field] === undefined ? defaultValue : fields[field];
    if (value === null || encoding === 'plain') return value as SqlValue;
    return encoding === 'boolean' ? Number(value) : JSON.stringify(value);
  });
}

export function decodeFields(kind: RecordKind, row: SqlRow): FieldValues {
  const fields: FieldValues = {};
  for (const { field, column, encoding } of FIELD_COLUMNS[kind]) {
    const value = row[column];
    if (value === null || encoding === 'plain') fields[field] = value;
    else fields[field] = encoding === 'boolean' ? value === 1 : JSON.parse(value as string);
  }
  return fields;
}
