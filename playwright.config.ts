import { defineConfig } from '@playwright/test';
import { getStackPath } from './dev/stack/stackEnvironment';
import { getLaunchOptions, getLowCpuLaunchOptions } from './tests/support/browser';

export default defineConfig({
  outputDir: getStackPath('test-results'),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  // The Firestore emulator can miss a write while a listener is being added. The report lists a retried test as flaky.
  retries: 2,
  workers: '100%',
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: getLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: { launchOptions: getLowCpuLaunchOptions() } },
    { name: 'services', testDir: 'tests/services', testMatch: '*.spec.ts', timeout: 300_000 },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 300_000, workers: '75%' },
  ],
});
