import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const SERVER_TESTS = ['server/**/*.test.js'];

/** These take minutes each, and would otherwise start last and run alone. */
class LongestFirst extends BaseSequencer {
  async sort(files) {
    const isLong = ({ moduleId }) => /scenesIn|crashes/.test(moduleId);
    return (await super.sort(files)).toSorted((a, b) => isLong(b) - isLong(a));
  }
}

const project = (test) => ({ extends: true, test });

export default defineConfig({
  test: {
    // Long enough for a loaded two-core machine. Speed is measured by the benchmarks.
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    sequence: { sequencer: LongestFirst },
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
