import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './tests/e2e/support/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  fullyParallel: true,
  // A test spends much of its time listening, so each core can take one.
  workers: Math.min(availableParallelism(), 6),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because a busy machine may make a test slow but must not make it fail.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
