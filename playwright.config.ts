import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/browser/support/phone';

const ACCEPTANCE = /check \d+: /;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its retry is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', grep: ACCEPTANCE },
    { name: 'features', grepInvert: ACCEPTANCE },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: {
        launchOptions: {
          ...LAUNCH_OPTIONS,
          args: [...LAUNCH_OPTIONS.args, '--use-fake-device-for-media-stream'],
        },
      },
    },
  ],
});
