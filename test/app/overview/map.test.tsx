import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  getLabelPoint,
  VIEW_BOX,
} from '../../../src/presentation/components/molecules/Overview/choroplethGeometry';
import { buildOverview, getOverview } from '../support/overviewFixtures';
import { openOverview, renderOverview } from '../support/overviewScreen';
import { pressControl, restartApp } from '../support/renderApp';

const preferences = { overviewView: 'map', overviewMetric: 'price' } as const;

test('the list is the default', async () => {
  await renderOverview();

  expect(screen.getByTestId('ranking-row-DE')).toBeVisible();
  expect(screen.queryByTestId('overview-map')).toBeNull();
});

test('the metric and the view are remembered', async () => {
  await renderOverview();
  await pressControl('Reserves in days');
  await pressControl('Map');

  await restartApp({ handlers: { getOverview } });
  await openOverview();

  expect(screen.getByTestId('map-country-FR')).toHaveAccessibleName('France, 2nd, 72 days');
});

test("a touch is scaled to the map's width, and opens Country Detail", async () => {
  await renderOverview({ preferences });
  const map = screen.getByTestId('overview-map');
  const { x, y } = getLabelPoint('LU');

  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 2 * VIEW_BOX.width } } });
  fireEvent(map, 'pressIn', { nativeEvent: { locationX: 2 * x, locationY: 2 * y } });
  fireEvent.press(map);

  expect(await screen.findByLabelText('Pin Luxembourg')).toBeVisible();
});

test('Norway has its figure and no rank', async () => {
  await renderOverview({
    preferences,
    handlers: { getOverview: () => buildOverview({ price: { NO: 30, DE: 80 } }) },
  });

  expect(screen.getByLabelText('Norway, 3.00 ct/kWh, East Norway, Oslo')).toBeVisible();
  expect(screen.getByLabelText('Germany, 1st, 8.00 ct/kWh')).toBeVisible();
});

test('the image has the unit and the legend', async () => {
  await renderOverview({ preferences });

  await pressControl('Share ranking');

  const image = within(screen.getByTestId('export-image'));
  expect(image.getByText('ct/kWh · wholesale mean, before taxes')).toBeVisible();
  expect(image.getByText(/^under \d/)).toBeVisible();
});
