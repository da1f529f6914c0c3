import type { NewFieldsOf, RecordKind } from '@taperline/domain/records';
import { selectEditedValues } from '@taperline/domain/sync';
import { useState } from 'react';
import type { RecordEdit } from '@/db';
import { createRecordId, useRecordWriter } from './useRecords';

/**
 * Returns a form's save function, which resolves to the record's id. It creates a record when
 * `record` is absent, and otherwise writes only the fields changed since the form opened. It
 * compares record fields instead of taking the form's `editedValues`, because a form can hold them
 * in another shape, such as `dueDate` and `dueTime` for `dueAt`.
 */
export function useRecordSaver<Kind extends RecordKind>(
  kind: Kind,
  record: (NewFieldsOf<Kind> & { id: string }) | undefined,
): (fields: NewFieldsOf<Kind>) => Promise<string> {
  const writeRecords = useRecordWriter();
  const [original] = useState(record);

  return async function saveRecord(fields) {
    const id = original?.id ?? createRecordId();
    const edit = original
      ? { action: 'update', kind, id, fields: selectEditedValues(fields, original) }
      : { action: 'create', kind, id, fields };
    await writeRecords([edit as RecordEdit]);
    return id;
  };
}
