import { buildGasDays } from '../support/fixtures';
import { renderScreen } from '../support/openScreen';
import { getCard } from '../support/renderApp';

test('5. Target status', async () => {
  await renderScreen('Gas', {
    handlers: { getGas: ({ area }) => buildGasDays(area, { fullPct: 84.2 }) },
  });

  const card = getCard('storage-level');
  expect(card.getByText('84.2%')).toBeVisible();
  expect(card.getByText('Met 80%')).toBeVisible();
  expect(card.getByTestId('target-marker-80')).toBeVisible();
  expect(card.getByTestId('target-marker-90')).toBeVisible();
});
