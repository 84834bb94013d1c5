import { executeStatement, sql } from '../../src/db/sql.js';
import { startProcess } from '../support/processes.js';
import { pickRandom } from './random.js';

const API_ENTRY = 'src/server.js';
const WORKER_ENTRY = 'src/worker.js';

/** Creates two API processes and two workers that share the database of `context`. */
export function createCluster(context, environment) {
  const members = [API_ENTRY, API_ENTRY, WORKER_ENTRY, WORKER_ENTRY].map((entryPath, index) => ({
    entryPath,
    applicationName: `boab_faults_${index}`,
  }));
  let crashCount = 0;

  async function startMember(member) {
    const { entryPath, applicationName } = member;
    member.process = await startProcess(entryPath, { ...environment, PGAPPNAME: applicationName });
  }

  async function killMember(member) {
    // A process that SIGKILL ended has no exit code, so one that has a code ended by itself.
    if (Number.isInteger(await member.process?.stop('SIGKILL'))) crashCount += 1;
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

    dropConnections: () =>
      executeStatement(
        context,
        sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database()
              AND application_name = ${pickRandom(members).applicationName}`,
      ),

    stop: () => Promise.all(members.map(killMember)),
    getCrashCount: () => crashCount,
  };
}
