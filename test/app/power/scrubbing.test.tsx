import { act, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ChartFrame } from '../../../src/presentation/components/molecules/Chart/ChartFrame';
import { FormatterContext } from '../../../src/presentation/hooks/App/useFormatter';
import { formatter } from '../../support/englishFormatter';

function renderChart() {
  const drawSeries = jest.fn(() => null);
  const getPointLabel = jest.fn((index: number) => `Point ${index}`);
  render(
    <FormatterContext value={formatter}>
      <ChartFrame
        summary="Chart"
        unit="MW"
        axis={{ pointCount: 3, ticks: [], getPointLabel }}
        valueRange={[0, 1]}
        legend={[]}
        readoutRows={[]}
      >
        {drawSeries}
      </ChartFrame>
    </FormatterContext>,
  );
  const [{ x: getX }] = drawSeries.mock.lastCall;
  const pan = getByGestureTestId('chart-pan');

  async function dragThrough(indexes: number[]) {
    for (const index of indexes) await act(async () => pan.handlers.onUpdate({ x: getX(index) }));
  }

  return { pan, dragThrough, drawSeries, getPointLabel };
}

test('the drag runs on the UI thread', () => {
  const { pan } = renderChart();

  expect(pan.config.runOnJS).toBeFalsy();
  expect(pan.handlers.isWorklet).not.toContain(false);
});

test('the read-out shows the newest point without a delay', async () => {
  const { dragThrough } = renderChart();

  await dragThrough([0, 1, 2]);

  expect(screen.getByTestId('chart-cursor')).toHaveTextContent('Point 2');
});

test('the read-out renders once per point', async () => {
  const { dragThrough, getPointLabel } = renderChart();

  await dragThrough([0, 0.1, 0.4, 0.6, 1, 1.4, 2, 9]);

  expect(getPointLabel.mock.calls).toEqual([[0], [1], [2]]);
});

test('neither the series nor the touch layer renders during a drag', async () => {
  const { dragThrough, drawSeries } = renderChart();
  const { style } = screen.getByTestId('chart-scrubber').props;

  await dragThrough([0, 1, 2]);

  expect(drawSeries).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('chart-scrubber').props.style).toBe(style);
});
