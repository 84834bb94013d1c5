import { dropDatabase, generateDatabaseUrl, prepareDatabase } from '../../dev/database.js';
import { createLogger } from '../../src/logger.js';

/**
 * The global setup of Vitest and Playwright. Migrates one database, which each stand-in server of
 * the run copies, and returns the teardown that drops it.
 */
export default async function createTemplateDatabase() {
  const databaseUrl = generateDatabaseUrl('boab_template');
  await prepareDatabase({ databaseUrl, logger: createLogger({ level: 'error' }) });
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
