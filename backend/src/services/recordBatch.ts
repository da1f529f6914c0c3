import {
  getLatestStamp,
  mergeChange,
  type StampedFields,
  type SyncChange,
  type SyncRecord,
} from '@taperline/domain/sync';
import { mapKinds, RECORD_COLUMNS } from '../db/recordColumns';
import type { RecordKey } from '../db/records';
import type { Refusal } from './changeValidation';

/** By kind, the state before the first change. A default has no stamp, so any write replaces it. */
const INITIAL_STATES = mapKinds<StampedFields>((kind) => {
  const defaults = RECORD_COLUMNS[kind]
    .filter(({ schema }) => schema.spec.default !== undefined)
    .map(({ fieldName, schema }) => [fieldName, schema.getDefault()]);
  return { fields: Object.fromEntries(defaults), stamps: {} };
});

function serializeKey({ kind, id }: RecordKey): string {
  return `${kind}:${id}`;
}

/** Merges changes into stored records in memory, so that each record is written at most once. */
export class RecordBatch {
  private readonly storedRecords: Map<string, SyncRecord>;
  private readonly modifiedRecords = new Map<string, SyncRecord>();

  constructor(storedRecords: SyncRecord[]) {
    this.storedRecords = new Map(storedRecords.map((record) => [serializeKey(record), record]));
  }

  getState(recordKey: RecordKey): StampedFields {
    const key = serializeKey(recordKey);
    return (
      this.modifiedRecords.get(key) ?? this.storedRecords.get(key) ?? INITIAL_STATES[recordKey.kind]
    );
  }

  /** Refuses a change that would create a record without one of its required fields. */
  applyChange(change: SyncChange): Refusal | undefined {
    const { kind, id } = change;
    const current = this.getState(change);
    const merged = mergeChange(current, change);

    const missing = RECORD_COLUMNS[kind].find(({ fieldName }) => !(fieldName in merged.fields));
    if (missing) {
      const message = `${missing.fieldName} is required in a new ${kind}`;
      return { code: 'incomplete_record', message };
    }

    if (merged !== current) {
      const updatedAt = getLatestStamp(merged.stamps);
      this.modifiedRecords.set(serializeKey(change), { kind, id, updatedAt, ...merged });
    }
    return undefined;
  }

  /** Returns the fields that the record had before this batch; undefined for a new record. */
  getStoredFields(recordKey: RecordKey): StampedFields['fields'] | undefined {
    return this.storedRecords.get(serializeKey(recordKey))?.fields;
  }

  getModifiedRecords(): SyncRecord[] {
    return [...this.modifiedRecords.values()];
  }
}
