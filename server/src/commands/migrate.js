import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  for (const name of await migrateDatabase(context)) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
