import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {OUTPUT_DIRECTORY} from './dev/paths';
import {getLaunchOptions} from './e2e/support/chromium';

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit this.
process.env.TONERLY_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results', process.env.TONERLY_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testMatch: '**/*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screens.ts',
      timeout: 600_000,
      use: {deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1)},
    },
  ],
});
