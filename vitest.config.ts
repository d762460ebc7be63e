import { defaultExclude, defineConfig } from 'vitest/config';
import { WORKERS } from './test/support/workers.ts';

// These change what a module sees as it loads. The rest share one load of the server a worker.
const LOADED_AFRESH = [
  'server/src/adapters/expoNotifier.test.ts',
  'server/src/features/pictures/pictures.test.ts',
];

// Node loads these itself, as it does in production, and faster than Vite would.
const RUN_BY_NODE = /\/(rules|contract|server)\/src\/.*(?<!\.test)\.ts$/;

export default defineConfig({
  test: {
    globalSetup: ['test/support/checkPostgres.ts', 'test/support/makeTemplate.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    maxWorkers: WORKERS,
    // These only end a hung run. No test depends on how long it takes.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'alone', include: LOADED_AFRESH } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{rules,contract,server,app,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...LOADED_AFRESH],
          isolate: false,
          server: { deps: { external: [RUN_BY_NODE] } },
        },
      },
    ],
  },
});
