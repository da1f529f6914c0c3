import { KIND_DEFINITIONS, RECORD_KINDS } from '@taperline/domain/records';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server/testServer';
import { toJsonSchema } from '../core/jsonSchema';
import { RECORD_COLUMNS } from './recordColumns';

const SYNC_COLUMN_NAMES = ['user_id', 'id', 'version', 'updated_at', 'stamps', 'byte_count'];
const SQL_TYPES_BY_FORMAT = { uuid: 'uuid', date: 'date', 'date-time': 'timestamp with time zone' };
const SQL_TYPES_BY_JSON_TYPE = {
  string: 'text',
  integer: 'integer',
  number: 'double precision',
  boolean: 'boolean',
};

const server = await startTestServer();
afterAll(() => server.close());

function getExpectedDefinition({ columnName, schema }) {
  const { type, format } = toJsonSchema(schema.nonNullable());
  const sqlType = SQL_TYPES_BY_FORMAT[format] ?? SQL_TYPES_BY_JSON_TYPE[type] ?? 'jsonb';
  return `${columnName} ${sqlType}${schema.spec.nullable ? '' : ' not null'}`;
}

it.each(RECORD_KINDS)('migrates a column for each field of %s', async (kind) => {
  const { rows } = await server.context.pool.query(
    `select column_name || ' ' || data_type || case is_nullable when 'NO' then ' not null' else '' end
       as definition
     from information_schema.columns
     where table_schema = 'public' and table_name = $1 and column_name <> all($2)`,
    [KIND_DEFINITIONS[kind].table, SYNC_COLUMN_NAMES],
  );
  expect(rows.map((row) => row.definition).sort()).toEqual(
    RECORD_COLUMNS[kind].map(getExpectedDefinition).sort(),
  );
});
