import {
  applyFieldDefaults,
  KIND_DEFINITIONS,
  type FieldsOf,
  type NewFieldsOf,
  type RecordKind,
} from '@taperline/domain/records';
import { areValuesEqual, isAthleteWritable, type FieldValues } from '@taperline/domain/sync';
import type { RecordRef } from './stampedRecords';

/**
 * `create` writes every field, and so also replaces or revives a record with the same id.
 * `createDefault` does nothing if the id exists, and its values lose to any edit from any phone.
 */
export type RecordEditOf<Kind extends RecordKind> =
  | { action: 'create' | 'createDefault'; kind: Kind; id: string; fields: NewFieldsOf<Kind> }
  | { action: 'update'; kind: Kind; id: string; fields: Partial<FieldsOf<Kind>> }
  | { action: 'delete' | 'restore'; kind: Kind; id: string };

export type RecordEdit = { [Kind in RecordKind]: RecordEditOf<Kind> }[RecordKind];

class RecordWriteError extends Error {
  override readonly name = 'RecordWriteError';

  constructor(
    readonly code: 'pro_required' | 'not_writable' | 'not_found',
    { kind, id }: RecordRef,
  ) {
    super(`Cannot write ${kind} ${id}: ${code}`);
  }
}

/** Deleting a Pro record, and undoing that, need no subscription. */
export function assertEditAllowed(edit: RecordEdit, isPro: boolean): void {
  const { writer } = KIND_DEFINITIONS[edit.kind];
  if (writer === 'proAthlete' && !isPro && 'fields' in edit) {
    throw new RecordWriteError('pro_required', edit);
  }
}

/** Returns the fields of `updates` that differ from `current`, with the rest of their groups. */
function selectUpdatedFields(
  kind: RecordKind,
  current: FieldValues,
  updates: FieldValues,
): FieldValues {
  const fieldGroups: string[][] = KIND_DEFINITIONS[kind].fieldGroups ?? [];
  const changedNames = Object.keys(KIND_DEFINITIONS[kind].fields).filter(
    (name) => updates[name] !== undefined && !areValuesEqual(updates[name], current[name]),
  );
  const names = changedNames.flatMap(
    (name) => fieldGroups.find((fieldGroup) => fieldGroup.includes(name)) ?? name,
  );
  return Object.fromEntries(
    names.map((name) => [name, updates[name] === undefined ? current[name] : updates[name]]),
  );
}

function selectEditedFields(
  edit: RecordEdit,
  current: FieldValues | undefined,
  stamp: string,
): FieldValues {
  if (edit.action === 'createDefault' && current) return {};
  if (edit.action === 'create' || edit.action === 'createDefault') {
    return { ...applyFieldDefaults(edit.kind, edit.fields), deletedAt: null };
  }
  if (!current) throw new RecordWriteError('not_found', edit);
  if (edit.action === 'update') return selectUpdatedFields(edit.kind, current, edit.fields);
  return { deletedAt: edit.action === 'delete' ? stamp : null };
}

/** Returns the fields that `edit` writes; none if it changes nothing. */
export function getEditedFields(
  edit: RecordEdit,
  current: FieldValues | undefined,
  stamp: string,
): FieldValues {
  const fields = selectEditedFields(edit, current, stamp);
  if (isAthleteWritable(edit.kind, current ?? {}, fields)) return fields;
  throw new RecordWriteError('not_writable', edit);
}
