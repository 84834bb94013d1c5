import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/boab_dev';

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function readListeningUrl(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const match = line.match(/listening on (\S+)/);
    if (match) return match[1];
  }
  throw new Error('The stand-in server exited before it started listening');
}

/** Starts the stand-in server on a free port and a new database, which `stop` drops. */
export async function startStandInProcess() {
  const databaseName = `boab_browser_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const child = spawn(process.execPath, ['server/test/standIn/start.js'], {
    env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await readListeningUrl(child);
  child.stdout.pipe(process.stdout);

  async function stop() {
    child.kill();
    await once(child, 'exit');
    execFileSync('dropdb', [
      '--force',
      '--maintenance-db',
      getDatabaseUrl('postgres'),
      databaseName,
    ]);
  }

  return { url, databaseUrl, stop };
}
