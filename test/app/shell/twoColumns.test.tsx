import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { CARD_GAP } from '../../../src/presentation/components/theme/metrics';
import { pullToRefresh, renderApp } from '../support/renderApp';

function renderOnTablet(fontScale: number, options?: Parameters<typeof renderApp>[0]) {
  Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale } });
  return renderApp(options);
}

test('the third card stands under the shorter of the first two', async () => {
  await renderOnTablet(1);

  for (const [index, height] of [400, 200].entries()) {
    fireEvent(screen.getAllByTestId('list-cell')[index], 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 410, height } },
    });
  }

  expect(screen.getAllByTestId('list-cell')[2]).toHaveStyle({ right: 0, top: 200 + 2 * CARD_GAP });
});

test('pulling down two columns refreshes their cards', async () => {
  const getPrices = jest.fn(() => ({ rows: [], sourceIds: [] }));
  await renderOnTablet(1, { handlers: { getPrices } });
  getPrices.mockClear();

  await pullToRefresh();

  expect(getPrices).toHaveBeenCalled();
});

test('the largest text gets one column', async () => {
  await renderOnTablet(2);

  expect(screen.getAllByTestId('list-cell')[0]).not.toHaveStyle({ width: '50%' });
});
