import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const INITDB_ARGUMENTS = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'];
// The server keeps a hung connection open, so each hang uses up a few.
const SERVER_ARGUMENTS = ['--listen_addresses=', '--fsync=off', '--max_connections=200'];

/**
 * Starts a PostgreSQL cluster in a temporary directory, which `stop` removes. It listens only on a
 * Unix socket in that directory.
 */
export async function startTemporaryPostgres() {
  const binaryDirectory = await readOutput('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'boab-faults-'));
  const owner = await getOwner();
  await chown(directory, owner.uid, owner.gid);
  const options = { ...owner, cwd: directory, env: { PGDATA: directory, LC_ALL: 'C' } };

  await readOutput(join(binaryDirectory, 'initdb'), INITDB_ARGUMENTS, options);
  const start = () => startServer(join(binaryDirectory, 'postgres'), options);
  let crashServer = await start();

  return {
    databaseUrl: `postgres://postgres@${encodeURIComponent(directory)}:5432/postgres`,
    async crashAndRestart() {
      await crashServer();
      crashServer = await start();
    },
    async stop() {
      await crashServer();
      await rm(directory, { recursive: true });
    },
  };
}

// PostgreSQL refuses to run as root.
async function getOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = async (flag) => Number(await readOutput('id', [flag, 'nobody']));
  return { uid: await readId('-u'), gid: await readId('-g') };
}

/** Resolves, once the server is ready, with a function that ends it without a clean shutdown. */
function startServer(binaryPath, options) {
  const server = spawn(binaryPath, [...SERVER_ARGUMENTS, '-k', options.cwd], {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(server, 'close');
  let lastLine;

  async function crashServer() {
    server.kill('SIGQUIT');
    await exit;
  }

  return new Promise((resolve, reject) => {
    exit.then(() => reject(new Error(`PostgreSQL exited: ${lastLine}`)), reject);
    createInterface({ input: server.stderr }).on('line', (line) => {
      lastLine = line;
      if (line.endsWith('ready to accept connections')) resolve(crashServer);
    });
  });
}

async function readOutput(command, commandArguments, options) {
  const { stdout } = await promisify(execFile)(command, commandArguments, options);
  return stdout.trim();
}
