import {defineConfig} from 'vitest/config';

const DATABASE_TESTS = ['src/{modules,http,db}/**/*.test.ts', 'test/**/*.test.ts', 'dev/demo/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {name: 'unit', include: ['{src,dev,bench}/**/*.test.ts'], exclude: DATABASE_TESTS},
      },
      {
        extends: true,
        test: {name: 'database', include: DATABASE_TESTS, globalSetup: 'test/support/globalSetup.ts'},
      },
    ],
  },
});
