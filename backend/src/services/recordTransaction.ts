import type { FieldsOf, RecordKind, RecordOf } from '@taperline/domain/records';
import { getLatestStamp } from '@taperline/domain/sync';
import { AccountDeletedError } from '../core/errors';
import type { Database } from '../db/database';
import { findSyncRecords, listRecords, type RecordKey, type RecordQuery } from '../db/records';
import { lockSyncPosition, saveSyncRecords, type SyncPosition } from '../db/recordWrites';
import { isRefusal, parseChange } from './changeValidation';
import { RecordBatch } from './recordBatch';

/** Creates the record or updates the given fields. Setting `deletedAt` deletes or restores it. */
export type RecordWrite = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    fields: Partial<FieldsOf<Kind>> & { deletedAt?: string | null };
  };
}[RecordKind];

export class InvalidRecordError extends Error {}

/** Access to one user's records inside a transaction that holds the user's write lock. */
export class RecordTransaction {
  constructor(
    /** The open transaction, for statements on other tables. */
    readonly database: Database,
    readonly userId: string,
    private position: SyncPosition,
  ) {}

  listRecords<Kind extends RecordKind>(
    kind: Kind,
    query?: RecordQuery<Kind>,
  ): Promise<RecordOf<Kind>[]> {
    return listRecords(this.database, this.userId, kind, query);
  }

  async loadBatch(keys: RecordKey[]): Promise<RecordBatch> {
    return new RecordBatch(await findSyncRecords(this.database, this.userId, keys));
  }

  async saveBatch(batch: RecordBatch): Promise<void> {
    const records = batch.getModifiedRecords();
    this.position = await saveSyncRecords(this.database, this.userId, this.position, records);
  }

  /**
   * Writes as the server, with stamps later than the stored ones. Throws `InvalidRecordError`, and
   * writes nothing, if one of `writes` is invalid.
   */
  writeRecords(writes: RecordWrite[]): Promise<void> {
    return this.applyWrites(writes, Date.now());
  }

  /**
   * Like `writeRecords`, with stamps only 1 ms after the stored ones, so that an edit which a phone
   * has made but not yet pushed still wins.
   */
  writeInferredRecords(writes: RecordWrite[]): Promise<void> {
    return this.applyWrites(writes, 0);
  }

  private async applyWrites(writes: RecordWrite[], minStampMs: number): Promise<void> {
    const batch = await this.loadBatch(writes);
    for (const { kind, id, fields } of writes) {
      const latestStampMs = Date.parse(getLatestStamp(batch.getState({ kind, id }).stamps));
      const updatedAt = new Date(Math.max(minStampMs, latestStampMs + 1)).toISOString();
      const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
      const change = parseChange({
        kind,
        id,
        updatedAt,
        fields: Object.fromEntries(definedFields),
      });
      const refusal = isRefusal(change) ? change : batch.applyChange(change);
      if (refusal) throw new InvalidRecordError(`Invalid ${kind} ${id}: ${refusal.message}`);
    }
    await this.saveBatch(batch);
  }
}

/** Commits when `operation` resolves. Throws `AccountDeletedError` for a deleted account. */
export function runRecordTransaction<Result>(
  database: Database,
  userId: string,
  operation: (transaction: RecordTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const position = await lockSyncPosition(transaction, userId);
    if (!position) throw new AccountDeletedError();
    return operation(new RecordTransaction(transaction, userId, position));
  });
}
