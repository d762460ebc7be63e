import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{rules,contract,server,app,dev,test}/**/*.test.ts'],
    globalSetup: ['test/support/checkPostgres.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // Each server test file holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // These only end a hung run. No test depends on how long it takes.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
