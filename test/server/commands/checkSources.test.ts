import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { startStandInProviders } from '../../../dev/providers/startStandInProviders';
import { probeFeeds } from '../../../server/src/commands/probeFeeds';
import { formatProbeTable } from '../../../server/src/commands/probeTable';
import { getFeedName } from '../../../server/src/ingest/Feed';
import { FEEDS } from '../../../server/src/registry';
import { parseSettings } from '../../../server/src/settings';
import type { Clock } from '../../../src/domain/time/Clock';
import {
  ENERGY_CHARTS_NO_DATA,
  respondWith,
  startFaultProxy,
  type Fault,
} from '../ingest/support/faultProxy';
import { IMMEDIATE_WORKER_PACING } from '../ingest/support/immediatePacing';
import { selectFeed } from '../ingest/support/selectFeed';
import { runScript } from './runScript';

async function startProviders(t: TestContext, clock: Clock) {
  const providers = await startStandInProviders({ clock, enforceLimits: true });
  const proxy = await startFaultProxy(providers.settings);
  t.after(() => proxy.stop().then(() => providers.stop()));
  return proxy;
}

/** The cells of each line below the headings. */
function parseTable(table: string): string[][] {
  return table
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(/ {2,}/));
}

describe('the table', () => {
  const clock = { now: () => Date.parse('2026-11-10T08:00:00Z') };

  async function runProbes(
    t: TestContext,
    feedNames: string[],
    options: { fault?: Fault; environment?: object } = {},
  ) {
    const proxy = await startProviders(t, clock);
    if (options.fault) proxy.injectFault(/./, options.fault);
    const settings = parseSettings({ ...proxy.settings, ...options.environment });
    const feeds = feedNames.map((name) => selectFeed(name));
    const probes = await probeFeeds(feeds, { settings, clock, pacing: IMMEDIATE_WORKER_PACING });
    return { lines: parseTable(formatProbeTable(probes)), requestUrls: proxy.requestUrls };
  }

  test('a working feed shows its row count and newest time', async (t) => {
    const { lines } = await runProbes(t, ['entsoe prices']);

    assert.deepEqual(lines, [
      ['entsoe', 'prices', 'DE-LU', 'yes', 'yes', '192', '2026-11-10T22:45:00.000Z', 'ok'],
    ]);
  });

  test('a rejected key shows as reachable but not accepted', async (t) => {
    const environment = { GIE_KEY: 'wrong-key', ENTSOE_TOKEN: 'wrong-token' };

    const { lines } = await runProbes(t, ['gie gas', 'entsoe prices'], { environment });

    assert.deepEqual(
      lines.map((cells) => cells.slice(3, 5).join()),
      ['yes,no', 'yes,no'],
    );
  });

  test('a reset connection shows as not reachable', async (t) => {
    const { lines } = await runProbes(t, ['gie gas'], {
      fault: ({ response }) => response.destroy(),
    });

    assert.deepEqual(lines[0].slice(3), [
      'no',
      '-',
      '-',
      '-',
      'failed: The request failed (ECONNRESET)',
    ]);
  });

  test('a response without data is a failure', async (t) => {
    const { lines } = await runProbes(t, ['energy-charts prices'], {
      fault: ENERGY_CHARTS_NO_DATA,
    });

    assert.equal(lines[0].at(-1), 'failed: The response holds no data');
  });

  test('a provider that asks for a pause is not called again', async (t) => {
    const fault = respondWith(429, '', { 'retry-after': '60' });

    const { requestUrls } = await runProbes(t, ['gie gas', 'gie facilities'], { fault });

    assert.equal(requestUrls.length, 1);
  });
});

describe('npm run check-sources', { concurrency: true }, () => {
  test('lists every feed and exits with 0 when the configured ones work', async (t) => {
    const proxy = await startProviders(t, { now: Date.now });

    const environment = { ...proxy.settings, GIE_KEY: '' };
    const { stdout, exitCode } = await runScript('check-sources', [], { environment });

    const results = parseTable(stdout).map((cells) => [`${cells[0]} ${cells[1]}`, cells.at(-1)]);
    assert.deepEqual(Object.fromEntries(results), {
      ...Object.fromEntries(FEEDS.map((feed) => [getFeedName(feed), 'ok'])),
      'energy-charts load': 'ok',
      'gie gas': 'not-configured: GIE_KEY is not set',
      'gie-alsi lng': 'not-configured: GIE_KEY is not set',
      'gie-alsi lng-terminals': 'not-configured: GIE_KEY is not set',
      'gie facilities': 'not-configured: GIE_KEY is not set',
    });
    assert.equal(exitCode, 0);
  });

  test('exits with 1 when a configured feed fails', async (t) => {
    const proxy = await startProviders(t, { now: Date.now });
    proxy.injectFault(/entsog/, respondWith(504, ''));

    const { stdout, exitCode } = await runScript('check-sources', [], {
      environment: proxy.settings,
    });

    assert.match(stdout, /^entsog .* failed: HTTP 504/m);
    assert.equal(exitCode, 1);
  });
});
