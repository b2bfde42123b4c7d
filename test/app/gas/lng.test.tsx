import { screen } from '@testing-library/react-native';
import { buildLngDay } from '../support/gasSupplyFixtures';
import { renderScreen } from '../support/openScreen';
import { pressControl } from '../support/renderApp';
import type { Handlers } from '../support/StandInEnergyApi';

const getLng: Handlers['getLng'] = ({ area }) => [buildLngDay(area)];

test('Greece, which has no storage, shows its LNG', async () => {
  await renderScreen('Gas', { regionCode: 'GR', handlers: { getLng } });

  expect(screen.getByTestId('stat-lng-fill')).toHaveTextContent(/60\.0%/);
  expect(screen.getByTestId('stat-lng-send-out')).toHaveTextContent(/0\.100/);
  expect(screen.getByTestId('stat-lng-utilisation')).toHaveTextContent(/25\.0%/);
});

test('Austria requests no LNG', async () => {
  const { api } = await renderScreen('Gas', { regionCode: 'AT', handlers: { getLng } });

  expect(api.countCalls('getLng')).toBe(0);
});

test('an estimated day is quoted as an estimate', async () => {
  await renderScreen('Gas', {
    handlers: { getLng: ({ area }) => [buildLngDay(area, { estimated: true })] },
  });

  await pressControl('Explain LNG terminals');

  expect(screen.getByTestId('quote')).toHaveTextContent(
    /^Germany: LNG terminals sent out 0\.100 TWh on gas day 5 January 2027, and their tanks were 60\.0% full \(estimate\)/,
  );
});
