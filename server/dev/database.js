import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../src/db/migrate.js';
import { assertConnectable } from '../src/db/pool.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/boab_dev';
const MISSING_DATABASE_CODE = '3D000';

export const configuredDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** Migrates `databaseUrl`. A missing database starts empty, or as a copy of `templateUrl`. */
export async function prepareDatabase({ databaseUrl, templateUrl, logger }) {
  if (!(await isDatabasePresent(databaseUrl))) {
    const template = templateUrl ? getQuotedName(templateUrl) : 'DEFAULT';
    await runOnServer(
      databaseUrl,
      `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${template}`,
    );
  }
  await migrateDatabase({ databaseUrl, logger });
}

export function dropDatabase(databaseUrl) {
  return runOnServer(databaseUrl, `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`);
}

/** Returns the URL of a database that does not exist yet, on the configured PostgreSQL server. */
export function generateDatabaseUrl(namePrefix) {
  return replaceDatabaseName(configuredDatabaseUrl, `${namePrefix}_${randomUUID().slice(0, 8)}`);
}

async function isDatabasePresent(databaseUrl) {
  try {
    await assertConnectable(databaseUrl);
    return true;
  } catch (error) {
    if (error.cause?.code === MISSING_DATABASE_CODE) return false;
    throw error;
  }
}

async function runOnServer(databaseUrl, statement) {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}
