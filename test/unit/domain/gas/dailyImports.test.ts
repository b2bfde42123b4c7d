import { listDailyImports, type PointFlow } from '../../../../src/domain/gas/dailyImports';
import type { GasRoute } from '../../../../src/domain/gas/GasImport';
import { IMPORT_POINTS } from '../../../../src/domain/gas/gasRoutes';
import { listMonthlyImports } from '../../../../src/domain/gas/monthlyImports';
import {
  buildImportFlows,
  DORNUM,
  KIPI,
  LE_HAVRE,
  WILHELMSHAVEN,
} from '../../../support/gasImportFlows';

const DAY = '2026-03-31';

const findRow = (flows: PointFlow[], route: GasRoute) =>
  listDailyImports(flows).find((row) => row.date === DAY && row.route === route)!;

const buildFlow = (pointId: string, toArea: string, gwhPerDay: number) => ({
  gasDay: DAY,
  pointId,
  toArea,
  gwhPerDay,
});

describe("a route's daily import", () => {
  it('splits the border with Türkiye into three routes', () => {
    const flows = [
      buildFlow('ITP-00549', 'BG', 500),
      buildFlow('ITP-00041', 'BG', 30),
      buildFlow('ITP-00274', 'GR', 350),
    ];
    const routes = ['russia-turkstream', 'turkiye-mixed', 'azerbaijan'] as const;
    expect(routes.map((route) => findRow(flows, route).gwhPerDay)).toEqual([500, 30, 350]);
  });

  it('is net for the UK, and can be negative', () => {
    const flows = [buildFlow('ITP-00061', 'GB', 300.3), buildFlow('ITP-00495', 'IE', 100.1)];
    expect(findRow(flows, 'uk').gwhPerDay).toBe(-200.2);
  });

  it('ignores an exit on any other route', () => {
    expect(
      findRow([buildFlow(DORNUM, 'DE', 500), buildFlow(DORNUM, 'NO', 20)], 'norway').gwhPerDay,
    ).toBe(500);
  });

  it('ignores the points that carry counted gas onward', () => {
    expect(
      listDailyImports([buildFlow('ITP-00008', 'IT', 290), buildFlow('ITP-10013', 'HU', 200)]),
    ).toEqual([]);
  });

  it('is null without any value', () => {
    expect(findRow([buildFlow(DORNUM, 'DE', 500)], 'libya').gwhPerDay).toBeNull();
  });

  const formerKeyFlows = [buildFlow('LNG-00066', 'DE', 150), buildFlow('LNG-00080', 'DE', 40)];

  it("adds Wilhelmshaven's former keys while the present one has no value", () => {
    expect(findRow(formerKeyFlows, 'lng').gwhPerDay).toBe(190);
  });

  it("counts only Wilhelmshaven's present key when it has a value", () => {
    expect(findRow([...formerKeyFlows, buildFlow(WILHELMSHAVEN, 'DE', 189)], 'lng').gwhPerDay).toBe(
      189,
    );
  });
});

describe('a missing point', () => {
  const listPartialRoutes = (earlierFlows: PointFlow[], missingIds: string[]) => {
    const flows = buildImportFlows(DAY, DAY).filter(({ pointId }) => !missingIds.includes(pointId));
    return listDailyImports([...earlierFlows, ...flows])
      .filter((row) => row.date === DAY && row.partial)
      .map((row) => row.route);
  };

  // The other 53 points give 5,300 GWh, so 1% of all imports is 53.5 GWh.
  it.each([
    [54, ['turkiye-mixed']],
    [53, []],
    [null, []],
  ])('that gave %s GWh a day makes %j partial', (gwhPerDay, expected) => {
    const earlierFlows = buildImportFlows('2026-03-01', '2026-03-30', { [KIPI]: gwhPerDay });
    expect(listPartialRoutes(earlierFlows, [KIPI])).toEqual(expected);
  });

  it('is judged by its last 30 reported days only', () => {
    const earlierFlows = [
      ...buildImportFlows('2026-02-01', '2026-02-28', { [KIPI]: 4000 }),
      ...buildImportFlows('2026-03-01', '2026-03-30', { [KIPI]: 5 }),
    ];
    expect(listPartialRoutes(earlierFlows, [KIPI])).toEqual([]);
  });

  it('stays major however long it is missing', () => {
    const earlierFlows = [
      ...buildImportFlows('2026-01-01', '2026-01-01'),
      ...buildImportFlows('2026-01-02', '2026-03-30', { [DORNUM]: null }),
    ];
    expect(listPartialRoutes(earlierFlows, [DORNUM])).toEqual(['norway']);
  });

  it('does not count once it is closed', () => {
    expect(listPartialRoutes(buildImportFlows('2026-03-01', '2026-03-30'), [LE_HAVRE])).toEqual([]);
  });

  it('makes its route partial when its whole group has never arrived', () => {
    const iberianIds = IMPORT_POINTS.filter(({ group }) => group === 'lng-iberia').map(
      ({ id }) => id,
    );
    expect(listPartialRoutes([], iberianIds)).toEqual(['lng']);
  });
});

describe('a month', () => {
  const findLibya = (flows: PointFlow[]) =>
    listMonthlyImports(listDailyImports(flows)).find((row) => row.route === 'libya');

  it('is whole with all its days', () => {
    expect(findLibya(buildImportFlows('2026-02-01', '2026-02-28'))).toEqual({
      route: 'libya',
      date: '2026-02-01',
      gwhPerDay: 100,
      partial: false,
      days: 28,
    });
  });

  it('leaves out, for every route, a day on which any route is partial', () => {
    const flows = [
      ...buildImportFlows('2026-02-01', '2026-02-27'),
      ...buildImportFlows('2026-02-28', '2026-02-28', { [DORNUM]: null, 'ITP-00074': 900 }),
    ];
    expect(findLibya(flows)).toMatchObject({ gwhPerDay: 100, partial: true, days: 27 });
  });

  it('has no value without a whole day', () => {
    expect(findLibya([buildFlow('ITP-00074', 'IT', 50)])).toMatchObject({
      gwhPerDay: null,
      partial: true,
      days: 0,
    });
  });
});
