import { screen } from '@testing-library/react-native';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { buildOverviewRow } from '../support/fixtures';
import { getCard, pressControl, renderApp } from '../support/renderApp';

const getPrices = () => ({ rows: [], sourceIds: [], isWithheld: true });

function buildOverview(code: string, withheldZones: string[] = []): OverviewRow[] {
  const row = buildOverviewRow(code, { householdPrice: { value: 0.2608, period: '2026-S1' } });
  const zonePrices = withheldZones.map((zone) => ({
    ...row.price,
    zone,
    reason: 'withheld' as const,
  }));
  return [{ ...row, zonePrices }];
}

test.each(['MT', 'CY'])(
  '%s shows its household price, in cents whatever the unit',
  async (regionCode) => {
    await renderApp({
      regionCode,
      preferences: { priceUnitFirst: 'eur_mwh' },
      handlers: { getOverview: () => buildOverview(regionCode) },
    });

    expect(getCard('electricity-price').getByText('26.08 ct/kWh')).toBeVisible();
    expect(getCard('electricity-price').queryByText(/MWh|Energy-Charts/)).toBeNull();
  },
);

test("one line replaces Malta's cards that can never have data", async () => {
  await renderApp({ regionCode: 'MT', handlers: { getOverview: () => buildOverview('MT') } });

  expect(screen.queryByText('–')).toBeNull();
  expect(screen.getByTestId('omitted-cards')).toHaveTextContent(/generation.*Days of supply/);
  expect(getCard('gas-storage').getByText('No storage')).toBeVisible();
});

test('a withheld price outside the EU leaves no dash', async () => {
  await renderApp({ regionCode: 'NO', handlers: { getPrices } });

  expect(screen.getByText('See it on Energy-Charts')).toBeVisible();
  expect(screen.queryByText('–')).toBeNull();
});

test.each([
  ['FI', "We can't show Finland's hourly prices yet."],
  ['NL', "We can't show the Netherlands' hourly prices yet."],
])('%s reads "%s"', async (regionCode, expectedLine) => {
  await renderApp({ regionCode, handlers: { getPrices } });

  expect(screen.getByText(expectedLine)).toBeVisible();
});

test('no zone is asked for where every zone is withheld', async () => {
  await renderApp({
    regionCode: 'DK',
    handlers: { getPrices, getOverview: () => buildOverview('DK', ['DK1', 'DK2']) },
  });

  expect(screen.getByText("We can't show Denmark's hourly prices yet.")).toBeVisible();
  expect(screen.queryByLabelText(/^Price zone/)).toBeNull();
});

test('the zone picker marks the zones without a price', async () => {
  await renderApp({
    regionCode: 'SE',
    handlers: { getOverview: () => buildOverview('SE', ['SE1']) },
  });

  await pressControl(/^Price zone/);

  expect(await screen.findByText('SE1 · No hourly prices yet')).toBeVisible();
  expect(screen.getByText('SE3')).toBeVisible();
});
