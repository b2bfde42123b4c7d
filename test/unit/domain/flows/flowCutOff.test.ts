import { listDailyPowerFlows } from '../../../../src/domain/flows/dailyFlows';
import { listFlowsUntilCutOff, listRunningMeans } from '../../../../src/domain/flows/flowCutOff';
import { getFlowDay } from '../../../../src/domain/flows/flowDay';
import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/durations';

const DATE = '2026-06-10';
const DAY_START_MS = Date.parse('2026-06-09T22:00Z');

function createImport(fromArea: string, values: (number | null)[], minutes = 60) {
  const points = values.map((value, index) => ({
    startMs: DAY_START_MS + index * minutes * MINUTE_MS,
    minutes,
    value,
  }));
  const runningMeans = listRunningMeans(listDailyPowerFlows(points)[0]!, points);
  return { fromArea, toArea: 'DE', runningMeans };
}

describe('listFlowsUntilCutOff', () => {
  it('ends every direction at the last hour that all have reached', () => {
    const flows = listFlowsUntilCutOff(DATE, [
      createImport('FR', [100, 300, 9000, 9000]),
      createImport('NL', [10, 30]),
    ]);
    expect(flows).toMatchObject([
      { value: 200, minutes: 120, until: '2026-06-10T00:00:00.000Z' },
      { value: 20, minutes: 120, until: '2026-06-10T00:00:00.000Z' },
    ]);
  });

  it('ignores the quarter hours of an unfinished hour', () => {
    const flows = listFlowsUntilCutOff(DATE, [createImport('FR', [1, 2, 3, 6, 9000], 15)]);
    expect(flows).toMatchObject([{ value: 3, minutes: 60 }]);
  });

  it('omits a direction that is over three hours behind the median', () => {
    const flows = listFlowsUntilCutOff(DATE, [
      createImport('FR', [1, 1, 1, 1, 1]),
      createImport('NL', [1, 1, 1, 1, 1]),
      createImport('SE', [1]),
    ]);
    expect(flows).toMatchObject([
      { fromArea: 'FR', minutes: 300 },
      { fromArea: 'NL', minutes: 300 },
    ]);
  });

  it('has no rows before the first whole hour', () => {
    expect(listFlowsUntilCutOff(DATE, [createImport('FR', [1, 2], 15)])).toEqual([]);
  });
});

describe('getFlowDay with a cut-off', () => {
  it('marks a direction with a gap before the cut-off as short', () => {
    const flows = listFlowsUntilCutOff(DATE, [
      createImport('FR', [1, 1, 1]),
      createImport('NL', [1, null, 1]),
    ]);
    expect([...getFlowDay(flows, DAY_START_MS + 4 * HOUR_MS)!.shortFlows]).toEqual([flows[1]]);
  });

  it('keeps the cut-off of a response that is still cached after midnight', () => {
    const flows = listFlowsUntilCutOff(DATE, [createImport('FR', Array(22).fill(1))]);
    expect(getFlowDay(flows, DAY_START_MS + 25 * HOUR_MS)).toMatchObject({
      isRunning: true,
      untilMs: DAY_START_MS + 22 * HOUR_MS,
    });
  });
});
