import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { queryRow, queryRows, sql } from './sql.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations, and returns their names. */
export async function migrateDatabase({ databaseUrl, logger }) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  return migrations.map((migration) => migration.name);
}

/** Throws unless every migration of this release has been applied. */
export async function assertMigrated(context) {
  const appliedNames = await listAppliedMigrations(context);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));

  if (pendingNames.length > 0) {
    throw new Error(`Run "npm run migrate". Pending migrations: ${pendingNames.join(', ')}`);
  }
}

async function listAppliedMigrations(context) {
  const { tableId } = await queryRow(context, sql`SELECT to_regclass('migrations') AS table_id`);
  if (!tableId) return [];
  const migrations = await queryRows(context, sql`SELECT name FROM migrations`);
  return migrations.map((migration) => migration.name);
}
