import type { Flow } from '../../../../src/domain/flows/Flow';
import { COUNTRIES, getCountry } from '../../../../src/domain/places/countries';
import { findGasPoint } from '../../../../src/domain/places/gasPoints';
import { buildFlowScene, getLineWidth } from '../../../../src/presentation/map/flowScene';
import { getMapHit } from '../../../../src/presentation/map/hitTest';
import {
  buildFrenchGermanFlows,
  buildGasFlow,
  buildPowerFlow,
} from '../../../app/support/mapFixtures';

const SCALE = 8.6;

const getCentroid = (code: string) => getCountry(code).centroid;
const buildScene = (flows: Flow[], selectedArea: string | null = null) =>
  buildFlowScene(flows[0]?.kind ?? 'power', flows, SCALE, selectedArea);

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

  test.each(['MT', 'LU'])('21 points beside %s still hits it', (code) => {
    const { lat, lon } = getCentroid(code);

    expect(getMapHit(scene, { lat, lon: lon + 21 / SCALE }, SCALE).targetIds).toEqual([code]);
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
