import { screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Text as SvgText } from 'react-native-svg';
import { buildPrices, CURRENT_HOUR } from '../support/fixtures';
import { renderScreen } from '../support/openScreen';
import { pressControl } from '../support/renderApp';

async function openPrintImage() {
  const getPrices = () => ({
    rows: buildPrices('DE', CURRENT_HOUR, [80, 100]),
    sourceIds: ['energy-charts'],
  });
  await renderScreen('Prices', { notice: 'Sample data', handlers: { getPrices } });
  await pressControl('Share Day-ahead price');
  await pressControl('For print');
  return screen.getByTestId('print-image');
}

test('the page is white, and as many points wide as give 2,400 pixels', async () => {
  const getPixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(1.5);

  const page = await openPrintImage();
  getPixelRatio.mockRestore();

  expect(page).toHaveStyle({ width: 1600, backgroundColor: '#ffffff' });
});

test('the page has the period, the qualifier, the headline, the source and the notice', async () => {
  const page = within(await openPrintImage());

  expect(page.getByText(/^Germany · 7 January 2027/)).toBeOnTheScreen();
  expect(page.getByText(/^Germany: .*\(partial\)\.$/)).toBeOnTheScreen();
  expect(page.getByTestId('print-headline')).toHaveTextContent(/9\.0+ ct\/kWh/);
  expect(page.getByText(/^Source: Bundesnetzagentur/)).toBeOnTheScreen();
  expect(page.getByText('Sample data')).toBeOnTheScreen();
});

test('the drawing holds the unit and the name of its series', async () => {
  const page = within(await openPrintImage());

  const texts = page.UNSAFE_getAllByType(SvgText).map((text) => text.props.children);

  expect(texts).toEqual(expect.arrayContaining(['ct/kWh', 'Price']));
});

test("no text on the page follows the system's text size", async () => {
  const page = within(await openPrintImage());

  const scalingFlags = page.getAllByText(/./).map((text) => text.props.allowFontScaling);

  expect(new Set(scalingFlags)).toEqual(new Set([false]));
});
