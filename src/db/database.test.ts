import { KIND_DEFINITIONS, RECORD_KINDS } from '@taperline/domain/records';
import { describe, expect, it } from 'vitest';
import { openSqlJsDriver } from '../../test/support/sqlJsDriver';
import { openTestDatabase } from '../../test/support/testPhone';
import { initializeDatabase } from './database';
import { createKeyValueCache, writeValue } from './keyValueCache';
import { getColumnName } from './recordCodec';
import { buildRecordSelect } from './recordQueries';

const METADATA_COLUMNS = ['owner_id', 'id', 'updated_at', 'deleted_at', 'stamps'];

function getSqlType({ type, tests }) {
  if (type === 'boolean' || tests.some(({ name }) => name === 'integer')) return 'INTEGER';
  return type === 'number' ? 'REAL' : 'TEXT';
}

function formatColumn(name, type, isNullable) {
  return `${name} ${type}${isNullable ? '' : ' NOT NULL'}`;
}

async function queryNewDatabase(sql, params = []) {
  const database = await openTestDatabase();
  return database.read((connection) => connection.getAllAsync(sql, params));
}

describe('migrations', () => {
  it.each(RECORD_KINDS)('create the columns that the fields of %s describe', async (kind) => {
    const { table, fields } = KIND_DEFINITIONS[kind];
    const expected = Object.entries(fields).map(([name, schema]) =>
      formatColumn(getColumnName(name), getSqlType(schema.describe()), schema.describe().nullable),
    );

    const columns = (await queryNewDatabase(`PRAGMA table_info(${table})`))
      .filter(({ name }) => !METADATA_COLUMNS.includes(name))
      .map(({ name, type, notnull }) => formatColumn(name, type, !notnull));

    expect(columns.sort()).toEqual(expected.sort());
  });

  it('keep the data when the database is opened again', async () => {
    const driver = await openSqlJsDriver();
    await createKeyValueCache(await initializeDatabase(driver), 'owner').write('key', [1]);

    const reopened = await initializeDatabase(driver);

    expect(await createKeyValueCache(reopened, 'owner').read('key')).toEqual([1]);
  });
});

it('rolls back only the failed one of two overlapping transactions', async () => {
  const database = await openTestDatabase();
  const cache = createKeyValueCache(database, 'owner');

  await Promise.allSettled([
    database.transact(async (connection) => {
      await writeValue({ connection, ownerId: 'owner' }, 'failed', 1);
      throw new Error('Disk full');
    }),
    cache.write('committed', 2),
  ]);

  expect([await cache.read('failed'), await cache.read('committed')]).toEqual([null, 2]);
});

it.each([
  [
    'workout',
    { where: { date: { from: '2030-01-07', to: '2030-01-13' } }, orderBy: 'date' },
    'workouts_by_date',
  ],
  ['workout', { where: { planId: 'plan' } }, 'workouts_by_plan'],
  ['workout', { where: { planId: 'plan' }, orderBy: 'date' }, 'workouts_by_plan'],
  ['workout', { where: { activityId: 'activity' } }, 'workouts_by_activity'],
  [
    'activity',
    { where: { localDate: { from: '2030-01-07', to: '2030-01-13' } } },
    'activities_by_local_date',
  ],
  [
    'activity',
    { where: { localDate: { from: '2030-01-07', to: '2030-01-13' } }, orderBy: 'startTime' },
    'activities_by_local_date',
  ],
  ['activity', { orderBy: 'startTime', descending: true, limit: 30 }, 'activities_by_start_time'],
  ['plannedRace', { where: { date: { from: '2030-01-07' } } }, 'planned_races_by_date'],
  ['checklistItem', { where: { plannedRaceId: 'race' } }, 'checklist_items_by_race'],
])('reads %s %j through the index %s', async (kind, query, indexName) => {
  const { sql, params } = buildRecordSelect('owner', kind, query);

  const [firstStep] = await queryNewDatabase(`EXPLAIN QUERY PLAN ${sql}`, params);

  expect(firstStep.detail).toContain(`USING INDEX ${indexName}`);
});
