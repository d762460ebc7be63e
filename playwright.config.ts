import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './test/support/chromium.ts';
import { WORKERS } from './test/support/workers.ts';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: ['./test/support/checkPostgres.ts', './test/support/buildWebApp.ts'],
  fullyParallel: true,
  workers: WORKERS,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only end a hung run. No test depends on how long it takes.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
