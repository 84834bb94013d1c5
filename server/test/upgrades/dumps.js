import { readFile } from 'node:fs/promises';
import pg from 'pg';

const EMPTY_SCHEMA = 'DROP SCHEMA public CASCADE; CREATE SCHEMA public';

/** Replaces the content of the database with the SQL dump at `dumpUrl`. */
export async function restoreDump(databaseUrl, dumpUrl) {
  // A dump changes session settings, so it gets a connection of its own.
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(EMPTY_SCHEMA);
    await client.query(await readFile(dumpUrl, 'utf8'));
  } finally {
    await client.end();
  }
}

/** Returns `{ table, rowJson }` for every row. JSON text keeps every digit of an amount. */
export async function readAllRows({ pool }) {
  const { rows: tables } = await pool.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const allRows = [];
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `SELECT to_jsonb(stored)::text AS json FROM ${pg.escapeIdentifier(name)} AS stored`,
    );
    allRows.push(...rows.map(({ json }) => ({ table: name, rowJson: json })));
  }
  return allRows;
}

/**
 * Returns those of `rows` whose values no row of their table has any more. New tables, columns and
 * rows do not count, nor do the columns that `ignoredColumns` lists by table.
 */
export async function findLostRows({ pool }, { rows, ignoredColumns }) {
  const lostRows = [];
  for (const row of rows) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${pg.escapeIdentifier(row.table)} AS stored
       WHERE to_jsonb(stored) @> ($1::jsonb - $2::text[])`,
      [row.rowJson, ignoredColumns[row.table] ?? []],
    );
    if (rowCount === 0) lostRows.push(row);
  }
  return lostRows;
}
