import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/export-web.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
