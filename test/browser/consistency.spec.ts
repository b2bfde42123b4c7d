// One country's figure for one period must read the same wherever it appears. Overview and Compare
// get theirs from the server's rollups; the other screens work theirs out from the country's rows.
import type { Locator, Page } from '@playwright/test';
import { downloadCsvRows } from './support/downloads';
import { expect, test } from './support/test';

test.use({ locale: 'en-FR' });

async function readFigure(source: Locator, pattern: RegExp) {
  await expect(source).toContainText(pattern);
  return pattern.exec((await source.textContent())!)![1]!;
}

/** A CSV keeps more decimals than the screen, so it must round to the figure. */
function expectCsvValue(cell: string | undefined, figure: string) {
  const decimals = /\.(\d+)/.exec(figure)?.[1]?.length ?? 0;
  expect(Number(cell)).toBeCloseTo(parseFloat(figure), decimals);
}

interface RankedFigure {
  figure: string;
  metric: string;
  /** The options that select the metric in Overview. */
  optionNames: string[];
  measure: string;
  period: string;
}

async function expectInOverviewAndCompare(page: Page, expected: RankedFigure) {
  const { figure, metric, optionNames, measure, period } = expected;
  const isFrenchRow = (row: Record<string, string>) =>
    row.country === 'FR' && row.period === period;

  await page.goto('/overview');
  for (const name of optionNames) await page.getByRole('radio', { name }).tap();
  await expect(page.getByTestId('ranking-row-FR').getByText(figure, { exact: true })).toBeVisible();
  const rankingRows = await downloadCsvRows(page, 'ranking');
  expectCsvValue(rankingRows.find(isFrenchRow)?.[measure], figure);

  await page.goto('/compare/de');
  if (metric === 'daysOfSupply' || metric === 'diesel') {
    await page.getByRole('radio', { name: 'Gas and fuel' }).tap();
  }
  const cell = page.getByTestId(`comparison-${metric}-FR`);
  await expect(cell.getByText(figure, { exact: true })).toBeVisible();
  const comparisonRows = (await downloadCsvRows(page, 'Side by side')).filter(isFrenchRow);
  expectCsvValue(comparisonRows.find((row) => row.measure === measure)?.value, figure);
}

async function expectOnCompareChart(page: Page, optionName: string, expected: RankedFigure) {
  await page.getByRole('radio', { name: optionName }).tap();
  await expect(page.getByRole('img', { name: /France: .*Germany: / })).toBeVisible();
  const rows = await downloadCsvRows(page, 'Day by day');
  const row = rows.find(({ country, day }) => country === 'FR' && day === expected.period);
  expectCsvValue(row?.[expected.measure], expected.figure);
}

test('gas fill is the same on Dashboard, Gas, Overview, Compare and in the CSV', async ({
  page,
}) => {
  await page.goto('/');
  const figure = await readFigure(page.getByTestId('card-gas-storage'), /France.*?(\d+\.\d%)/);

  await page.getByRole('button', { name: 'Open Gas storage' }).tap();
  await expect(page.getByTestId('card-storage-level')).toContainText(figure);
  const [levelRow] = await downloadCsvRows(page, 'Storage level');
  expectCsvValue(levelRow?.fullPct, figure);

  const expected = {
    figure,
    metric: 'gasFill',
    optionNames: [],
    measure: 'fullPct',
    period: levelRow!.gasDay!,
  };
  await expectInOverviewAndCompare(page, expected);
  await expectOnCompareChart(page, 'Gas fill', expected);
});

test('days of supply are the same on Dashboard, Gas, Overview, Compare and in the CSV', async ({
  page,
}) => {
  await page.goto('/');
  const figure = await readFigure(page.getByTestId('card-gas-supply'), /(\d+ days)/);

  await page.goto('/gas');
  await expect(page.getByTestId('stat-days-of-supply')).toContainText(figure);

  await expectInOverviewAndCompare(page, {
    figure,
    metric: 'daysOfSupply',
    optionNames: ['Reserves'],
    measure: 'daysOfSupply',
    period: '2027-01-05',
  });
});

test('diesel is the same on Dashboard, Fuel, Overview, Compare and in the CSV', async ({
  page,
}) => {
  await page.goto('/');
  const figure = await readFigure(page.getByTestId('card-fuel'), /Diesel(\d\.\d{3})/);

  await page.getByRole('button', { name: 'Open Fuel' }).tap();
  await expect(page.getByTestId('card-diesel')).toContainText(`${figure} EUR/L`);

  await expectInOverviewAndCompare(page, {
    figure,
    metric: 'diesel',
    optionNames: ['Fuel', 'Diesel'],
    measure: 'dieselEurPerL',
    period: '2027-01-04',
  });
});

test("today's mean price is the same on Prices, Overview, Compare and in the CSV", async ({
  page,
}) => {
  await page.goto('/prices');
  const figure = await readFigure(page.getByTestId('mean-today'), /(\d+\.\d\d) ct\/kWh/);

  const expected = {
    figure,
    metric: 'price',
    optionNames: ['Price'],
    measure: 'ctPerKWh',
    period: '2027-01-07',
  };
  await expectInOverviewAndCompare(page, expected);
  await expectOnCompareChart(page, 'Price', expected);
});

test("yesterday's renewable share is the same on Power, Overview, Compare and in the CSV", async ({
  page,
}) => {
  await page.goto('/power');
  const figure = await readFigure(
    page.getByTestId('card-renewables-per-day'),
    /(\d+\.\d%)\s*yesterday/,
  );

  const expected = {
    figure,
    metric: 'renewableShareYesterday',
    optionNames: ['Renewables', 'Yesterday'],
    measure: 'dailyRenewableSharePct',
    period: '2027-01-06',
  };
  await expectInOverviewAndCompare(page, expected);
  await expectOnCompareChart(page, 'Renewables', expected);
});
