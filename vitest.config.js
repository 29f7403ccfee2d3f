import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['server/**/*.test.js'];

const project = (test) => ({ extends: true, test });

export default defineConfig({
  test: {
    // Long enough for a loaded two-core machine. Speed is measured by the benchmarks.
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      project({
        name: 'unit',
        include: ['{core,sync,printing,stand-ins,simulation,scripts,bench}/**/*.test.js'],
      }),
      project({ name: 'sqlite', include: SERVER_TESTS, env: { TEST_DATABASE_URL: '' } }),
      project({
        name: 'postgres',
        include: SERVER_TESTS,
        globalSetup: 'scripts/vitest/postgresGlobalSetup.js',
        setupFiles: 'scripts/vitest/postgresWorkerSetup.js',
      }),
      project({
        name: 'e2e',
        globalSetup: 'scripts/vitest/e2eGlobalSetup.js',
        include: ['e2e/*.test.js'],
        testTimeout: 180_000,
        hookTimeout: 180_000,
      }),
    ],
  },
});
