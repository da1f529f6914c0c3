import { randomUUID } from 'node:crypto';
import type { FieldsOf, NewFieldsOf, RecordKind } from '@taperline/domain/records';
import {
  createRecordStore,
  createReplica,
  initializeDatabase,
  type Database,
  type RecordEdit,
} from '@/db';
import { createSyncEngine, type PullProgress } from '@/services/sync/engine';
import type { SyncTransport } from '@/services/sync/transport';
import { createMemorySyncServer } from './memorySyncServer';
import { openSqlJsDriver } from './sqlJsDriver';

export async function openTestDatabase() {
  return initializeDatabase(await openSqlJsDriver());
}

interface TestPhoneOptions {
  transport?: SyncTransport;
  database?: Database;
  ownerId?: string;
  clockSkewMs?: number;
  isPro?: boolean;
}

/** The app's record store and sync engine on SQLite. A test may change `settings` at any time. */
export async function createTestPhone({
  ownerId = 'athlete',
  clockSkewMs = 0,
  isPro = true,
  ...options
}: TestPhoneOptions = {}) {
  const database = options.database ?? (await openTestDatabase());
  const settings = { clockSkewMs, isPro };
  const transport = { ...(options.transport ?? createMemorySyncServer()) };
  const getNowMs = () => Date.now() + settings.clockSkewMs;
  const store = createRecordStore({
    database,
    ownerId,
    getNowMs,
    isPro: () => settings.isPro,
    onWrite: async () => undefined,
  });
  const kindsChangedBySync: RecordKind[] = [];
  const replica = createReplica({
    database,
    ownerId,
    onChange: async (kinds) => void kindsChangedBySync.push(...kinds),
  });
  const pullProgress: PullProgress[] = [];
  const engine = createSyncEngine({
    replica,
    transport,
    getNowMs,
    onPullProgress: (progress) => pullProgress.push(progress),
  });

  return {
    ...store,
    ...engine,
    replica,
    settings,
    transport,
    pullProgress,
    kindsChangedBySync,
    async createRecord<Kind extends RecordKind>(
      kind: Kind,
      fields: NewFieldsOf<Kind>,
      id: string = randomUUID(),
    ) {
      await store.writeRecords([{ action: 'create', kind, id, fields } as RecordEdit]);
      return id;
    },
    updateRecord: <Kind extends RecordKind>(
      kind: Kind,
      id: string,
      fields: Partial<FieldsOf<Kind>>,
    ) => store.writeRecords([{ action: 'update', kind, id, fields } as RecordEdit]),
    deleteRecord: (kind: RecordKind, id: string) =>
      store.writeRecords([{ action: 'delete', kind, id }]),
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
