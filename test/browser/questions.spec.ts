// An analyst's questions, each answered within five taps from a German user's Dashboard. The expected
// value comes from the one API call that docs/api.md gives for the question.
import type { Page } from '@playwright/test';
import { mean, sum } from 'd3-array';
import type { GenerationSample } from '../../src/domain/generation/GenerationSample';
import type { LoadSample } from '../../src/domain/generation/LoadSample';
import type { PricePoint } from '../../src/domain/prices/PricePoint';
import { createNumberFormatter } from '../../src/presentation/i18n/numberFormatter';
import { expect, test, type Api } from './support/test';
import { openSheet } from './support/sheet';

/** A control's name, or that of a button that opens a sheet. */
type Tap = string | RegExp | { sheet: string };

const MAX_TAP_COUNT = 5;

const { formatNumber, formatPercent } = createNumberFormatter('en');

async function fetchRows<Row>(api: Api, path: string): Promise<Row[]> {
  return (await fetch(api.url + path)).json();
}

async function tapFromDashboard(page: Page, taps: Tap[]) {
  expect(taps.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await page.goto('/');
  for (const name of taps) {
    if (typeof name === 'object' && 'sheet' in name) {
      await openSheet(page.getByRole('button', { name: name.sheet }));
      continue;
    }
    const [button, tab, radio] = (['button', 'tab', 'radio'] as const).map((role) =>
      page.getByRole(role, { name }),
    );
    await button!.or(tab!).or(radio!).tap();
  }
}

test('why did prices spike on Tuesday last week?', async ({ page, api }) => {
  const days = await fetchRows<PricePoint>(
    api,
    '/prices?country=DE&from=2022-01-01&to=2026-12-29&step=day',
  );
  const [price, ...earlierPrices] = days.map(({ eurPerMWh }) => eurPerMWh! / 10).reverse();

  await tapFromDashboard(page, [
    'Open Electricity price',
    { sheet: 'Day: Today and tomorrow' },
    'Previous month',
    'Tuesday 29 December',
  ]);

  const card = page.getByTestId('card-day-comparison');
  const usualPrice = mean(earlierPrices.slice(0, 30))!;
  await expect(card.getByTestId('row-price')).toHaveText(
    `Price, ct/kWh${formatNumber(usualPrice, 2)}${formatNumber(price!, 2)}`,
  );
  for (const measure of ['windAndSolar', 'demand', 'gasAndCoal']) {
    await expect(card.getByTestId(`row-${measure}`)).toHaveText(/GW\d+\.\d\d+\.\d/);
  }
});

test("what was solar's share in Spain last July, against the July before?", async ({
  page,
  api,
}) => {
  const rows = await fetchRows<GenerationSample>(
    api,
    '/generation?country=ES&from=2025-07-01&to=2026-07-31&step=month',
  );
  const [earlierShare, share] = [rows[0]!, rows.at(-1)!].map(({ timestamp }) => {
    const month = rows.filter((row) => row.timestamp === timestamp);
    return formatPercent(
      (100 * month.find(({ source }) => source === 'solar')!.mw!) / sum(month, ({ mw }) => mw),
    );
  });

  await tapFromDashboard(page, [
    /^Power/,
    { sheet: 'Country: Germany' },
    'Spain',
    /^5y/,
    'July 2026',
  ]);

  await expect(page.getByTestId('row-solar')).toHaveAccessibleName(
    `Solar · Jul 2026: ${share} · Jul 2025: ${earlierShare}`,
  );
});

test('how many hours of negative prices has Germany had this year?', async ({ page, api }) => {
  const months = await fetchRows<PricePoint>(
    api,
    '/prices?country=DE&from=2027-01-01&to=2027-01-07&step=month',
  );
  const hours = sum(months, ({ negativeMinutes }) => negativeMinutes) / 60;

  await tapFromDashboard(page, ['Open Electricity price']);

  await expect(page.getByTestId('stat-negative-year')).toHaveText(
    `2027 so far${formatNumber(hours, Number.isInteger(hours) ? 0 : 2)} h1 Jan to 7 Jan`,
  );
});

test('what is demand now?', async ({ page, api }) => {
  const load = await fetchRows<LoadSample>(api, '/load?country=DE');

  await tapFromDashboard(page, [/^Power/]);

  await expect(page.getByTestId('demand-now')).toContainText(
    `Demand is ${formatNumber(load.at(-1)!.mw! / 1000, 1)} GW now`,
  );
});
