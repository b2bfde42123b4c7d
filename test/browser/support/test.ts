import { test as base, expect } from '@playwright/test';
import { z } from 'zod';
import { APP_API_URL } from './appApiUrl';
import { SAMPLE_TIME } from './sampleTime';

export { APP_API_URL, expect, SAMPLE_TIME };

export interface Api {
  /** Where the app's requests go. Assign another address to redirect them from then on. */
  url: string;
  /** The same data, from an API that withholds restricted prices. */
  readonly withholdingUrl: string;
}

interface Options {
  /** The browser's time when the test starts. Its clock runs on from there. */
  startTime: string;
  /** Console errors that do not fail the test, such as /Failed to load resource/. */
  expectedConsoleErrors: RegExp | null;
}

interface Fixtures {
  api: Api;
  clockSetup: void;
  consoleCheck: void;
}

/** Chromium logs every error status, and 403 is the API's normal answer for a withheld price. */
const WITHHELD_PRICE_ERROR = /status of 403 .*\/prices\?/;

/** Set by globalSetup.ts. */
const runUrlsSchema = z.object({ TEST_API_URL: z.url(), TEST_WITHHOLDING_API_URL: z.url() });

export const test = base.extend<Options & Fixtures>({
  startTime: [SAMPLE_TIME, { option: true }],
  expectedConsoleErrors: [null, { option: true }],

  api: [
    async ({ context }, provide) => {
      const runUrls = runUrlsSchema.parse(process.env);
      const api = { url: runUrls.TEST_API_URL, withholdingUrl: runUrls.TEST_WITHHOLDING_API_URL };
      await context.route(`${APP_API_URL}/**`, (route, request) =>
        route.continue({ url: request.url().replace(APP_API_URL, api.url) }),
      );
      await provide(api);
    },
    { auto: true },
  ],

  clockSetup: [
    async ({ context, startTime }, provide) => {
      await context.clock.install({ time: startTime });
      await provide();
    },
    { auto: true },
  ],

  consoleCheck: [
    async ({ context, expectedConsoleErrors }, provide) => {
      const errors: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} at ${message.location().url}`);
      });
      context.on('weberror', (webError) => errors.push(String(webError.error())));
      await provide();
      const unexpectedErrors = errors.filter(
        (error) => !WITHHELD_PRICE_ERROR.test(error) && !expectedConsoleErrors?.test(error),
      );
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});
