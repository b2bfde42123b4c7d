import type { Flow, FlowKind } from '../../../../src/domain/flows/Flow';
import { listMissingFlows } from '../../../../src/domain/flows/flowCoverage';
import { getFlowDay } from '../../../../src/domain/flows/flowDay';
import { COUNTRIES, getCountry } from '../../../../src/domain/places/countries';
import { findGasPoint } from '../../../../src/domain/places/gasPoints';
import { buildFlowScene, getLineWidth } from '../../../../src/presentation/map/flowScene';
import { getMapHit } from '../../../../src/presentation/map/hitTest';
import { NOW } from '../../../app/support/fixtures';
import {
  buildFrenchGermanFlows,
  buildGasFlow,
  buildPowerFlow,
  LATEST_FLOW_DATE,
  PLACES_NEAR_SMALL_COUNTRIES,
} from '../../../app/support/mapFixtures';
import { listMarkerOverlaps, OPENING_SCALES } from '../../../support/markerOverlaps';

const SCALE = 8.6;

const getCentroid = (code: string) => getCountry(code).centroid;
const buildScene = (flows: Flow[], selectedArea: string | null = null, scale = SCALE) =>
  buildFlowScene(getFlowDay(flows, Date.parse(NOW)), scale, selectedArea);

test('a power border is one line between the centroids, along its net flow', () => {
  expect(buildScene(buildFrenchGermanFlows().reverse()).lines).toMatchObject([
    { path: [getCentroid('FR'), getCentroid('DE')], width: getLineWidth('power', 1500) },
  ]);
});

test('the width grows with the flow, up to a limit', () => {
  expect([0, 2000, 4000, 9000].map((value) => getLineWidth('power', value))).toEqual([1, 4, 7, 7]);
});

test('a gas line runs through its interconnection point', () => {
  const [line] = buildScene([buildGasFlow('NO', 'DE', 558, 'ITP-00126')]).lines;

  expect(line?.path).toEqual([getCentroid('NO'), findGasPoint('ITP-00126'), getCentroid('DE')]);
});

test('points on one spot between the same countries share a line', () => {
  const flows = [
    buildGasFlow('NO', 'DE', 392, 'ITP-00080'),
    buildGasFlow('NO', 'DE', 270, 'ITP-00081'),
  ];

  expect(buildScene(flows).lines).toMatchObject([{ width: getLineWidth('gas', 662) }]);
});

test('Turkey to Greece on 2023-12-05 is a partial line, as one of its two points has no value', () => {
  const flows = [
    buildGasFlow('TR', 'GR', null, 'ITP-00046'),
    buildGasFlow('TR', 'GR', 366.88, 'ITP-00274'),
  ];

  expect(buildScene(flows, 'GR').lines).toMatchObject([
    { tone: 'import', isPartial: true, width: getLineWidth('gas', 366.88) },
  ]);
});

test('an idle point beside one with no value is drawn as missing', () => {
  const flows = [
    buildGasFlow('TR', 'GR', 0, 'ITP-00046'),
    buildGasFlow('TR', 'GR', null, 'ITP-00274'),
  ];

  expect(buildScene(flows).lines).toMatchObject([{ tone: 'missing' }]);
});

test.each([
  [10, true],
  [24, false],
])('a border with %i of 24 hours has isPartial %p', (hourCount, isPartial) => {
  expect(buildScene(buildFrenchGermanFlows({ minutes: 60 * hourCount })).lines).toMatchObject([
    { isPartial, width: getLineWidth('power', 1500) },
  ]);
});

test('a selected country with no line of its own dims no other', () => {
  expect(buildScene(buildFrenchGermanFlows(), 'CY').lines).toMatchObject([{ tone: 'plain' }]);
});

describe.each(OPENING_SCALES)('at the opening scale %d', (scale) => {
  const buildFullScene = (kind: FlowKind) =>
    buildScene(listMissingFlows(kind, LATEST_FLOW_DATE, []), null, scale);

  test.each(['power', 'gas'] as const)('no two labels of the %s map overlap', (kind) => {
    expect(listMarkerOverlaps(buildFullScene(kind).markers, scale)).toEqual([]);
  });

  test.each(PLACES_NEAR_SMALL_COUNTRIES)('a press on $name hits $area', ({ position, area }) => {
    expect(getMapHit(buildFullScene('power'), position, scale)).toEqual({ targetIds: [], area });
  });
});

test('an LNG line starts at a ship', () => {
  const { lines, markers } = buildScene([buildGasFlow('LNG', 'PT', 140, 'LNG-00026')]);

  expect(markers.filter(({ shape }) => shape === 'ship')).toMatchObject([
    { position: lines[0]!.path[0] },
  ]);
});

test.each([
  ['an idle border', buildPowerFlow('FR', 'DE', 0)],
  ['an unknown area', buildPowerFlow('TN', 'IT', 600)],
  ['an unknown terminal', buildGasFlow('LNG', 'IE', 50, 'LNG-99999')],
])('%s has no line', (_, flow) => {
  expect(buildScene([flow]).lines).toEqual([]);
});

test("a selection lights the country's borders and draws them last", () => {
  const flows = [
    buildPowerFlow('FR', 'DE', 1),
    buildPowerFlow('DE', 'PL', 1),
    buildPowerFlow('ES', 'PT', 1),
    buildPowerFlow('DE', 'AT', null),
  ];

  expect(buildScene(flows, 'DE').lines.map(({ id, tone }) => `${id} ${tone}`)).toEqual([
    'AT-DE missing',
    'ES-PT dimmed',
    'DE-PL export',
    'DE-FR import',
  ]);
});

describe('a press', () => {
  const scene = buildScene([]);

  test("on a badge hits that badge's country", () => {
    const hits = COUNTRIES.flatMap(({ centroid }) => getMapHit(scene, centroid, SCALE).targetIds);

    expect(hits).toEqual(COUNTRIES.map(({ code }) => code));
  });

  test('at sea 21 points beside Malta still hits it', () => {
    const { lat, lon } = getCentroid('MT');

    expect(getMapHit(scene, { lat, lon: lon + 21 / SCALE }, SCALE).targetIds).toEqual(['MT']);
  });

  test('on land far from any badge hits the country', () => {
    expect(getMapHit(scene, { lat: 67, lon: 20 }, SCALE)).toEqual({ targetIds: [], area: 'SE' });
  });

  test.each([
    ['at sea', { lat: 46, lon: -15 }],
    ['on Iceland', { lat: 65, lon: -18 }],
  ])('%s hits nothing', (_, position) => {
    expect(getMapHit(scene, position, SCALE)).toEqual({ targetIds: [], area: null });
  });
});
