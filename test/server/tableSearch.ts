import type pg from 'pg';

/** Returns the tables, taken from PostgreSQL's catalogue, in which any column contains `text`. */
export async function findTablesContaining(pool: pg.Pool, text: string): Promise<string[]> {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} as row where strpos(row::text, $1) > 0`,
  );
  const { rows } = await pool.query(`${searches.join(' union ')} order by name`, [text]);
  return rows.map((row) => row.name);
}
