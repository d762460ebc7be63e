import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './test/support/chromium.ts';
import { WORKERS } from './test/support/workers.ts';

const PRODUCTION = 'production.spec.ts';
// A journey's page is closed before optimised code could repay the making of it.
const SHORT_LIVED_PAGES = '--js-flags=--no-turbofan --no-maglev --min-semi-space-size=16';

export default defineConfig({
  testDir: 'test/journeys',
  // The build comes first, so that it runs beside other journeys and not after them.
  projects: [
    { name: 'production', testMatch: PRODUCTION },
    { name: 'dev', testIgnore: PRODUCTION },
  ],
  globalSetup: ['./test/support/checkPostgres.ts', './test/support/buildWebApp.ts'],
  // Node loads these itself, as it does in production, and faster than Babel would.
  build: { external: ['**/{rules,contract,server}/src/**'] },
  fullyParallel: true,
  workers: WORKERS,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only end a hung run. No test depends on how long it takes.
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: {
    ...PHONE,
    reducedMotion: 'reduce',
    launchOptions: chromiumLaunchOptions(SHORT_LIVED_PAGES),
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
