import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  globalSetup: './e2e/build.ts',
  // Each spends about a quarter of its time waiting, so three fill two cores.
  workers: Number(process.env.E2E_WORKERS ?? 3),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
});
