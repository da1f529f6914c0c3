import { hasActivePro, type Entitlement } from '@taperline/domain/accounts';
import { addYears } from 'date-fns/addYears';
import type pg from 'pg';

/** Stands in for a billing vendor's records. It is a table so that a purchase survives a restart. */
export async function createEntitlementTable(pool: pg.Pool): Promise<void> {
  await pool.query(`
    create table if not exists dev_entitlements (
      user_id uuid primary key references users on delete cascade,
      expires_at timestamptz
    )`);
}

export async function readLocalEntitlement(pool: pg.Pool, userId: string): Promise<Entitlement> {
  const { rows } = await pool.query<{ expires_at: Date | null }>(
    'select expires_at from dev_entitlements where user_id = $1',
    [userId],
  );
  const proExpiresAt = rows[0]?.expires_at?.toISOString() ?? null;
  return { isPro: hasActivePro({ isPro: true, proExpiresAt }, new Date()), proExpiresAt };
}

/** Without `proExpiresAt`, a purchase lasts one year. */
export async function writeLocalEntitlement(
  pool: pg.Pool,
  userId: string,
  { isPro, proExpiresAt }: { isPro: boolean; proExpiresAt?: string | null },
): Promise<void> {
  const defaultExpiry = isPro ? addYears(new Date(), 1) : null;
  await pool.query(
    `insert into dev_entitlements (user_id, expires_at) values ($1, $2)
     on conflict (user_id) do update set expires_at = excluded.expires_at`,
    [userId, proExpiresAt ?? defaultExpiry],
  );
}
