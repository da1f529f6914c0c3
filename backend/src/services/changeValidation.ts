import { defineEnum, defineId, defineInstant, RECORD_KINDS } from '@taperline/domain/records';
import type { RefusalCode, SyncChange } from '@taperline/domain/sync';
import * as yup from 'yup';
import { toJsonSchema } from '../core/jsonSchema';
import { compileValidator, describeValidationErrors, jsonAjv } from '../core/validation';
import { mapKinds, RECORD_COLUMNS, SYNCED_FIELDS } from '../db/recordColumns';

export interface Refusal {
  code: RefusalCode;
  message: string;
}

const validateEnvelope = jsonAjv.compile<SyncChange>({
  type: 'object',
  required: ['kind', 'id', 'updatedAt', 'fields'],
  properties: {
    kind: toJsonSchema(defineEnum(RECORD_KINDS)),
    id: toJsonSchema(defineId()),
    updatedAt: toJsonSchema(defineInstant()),
    fields: { type: 'object' },
  },
});

// An absent field means "unchanged", so no field is required and none takes its default here.
const FIELD_VALIDATORS = mapKinds((kind) => {
  const fields = RECORD_COLUMNS[kind].map(({ fieldName, schema }) => [
    fieldName,
    schema.optional().default(undefined),
  ]);
  return compileValidator(yup.object(Object.fromEntries(fields)));
});

export function isRefusal(value: SyncChange | Refusal): value is Refusal {
  return 'code' in value;
}

/** Ids, stamps and tied values are compared as text, so they take the form that PostgreSQL returns. */
function normalizeChange({ kind, id, updatedAt, fields }: SyncChange): SyncChange {
  const normalizedFields = { ...fields };
  for (const { fieldName, format } of RECORD_COLUMNS[kind]) {
    const value = fields[fieldName];
    if (typeof value !== 'string') continue;
    if (format === 'uuid') normalizedFields[fieldName] = value.toLowerCase();
    if (format === 'date-time') normalizedFields[fieldName] = new Date(value).toISOString();
  }
  return {
    kind,
    id: id.toLowerCase(),
    updatedAt: new Date(updatedAt).toISOString(),
    fields: normalizedFields,
  };
}

export function parseChange(input: unknown): SyncChange | Refusal {
  if (!validateEnvelope(input)) {
    const { message } = describeValidationErrors(validateEnvelope.errors, 'change');
    return { code: 'invalid_change', message };
  }

  const { kind, id, updatedAt } = input;
  // The id comes from the envelope and the owner from the token, regardless of `fields`.
  const { id: _id, userId: _userId, ...fields } = input.fields;
  const unknownName = Object.keys(fields).find((name) => !Object.hasOwn(SYNCED_FIELDS[kind], name));
  if (unknownName !== undefined) {
    return { code: 'not_writable', message: `${unknownName} is not a field of ${kind}` };
  }

  const validateFields = FIELD_VALIDATORS[kind];
  if (!validateFields(fields)) {
    const { message } = describeValidationErrors(validateFields.errors, 'fields');
    return { code: 'invalid_change', message };
  }

  return normalizeChange({ kind, id, updatedAt, fields });
}
