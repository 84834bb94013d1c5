import { defineConfig } from 'vitest/config';

// The other files share their worker's loaded modules, which is faster but defeats `vi.mock`.
const FILES_WITH_MODULE_MOCKS = ['test/transfers/references.test.js'];
const SOURCE_DIRECTORIES = /\/server\/(src|dev)\//;
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    globalSetup: 'test/support/templateDatabase.js',
    maxWorkers: '75%',
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'shared',
          include: ['test/**/*.test.js'],
          exclude: FILES_WITH_MODULE_MOCKS,
          isolate: false,
          // Node loads these as it does in production, without Vite's transform.
          server: { deps: { external: [SOURCE_DIRECTORIES] } },
        },
      },
      { test: { ...TIMEOUTS, name: 'isolated', include: FILES_WITH_MODULE_MOCKS } },
    ],
  },
});
