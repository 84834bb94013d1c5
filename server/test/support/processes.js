import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { devConfig } from '../../dev/config.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Returns production settings that keep a process on loopback and point it at `mocks`. */
export function createProductionEnvironment({ databaseUrl, mocks }) {
  return {
    ...mocks.environment,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    WORKER_CONCURRENCY: '2',
    PUBLIC_URL: 'https://api.boab.test',
    DOCUMENT_ENCRYPTION_KEY: devConfig.documentEncryptionKey.toString('hex'),
    SUPPORT_EMAIL: 'help@example.com',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    TERMS_URL: 'https://example.com/terms',
    TERMS_VERSION: '1',
    AUSTRAC_REGISTRATION_NUMBER: 'IND000000000-001',
    CUSTODIAN_NAME: 'Example Custody Pty Ltd',
    INSURANCE_STATEMENT: 'Assets in custody are insured against theft.',
    TRUSTED_PROXY_COUNT: '0',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the script `entryPath` to its end, and returns `{ exitCode, output }`. */
export function runScript(entryPath, { environment, scriptArguments = [] }) {
  const options = { cwd: SERVER_DIRECTORY, env: environment };
  return new Promise((resolve) => {
    execFile(process.execPath, [entryPath, ...scriptArguments], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}

/**
 * Starts the production entry `entryPath`, and resolves once it has logged its start.
 * `stop(signal)` sends `signal` and resolves with the exit code.
 */
export function startProcess(entryPath, environment) {
  const child = spawn(process.execPath, [entryPath], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');

  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    exit.then(([exitCode]) => reject(new Error(`${entryPath} exited with code ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.startsWith('{"level":60')) console.error(`${entryPath} crashed: ${line}`);
      if (!line.endsWith('"msg":"Started"}')) return;

      const { port, metricsPort } = JSON.parse(line);
      resolve({
        url: `http://127.0.0.1:${port}`,
        metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
        hasExited: () => child.exitCode !== null || child.signalCode !== null,
        stop,
      });
    });
  });
}
