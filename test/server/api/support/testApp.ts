import type { TestContext } from 'node:test';
import { buildApp, type AppOptions } from '../../../../server/src/api/buildApp';
import { createResponseCache } from '../../../../server/src/api/responseCache';
import { createLogger } from '../../../../server/src/logger';
import { parseSettings } from '../../../../server/src/settings';
import { NOW_MS } from './storedData';
import { UNLIMITED_RATE } from './testApi';

/** The API without a change listener. Only `clock` can outdate its cached responses. */
export async function buildTestApp(
  context: TestContext,
  options: Pick<AppOptions, 'database'> & Partial<AppOptions>,
) {
  const settings = parseSettings({ RATE_LIMIT_PER_MINUTE: UNLIMITED_RATE });
  const app = await buildApp({
    settings,
    clock: { now: () => NOW_MS },
    cache: createResponseCache({ monotonicClock: { now: () => 0 } }),
    logger: createLogger(settings, { level: 'silent' }),
    ...options,
  });
  context.after(() => app.close());
  return app;
}
