import { createSettableClock } from '../../dev/settableClock.js';
import { createLogger } from '../../src/logger.js';
import { startStandInServer } from './standInServer.js';

const { url } = await startStandInServer({
  databaseUrl: process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/boab_stand_in',
  port: Number(process.env.PORT ?? 4001),
  poolSize: 10,
  clock: createSettableClock(),
  logger: createLogger({ level: process.env.LOG_LEVEL ?? 'error' }),
});

console.log(`Boab stand-in server is listening on ${url}`);
