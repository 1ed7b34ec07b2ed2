import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT } from './e2e/support/phone';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/browser-tests',
  globalSetup: './e2e/support/serve.ts',
  reporter: [['list'], ['json', { outputFile: 'build/browser-tests.json' }]],
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    navigationTimeout: 180_000,
    screenshot: 'only-on-failure'
  }
});
