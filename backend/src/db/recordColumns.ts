import {
  defineInstant,
  KIND_DEFINITIONS,
  RECORD_KINDS,
  type FieldMeta,
  type FieldShape,
  type RecordKind,
} from '@taperline/domain/records';
import type * as yup from 'yup';

export interface RecordColumn {
  fieldName: string;
  columnName: string;
  schema: yup.AnySchema;
  format: FieldMeta['format'];
}

/** Computes a value once for every record kind. */
export function mapKinds<Value>(compute: (kind: RecordKind) => Value): Record<RecordKind, Value> {
  const entries = RECORD_KINDS.map((kind) => [kind, compute(kind)]);
  return Object.fromEntries(entries) as Record<RecordKind, Value>;
}

export function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The fields that carry a stamp: those of the kind, and `deletedAt`. */
export const SYNCED_FIELDS = mapKinds<FieldShape>((kind) => ({
  ...KIND_DEFINITIONS[kind].fields,
  deletedAt: defineInstant().nullable().default(null),
}));

export const RECORD_COLUMNS = mapKinds<RecordColumn[]>((kind) =>
  Object.entries(SYNCED_FIELDS[kind]).map(([fieldName, schema]) => ({
    fieldName,
    columnName: toColumnName(fieldName),
    schema,
    format: (schema.meta() as FieldMeta | undefined)?.format,
  })),
);
