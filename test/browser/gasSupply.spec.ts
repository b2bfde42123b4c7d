import { sum } from 'd3-array';
import type { GasImport } from '../../src/domain/gas/GasImport';
import type { LngDay } from '../../src/domain/gas/LngDay';
import { downloadCsvRows } from './support/downloads';
import { expect, test } from './support/test';

test("Norway's share of imports follows from the API's days", async ({ page, api, request }) => {
  const rows: GasImport[] = await (await request.get(`${api.url}/gas-imports`)).json();
  const partialDates = rows.filter((row) => row.partial).map((row) => row.date);
  const wholeRows = rows.filter((row) => !partialDates.includes(row.date));
  const norwayGwh = sum(wholeRows, (row) => (row.route === 'norway' ? row.gwhPerDay : 0));
  const expectedPct = (100 * norwayGwh) / sum(wholeRows, (row) => row.gwhPerDay);

  await page.goto('/gas/eu');

  await expect(page.getByTestId('import-row-norway')).toHaveAccessibleName(
    new RegExp(`^Norway: ${expectedPct.toFixed(1)}%\\. A year ago: \\d`),
  );
});

test("Lithuania's LNG card exports a year that ends on the API's newest day", async ({
  page,
  api,
  request,
}) => {
  const days: LngDay[] = await (await request.get(`${api.url}/lng?area=LT`)).json();
  const { gasDay, sendOutTWh } = days.at(-1)!;
  await page.goto('/gas/lt');

  const csvRows = await downloadCsvRows(page, 'LNG terminals');

  expect(csvRows).toHaveLength(365);
  expect(csvRows.at(-1)).toMatchObject({ gasDay, sendOutTWh: String(sendOutTWh) });
});
