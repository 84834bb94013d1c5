import { defineConfig } from 'vitest/config';

// The other files share their worker's loaded modules, which is faster but defeats `vi.mock`.
const FILES_WITH_MODULE_MOCKS = ['test/transfers/references.test.js'];

export default defineConfig({
  test: {
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['test/**/*.test.js'],
          exclude: FILES_WITH_MODULE_MOCKS,
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: FILES_WITH_MODULE_MOCKS } },
    ],
  },
});
