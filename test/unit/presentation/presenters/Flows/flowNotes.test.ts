import type { Flow } from '../../../../../src/domain/flows/Flow';
import { getFlowBalance } from '../../../../../src/domain/flows/flowBalance';
import { getFlowDay } from '../../../../../src/domain/flows/flowDay';
import { NOW } from '../../../../app/support/fixtures';
import {
  buildFrenchGermanFlows,
  buildGasFlow,
  buildPowerFlow,
} from '../../../../app/support/mapFixtures';
import {
  getBalanceStatus,
  listBalanceNotes,
} from '../../../../../src/presentation/presenters/Flows/flowNotes';

const getBalance = (flows: Flow[], area: string, fetchedAt = NOW) =>
  getFlowBalance(getFlowDay(flows, Date.parse(NOW), Date.parse(fetchedAt))!, area);

test('a null row is named by its gas point', () => {
  const balance = getBalance([buildGasFlow('MD', 'RO', null, 'ITP-00154')], 'RO');

  expect(listBalanceNotes(balance)).toEqual(['Not reported: Moldova (Ungheni).']);
});

test('the gaps of an old cached response are not attributed to the source', () => {
  const flows = [...buildFrenchGermanFlows({ minutes: 1200 }), buildPowerFlow('PL', 'DE', null)];

  expect(listBalanceNotes(getBalance(flows, 'DE', '2027-01-05T23:10:00Z'))).toEqual([
    'Missing from the data saved on this phone: Poland.',
    'Incomplete in the data saved on this phone: France.',
  ]);
});

test("Ireland's power status leaves out Northern Ireland", () => {
  expect(getBalanceStatus(getBalance([buildPowerFlow('GB', 'IE', 700)], 'IE'))).toBe(
    'net importer · not counting Northern Ireland',
  );
});

test.each(['DE', 'AT'])('the gas balance of %s leaves out cross-border storage', (area) => {
  expect(listBalanceNotes(getBalance([buildGasFlow('DE', 'AT', 200)], area))).toEqual([
    'Leaves out storage sites connected across the border, such as Haidach.',
  ]);
});

test('a known gap is not named where the response holds that border', () => {
  expect(listBalanceNotes(getBalance([buildPowerFlow('ES', 'MA', 300)], 'ES'))).toEqual([]);
});
