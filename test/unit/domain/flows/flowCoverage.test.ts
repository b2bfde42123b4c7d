import type { Flow } from '../../../../src/domain/flows/Flow';
import { GAS_POINTS } from '../../../../src/domain/places/gasPoints';
import { POWER_BORDERS } from '../../../../src/domain/places/powerBorders';
import { toGasFlow, toPowerFlow } from '../../../../src/domain/flows/dailyFlows';
import {
  addMissingFlows,
  findBestCoveredDay,
  getFlowCoverage,
  isCompleteFlowDay,
  listMissingFlows,
} from '../../../../src/domain/flows/flowCoverage';

const DATE = '2026-06-10';
const REQUIRED_POINTS = GAS_POINTS.filter((point) => point.isRequired);

const createPowerFlow = (minutes: number) =>
  toPowerFlow({ fromArea: 'FR', toArea: 'DE', date: DATE, meanMw: 0, minutes });

describe('listMissingFlows', () => {
  it('requires both directions of a power border', () => {
    const missing = listMissingFlows('power', DATE, [createPowerFlow(1440)]);
    expect(missing).toHaveLength(2 * POWER_BORDERS.length - 1);
    expect(missing).toContainEqual(
      expect.objectContaining({ fromArea: 'DE', toArea: 'FR', value: null }),
    );
  });

  it('lists each required gas point once, and no optional one', () => {
    const pointIds = listMissingFlows('gas', DATE, []).map((flow) => flow.pointId);
    expect(pointIds).toEqual(REQUIRED_POINTS.map((point) => point.id));
  });

  it('accepts a gas point with a value in one direction', () => {
    const flows = REQUIRED_POINTS.map(({ id, areaA, areaB }) =>
      toGasFlow({ pointId: id, fromArea: areaA, toArea: areaB, gasDay: DATE, gwhPerDay: 0 }),
    );
    expect(listMissingFlows('gas', DATE, flows)).toEqual([]);
  });
});

describe('getFlowCoverage', () => {
  const getPowerCoverage = (flows: Flow[]) =>
    getFlowCoverage('power', DATE, addMissingFlows('power', DATE, flows));

  it('ignores a short flow that is not required', () => {
    expect(getPowerCoverage([{ ...createPowerFlow(60), toArea: 'MA' }])).toBe(0);
  });

  it('counts a power flow only from 90% of the day', () => {
    expect(getPowerCoverage([createPowerFlow(1290)])).toBe(0);
    expect(getPowerCoverage([createPowerFlow(1305)])).toBe(1 / (2 * POWER_BORDERS.length));
  });

  it('does not count null rows', () => {
    expect(getFlowCoverage('gas', DATE, listMissingFlows('gas', DATE, []))).toBe(0);
  });
});

describe('isCompleteFlowDay', () => {
  it('needs 90% of the required flows', () => {
    expect(isCompleteFlowDay({ date: DATE, coverage: 0.9 })).toBe(true);
    expect(isCompleteFlowDay({ date: DATE, coverage: 0.89 })).toBe(false);
  });
});

describe('findBestCoveredDay', () => {
  it('takes the first day that is close to the best', () => {
    const days = [
      { date: '2026-06-10', coverage: 0.3 },
      { date: '2026-06-09', coverage: 0.78 },
      { date: '2026-06-08', coverage: 0.8 },
    ];
    expect(findBestCoveredDay(days)?.date).toBe('2026-06-09');
  });
});
