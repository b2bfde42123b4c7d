import { screen } from '@testing-library/react-native';
import { getOverview, TEN_PINS } from '../support/overviewFixtures';
import { getRow, listRowCodes, openOverview, renderOverview } from '../support/overviewScreen';
import { pressControl, renderApp } from '../support/renderApp';

test('1. Region detection', async () => {
  await renderApp({ regionCode: 'AT', handlers: { getOverview } });

  expect(screen.getByRole('heading', { name: 'Austria' })).toBeVisible();

  await openOverview();

  expect(getRow('AT').getByText('Your country')).toBeVisible();
  expect(screen.getAllByText('Your country')).toHaveLength(1);
});

test('10. Pin limit', async () => {
  await renderOverview({ preferences: { pinned: TEN_PINS } });

  await pressControl(/^France, /);

  expect(await screen.findByRole('button', { name: 'Pin France' })).toBeDisabled();
  expect(screen.getByText(/limit of 10 pinned countries/)).toBeVisible();

  await pressControl(/Remove one in Settings/);
  await pressControl('Unpin Belgium');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Pin France' })).toBeEnabled();
  expect(screen.queryByText(/limit of 10 pinned countries/)).toBeNull();
});

test('11. Ranking', async () => {
  await renderOverview();

  expect(listRowCodes().slice(0, 4)).toEqual(['PL', 'AT', 'DE', 'FR']);

  await pressControl('Renewables');

  expect(listRowCodes().slice(0, 4)).toEqual(['AT', 'DE', 'FR', 'PL']);
  expect(getRow('DE').getByText('62.4%')).toBeVisible();
  expect(getRow('DE').getByText('Your country')).toBeVisible();
});
