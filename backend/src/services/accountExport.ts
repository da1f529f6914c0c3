import {
  streamJsonArray,
  streamJsonObject,
  streamJsonValue,
  type JsonChunks,
} from '../core/jsonStream';
import { mapKinds } from '../db/recordColumns';
import { iterateRecordPages } from '../db/records';
import { listSessions } from '../db/sessions';
import type { User } from '../db/users';
import { toAccount } from './accounts';
import { iterateSamplePages } from './activitySamples';
import { listConnections } from './connections/status';
import type { ServerContext } from './context';

/**
 * Streams everything stored about `user` as one JSON object. Each page is its own query, so a slow
 * download holds no database connection.
 */
export async function exportAccount(context: ServerContext, user: User): Promise<JsonChunks> {
  const { database } = context;
  return streamJsonObject({
    exportedAt: streamJsonValue(new Date()),
    account: streamJsonValue(toAccount(user)),
    sessions: streamJsonValue(await listSessions(database, user.id)),
    connections: streamJsonValue(await listConnections(context, user.id)),
    records: streamJsonObject(
      mapKinds((kind) => streamJsonArray(iterateRecordPages(database, user.id, kind))),
    ),
    activitySamples: streamJsonArray(iterateSamplePages(database, user.id)),
  });
}
