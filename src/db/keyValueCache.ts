import type { Database } from './database';
import type { OwnerScope } from './sql';

/** The owner of values that belong to the phone and to no account. */
export const DEVICE_OWNER_ID = 'device';

/** JSON values that are stored on this phone for one owner and never synced. */
export interface KeyValueCache {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export async function readValue<Value>(
  { connection, ownerId }: OwnerScope,
  key: string,
): Promise<Value | null> {
  const [row] = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM key_values WHERE owner_id = ? AND key = ?',
    [ownerId, key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function writeValue(
  { connection, ownerId }: OwnerScope,
  key: string,
  value: unknown,
): Promise<void> {
  await connection.runAsync(
    'INSERT OR REPLACE INTO key_values (owner_id, key, value) VALUES (?, ?, ?)',
    [ownerId, key, JSON.stringify(value)],
  );
}

async function removeValue({ connection, ownerId }: OwnerScope, key: string): Promise<void> {
  await connection.runAsync('DELETE FROM key_values WHERE owner_id = ? AND key = ?', [
    ownerId,
    key,
  ]);
}

export function createKeyValueCache(database: Database, ownerId: string): KeyValueCache {
  return {
    read: (key) => database.read((connection) => readValue({ connection, ownerId }, key)),
    write: (key, value) =>
      database.transact((connection) => writeValue({ connection, ownerId }, key, value)),
    remove: (key) => database.transact((connection) => removeValue({ connection, ownerId }, key)),
  };
}
