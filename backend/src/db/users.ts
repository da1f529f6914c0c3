import type { Selectable, Updateable } from 'kysely';
import type { Database } from './database';
import type { UsersTable } from './tables';

const USER_COLUMNS = [
  'id',
  'email',
  'createdAt',
  'isEditor',
  'proExpiresAt',
  'syncVersion',
  'syncCommitId',
] as const;

export type User = Pick<Selectable<UsersTable>, (typeof USER_COLUMNS)[number]>;

export function findUser(database: Database, email: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export function findOrCreateUser(database: Database, email: string): Promise<User> {
  return database
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) =>
      conflict.column('email').where('deletedAt', 'is', null).doUpdateSet({ email }),
    )
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateUser(
  database: Database,
  userId: string,
  values: Updateable<UsersTable>,
): Promise<User> {
  return database
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Foreign keys cascade the deletion to every row that the user owns. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
