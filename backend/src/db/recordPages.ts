import { KIND_DEFINITIONS, RECORD_KINDS } from '@taperline/domain/records';
import type { SyncRecord } from '@taperline/domain/sync';
import type pg from 'pg';
import { SELECT_RECORDS_SQL } from './recordSql';
import type { SyncPosition } from './recordWrites';

const MAX_PAGE_RECORD_COUNT = 1000;

/** A page ends with the record that reaches this size. */
const MAX_PAGE_BYTES = 1024 * 1024;

/** The user's current position, and the next records, from one snapshot. */
export interface RecordPage extends SyncPosition {
  records: SyncRecord[];
  /** The highest version in `records`; null when it is empty. */
  lastVersion: number | null;
  /** The number of records after this page. */
  remainingCount: number;
  /** True if the requested commit id is missing from the user's history. */
  isCommitUnknown: boolean;
}

const sizeSelects = RECORD_KINDS.map(
  (kind) => `(
    select version, byte_count from ${KIND_DEFINITIONS[kind].table}
    where user_id = $1 and version > $2 order by version limit ${MAX_PAGE_RECORD_COUNT}
  )`,
);

const recordSelects = RECORD_KINDS.map(
  (kind) => `${SELECT_RECORDS_SQL[kind]}
    where user_id = $1 and version > $2 and version <= (select last_version from page)`,
);

const remainingCounts = RECORD_KINDS.map(
  (kind) => `(
    select count(*) from ${KIND_DEFINITIONS[kind].table}
    where user_id = $1 and version > (select last_version from page)
  )`,
);

// The page's end is found from the stored sizes, so no record beyond it is serialized.
const PAGE_SQL = `
  with sizes as (
    select version, sum(byte_count) over (order by version) - byte_count as preceding_byte_count
    from (${sizeSelects.join(' union all ')}) as candidates
    order by version limit ${MAX_PAGE_RECORD_COUNT}
  ),
  page as (
    select max(version) as last_version from sizes where preceding_byte_count < ${MAX_PAGE_BYTES}
  )
  select sync_version as "syncVersion", sync_commit_id as "syncCommitId",
    (select last_version from page) as "lastVersion",
    ${remainingCounts.join(' + ')} as "remainingCount",
    $3::uuid is not null and $3 <> sync_commit_id
      and not exists (select from sync_commits where user_id = $1 and id = $3) as "isCommitUnknown",
    (
      select coalesce(json_agg(record), '[]') from (${recordSelects.join(' union all ')}) as record
    ) as records
  from users where id = $1 and deleted_at is null`;

/** Returns undefined for a deleted account. */
export async function readRecordPage(
  pool: pg.Pool,
  userId: string,
  afterVersion: number,
  commitId: string | undefined,
): Promise<RecordPage | undefined> {
  // Named, so that each connection plans the statement over all the tables only once.
  const { rows } = await pool.query<RecordPage>({
    name: 'readRecordPage',
    text: PAGE_SQL,
    values: [userId, afterVersion, commitId],
  });
  return rows[0];
}
