import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../src/db/migrate.js';
import { assertConnectable } from '../src/db/pool.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/boab_dev';
const MISSING_DATABASE_CODE = '3D000';

export const configuredDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** Migrates `databaseUrl`, and first creates it if it is missing. */
export async function prepareDatabase({ databaseUrl, logger }) {
  if (!(await isDatabasePresent(databaseUrl))) {
    await runOnServer(databaseUrl, [`CREATE DATABASE ${getQuotedName(databaseUrl)}`]);
  }
  await migrateDatabase({ databaseUrl, logger });
}

/** Creates `databaseUrl` as a disposable copy of `templateUrl`: its commits do not wait for the disk. */
export function copyDatabase({ databaseUrl, templateUrl }) {
  const name = getQuotedName(databaseUrl);
  return runOnServer(databaseUrl, [
    `CREATE DATABASE ${name} TEMPLATE ${getQuotedName(templateUrl)}`,
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  ]);
}

export function dropDatabase(databaseUrl) {
  return runOnServer(databaseUrl, [`DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`]);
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

async function runOnServer(databaseUrl, statements) {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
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
