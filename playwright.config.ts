// Specs import `test` from test/browser/support/test.ts. By default each run exports the app and
// fills a sample database of its own. Two variables skip that while you write a spec:
//
//   TEST_APP_URL=http://localhost:8081 TEST_DATABASE=wattvane_browser npx playwright test <name>
//
// TEST_APP_URL is a running Metro with the default API address. TEST_DATABASE is filled on first use
// and then kept: drop it after a change to the migrations, the feeds or the sample data.
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './test/browser/support/chromium';

// Workers load this file again and inherit the variable, so a run keeps one output directory.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/run-${process.env.TEST_RUN_ID}`,
  globalSetup: './test/browser/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.TEST_APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
