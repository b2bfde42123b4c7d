import { screen } from '@testing-library/react-native';
import { exportCsvLines, renderScreen } from '../support/openScreen';
import { getCard, renderApp } from '../support/renderApp';
import { buildMixSeries } from '../support/seriesFixtures';

const COMPLETE_MIX = { wind_onshore: 6000, gas: 4000 };
const HALVED_MIX = { wind_onshore: 400, gas: 3600 };

/** 24 hours until 14:00 in Berlin, of which the last `hourCount` follow a sudden drop. */
function createDropHandlers(hourCount: number) {
  const mixes = Array(24).fill(COMPLETE_MIX).fill(HALVED_MIX, -hourCount);
  const rows = buildMixSeries('2027-01-06T13:00:00Z', mixes).map((row) =>
    row.mw === HALVED_MIX[row.source]
      ? { ...row, incomplete: true, incompleteReason: 'sudden-drop' as const }
      : row,
  );
  return { getGeneration: () => rows };
}

test('the current share is that of the newest complete interval', async () => {
  await renderApp({ handlers: createDropHandlers(2) });

  expect(screen.getByTestId('card-renewables')).toHaveTextContent(
    /60\.0%of generationGreen.*11:00/,
  );
});

test('after six incomplete hours, the current share is of reported generation', async () => {
  await renderApp({ handlers: createDropHandlers(7) });

  expect(screen.getByTestId('card-renewables')).toHaveTextContent(
    /10\.0%of reported generationIncomplete.*13:00/,
  );
});

test('the chart marks incomplete hours, and says why', async () => {
  await renderScreen('Power', { handlers: createDropHandlers(2) });

  const card = getCard('generation-by-source');
  expect(card.getByTestId('incomplete-marks')).toBeVisible();
  expect(card.getByText(/^Incomplete where marked\. Reported output fell/)).toBeVisible();
});

test('the CSV marks the incomplete hours alone', async () => {
  const { sharing } = await renderScreen('Power', { handlers: createDropHandlers(2) });

  const lines = await exportCsvLines('Generation by source', sharing);

  expect(lines.filter((line) => line.includes('incomplete'))).toEqual(lines.slice(-2));
});

test('an unreported source is noted on every card, also for rows without the mark', async () => {
  const getGeneration = () =>
    buildMixSeries('2027-01-05T23:00:00Z', Array(38).fill(COMPLETE_MIX), 60, 'NL');
  await renderScreen('Power', { regionCode: 'NL', handlers: { getGeneration } });

  expect(screen.getAllByText(/^Incomplete\. The official sources miss most solar/)).toHaveLength(5);
});
