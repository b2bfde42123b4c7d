import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCard, pressControl, renderApp, restartApp } from '../support/renderApp';

async function chooseLanguage(name: string) {
  await pressControl('Settings');
  await pressControl(/^Language, /);
  await pressControl(name);
}

test.each([
  [['ja', 'de', 'fr'], 'Österreich'],
  [['nn'], 'Østerrike'],
  [['ja'], 'Austria'],
])('the device languages %j name the country %s', async (languageCodes, expected) => {
  await renderApp({ languageCodes, regionCode: 'AT' });

  expect(await getCard('gas-storage').findByText(expected)).toBeVisible();
});

test.each([
  ['DE', '1,742 EUR/L'],
  ['CH', '8.54 ct/kWh'],
])('German in the region %s writes %s', async (regionCode, expected) => {
  await renderApp({ languageCodes: ['de'], regionCode });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a language chosen in Settings applies at once, to the open screen and the tabs', async () => {
  await renderApp();

  await chooseLanguage('Deutsch');

  expect(await screen.findByText('Einstellungen')).toBeVisible();
  expect(screen.queryAllByText(/^(Power|Gas storage)$/, { includeHiddenElements: true })).toEqual(
    [],
  );
});

test('a chosen language outlives a restart, and leaves the country as it is', async () => {
  await renderApp({ regionCode: 'FR' });
  await chooseLanguage('Deutsch');
  await screen.findByText('Einstellungen');

  await restartApp({ regionCode: 'FR' });

  expect(await getCard('gas-storage').findByText('Frankreich')).toBeVisible();
});

test("a per-app language that changes Android's region leaves the country as it is", async () => {
  await renderApp({ languageCodes: ['fr'], regionCode: 'FR' });

  await restartApp({ languageCodes: ['de', 'fr'], regionCode: 'DE' });

  expect(await getCard('gas-storage').findByText('Frankreich')).toBeVisible();
});

test('the country picker sorts by the language', async () => {
  await renderApp({ languageCodes: ['de'] });

  await pressControl(/^Land: /);

  const names = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
  expect(names.join()).toContain('Norwegen,Österreich,Polen');
});

test.each(['osterr', 'Austria'])('a search for "%s" finds Austria in German', async (search) => {
  await renderApp({ languageCodes: ['de'] });
  await pressControl(/^Land: /);

  fireEvent.changeText(screen.getByDisplayValue(''), search);

  expect(screen.getByRole('radio')).toHaveAccessibleName('Österreich');
});

describe('an export in German', () => {
  async function openExportSheet() {
    const app = await renderApp({ languageCodes: ['de'] });
    await act(async () => fireEvent.press(screen.getByTestId('tab-Gas')));
    await pressControl('Teilen: Speicherfüllstand');
    return app;
  }

  test('has a translated image', async () => {
    await openExportSheet();

    expect(screen.getByTestId('export-image')).toHaveTextContent(
      /Deutschland · .*Januar 2027.*Quelle/,
    );
  });

  test('has an English CSV', async () => {
    const { sharing } = await openExportSheet();

    await pressControl(/CSV/);

    const [, csv] = sharing.shareCsv.mock.lastCall;
    expect(csv).toMatch(/^area,gasDay,fullPct,.*DE,2027-01-05,84.2,100,118.8,Met 80%,/s);
  });
});
