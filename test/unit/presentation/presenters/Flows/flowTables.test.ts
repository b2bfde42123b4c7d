import type { Flow } from '../../../../../src/domain/flows/Flow';
import { rankFlowBalances } from '../../../../../src/domain/flows/flowBalance';
import { getFlowDay } from '../../../../../src/domain/flows/flowDay';
import { NOW } from '../../../../app/support/fixtures';
import { buildFrenchGermanFlows, buildPowerFlow } from '../../../../app/support/mapFixtures';
import { formatter } from '../../../../support/englishFormatter';
import { addMissingFlows } from '../../../../../src/domain/flows/flowCoverage';
import { activateLanguage } from '../../../../../src/presentation/i18n/activeLanguage';
import areaNames from '../../../../../src/presentation/i18n/areaNames/en.json';
import type { Catalog } from '../../../../../src/presentation/i18n/Language';
import { VERDICT_LABELS } from '../../../../../src/presentation/presenters/Flows/flowNotes';
import { tabulateFlowRanking } from '../../../../../src/presentation/presenters/Flows/flowTables';

function getTable(flows: Flow[]) {
  const day = getFlowDay(flows, Date.parse(NOW))!;
  return tabulateFlowRanking(day, rankFlowBalances(day), formatter);
}

function activateCatalog(code: string, catalog: Catalog) {
  activateLanguage({ code, nativeName: code, loadCatalog: () => catalog }, code);
}

afterEach(() => activateCatalog('en', { messages: {}, areaNames }));

test('the export of a partial day is marked partial', () => {
  const flows = addMissingFlows('power', '2027-01-05', buildFrenchGermanFlows());

  expect(getTable(flows).qualifiers).toEqual(['partial']);
});

test('the export of a running day has its cut-off', () => {
  const until = '2027-01-07T13:00:00.000Z';

  const { columns, rows } = getTable(buildFrenchGermanFlows({ date: '2027-01-07', until }));

  expect(rows[0]?.[columns.indexOf('until')]).toBe(until);
});

test('the cells stay English in another language', () => {
  activateCatalog('de', {
    messages: { [VERDICT_LABELS.exporter.id]: 'Nettoexporteur' },
    areaNames: { PL: 'Polen' },
  });

  const { rows } = getTable([...buildFrenchGermanFlows(), buildPowerFlow('PL', 'DE', null)]);

  expect(rows.flat()).toEqual(expect.arrayContaining(['net exporter', 'Not reported: Poland.']));
});
