import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startProcess } from '../support/processes.js';
import { pickRandom } from './random.js';

const API_ENTRY = 'src/server.js';
const WORKER_ENTRY = 'src/worker.js';

/** Creates two API processes and two workers, each with its own proxy to the database. */
export function createCluster(environment) {
  const members = [API_ENTRY, API_ENTRY, WORKER_ENTRY, WORKER_ENTRY].map((entryPath) => ({
    entryPath,
  }));
  const unexpectedExits = [];

  async function startMember(member) {
    member.proxy = await startDatabaseProxy(environment.DATABASE_URL);
    const settings = { ...environment, DATABASE_URL: member.proxy.databaseUrl };
    member.process = await startProcess(member.entryPath, settings);
  }

  async function killMember(member) {
    if (member.process?.hasExited()) unexpectedExits.push(member.entryPath);
    await member.process?.stop('SIGKILL');
    await member.proxy?.close();
  }

  return {
    async start() {
      for (const member of members) await startMember(member);
    },

    pickApiUrl: () =>
      pickRandom(members.filter(({ entryPath }) => entryPath === API_ENTRY)).process.url,

    async killAndRestartProcess() {
      const member = pickRandom(members);
      await killMember(member);
      await startMember(member);
    },
    dropConnections: () => pickRandom(members).proxy.dropConnections(),
    hangConnections: () => pickRandom(members).proxy.hangConnections(),

    /** Returns the entry path of each process that has exited without being killed. */
    listUnexpectedExits: () => [
      ...unexpectedExits,
      ...members.filter((member) => member.process.hasExited()).map(({ entryPath }) => entryPath),
    ],
    stop: () => Promise.all(members.map(killMember)),
  };
}
