import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

// The other files share their worker's loaded modules, which is faster but defeats `vi.mock`.
const FILES_WITH_MODULE_MOCKS = ['test/transfers/references.test.js'];
const SOURCE_DIRECTORIES = /\/server\/(src|dev)\//;
// A worker opens up to 12 connections, and PostgreSQL allows 100 by default.
const MAXIMUM_WORKER_COUNT = 6;
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };
const SLOW_DIRECTORIES = /\/test\/(contract|faults|production)\//;

/** Without a cache, Vitest starts the largest files first, and the slowest ones here are small. */
class SlowFirstSequencer extends BaseSequencer {
  async sort(files) {
    // An isolated file replaces its worker, which costs least before the worker has loaded anything.
    const isFirst = ({ project, moduleId }) =>
      project.config.isolate || SLOW_DIRECTORIES.test(moduleId);
    return (await super.sort(files)).sort((left, right) => isFirst(right) - isFirst(left));
  }
}

export default defineConfig({
  test: {
    globalSetup: 'test/support/templateDatabase.js',
    maxWorkers: Math.min(availableParallelism(), MAXIMUM_WORKER_COUNT),
    sequence: { sequencer: SlowFirstSequencer },
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'shared',
          include: ['test/**/*.test.js'],
          exclude: FILES_WITH_MODULE_MOCKS,
          isolate: false,
          // Node loads these as it does in production, without Vite's transform. Watch mode ignores them.
          server: { deps: { external: [SOURCE_DIRECTORIES] } },
        },
      },
      { test: { ...TIMEOUTS, name: 'isolated', include: FILES_WITH_MODULE_MOCKS } },
    ],
  },
});
