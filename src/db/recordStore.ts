import type { RecordKind, RecordOf } from '@taperline/domain/records';
import type { Database } from './database';
import { assertEditAllowed, type RecordEdit } from './recordEdits';
import { listLiveRecords, type RecordQuery } from './recordQueries';
import { applyEdits } from './recordWrites';

/** One account's records. Reads omit deleted records and the children of deleted races. */
export interface RecordStore {
  database: Database;
  ownerId: string;
  getRecord<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordOf<Kind> | null>;
  listRecords<Kind extends RecordKind>(
    kind: Kind,
    query?: RecordQuery<Kind>,
  ): Promise<RecordOf<Kind>[]>;
  /** Applies all of `edits` or none, and queues them for the server. */
  writeRecords(edits: readonly RecordEdit[]): Promise<void>;
}

export interface RecordStoreOptions {
  database: Database;
  ownerId: string;
  getNowMs: () => number;
  isPro: () => boolean;
  /** Called after a commit. `writeRecords` resolves once it has. */
  onWrite: (kinds: ReadonlySet<RecordKind>) => Promise<void>;
}

export function createRecordStore(options: RecordStoreOptions): RecordStore {
  const { database, ownerId, getNowMs, isPro, onWrite } = options;

  function listRecords<Kind extends RecordKind>(
    kind: Kind,
    query: RecordQuery<Kind> = {},
  ): Promise<RecordOf<Kind>[]> {
    return database.read((connection) => listLiveRecords({ connection, ownerId }, kind, query));
  }

  async function getRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<RecordOf<Kind> | null> {
    const [record] = await listRecords(kind, { where: { id } } as RecordQuery<Kind>);
    return record ?? null;
  }

  async function writeRecords(edits: readonly RecordEdit[]): Promise<void> {
    const hasPro = isPro();
    for (const edit of edits) assertEditAllowed(edit, hasPro);
    const changes = await database.transact((connection) =>
      applyEdits({ connection, ownerId }, edits, getNowMs()),
    );
    if (changes.length > 0) await onWrite(new Set(changes.map((change) => change.kind)));
  }

  return { database, ownerId, getRecord, listRecords, writeRecords };
}
