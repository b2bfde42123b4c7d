import fc from 'fast-check';
import type { Facility } from '../../../../src/domain/reserves/Facility';
import {
  listCoalReserves,
  listGasReserves,
  listOilReserves,
} from '../../../../src/domain/reserves/reserves';
import { COAL_SHADES } from '../../../../src/presentation/components/theme/mapPalette';
import { getDistance, MAX_SCALE, projectPosition } from '../../../../src/presentation/map/mercator';
import { buildReserveScene } from '../../../../src/presentation/map/reserveScene';
import {
  buildCoalStock,
  buildOilStocks,
  buildOilTerminal,
  buildStorageSite,
} from '../../../app/support/mapFixtures';
import { formatter } from '../../../support/englishFormatter';
import { listMarkerOverlaps, OPENING_SCALES } from '../../../support/markerOverlaps';

const listMarkers = (sites: Facility[], scale: number) =>
  buildReserveScene(listGasReserves(sites), scale, { area: null }, formatter).markers;

describe('for any sites at any zoom', () => {
  const OPTIONS = { seed: 20270107 };
  const scales = fc.integer({ min: 4, max: MAX_SCALE });
  const siteLists = fc
    .array(fc.tuple(fc.nat(100), fc.nat(100), fc.nat(200)), { maxLength: 40, size: 'max' })
    .map((tuples) =>
      tuples.map(([north, east, capacity], index) =>
        buildStorageSite({ id: `site-${index}`, lat: 45 + north / 10, lon: east / 10, capacity }),
      ),
    );

  test('each site is in exactly one marker', () => {
    fc.assert(
      fc.property(siteLists, scales, (sites, scale) => {
        const targetIds = listMarkers(sites, scale).flatMap((marker) => marker.targetIds);
        expect(targetIds.sort()).toEqual(sites.map(({ id }) => id).sort());
      }),
      OPTIONS,
    );
  });

  test('no two markers overlap', () => {
    fc.assert(
      fc.property(siteLists, scales, (sites, scale) => {
        const markers = listMarkers(sites, scale);
        const gaps = markers.flatMap((a, index) =>
          markers.slice(0, index).map((b) => {
            const distance = getDistance(projectPosition(a.position), projectPosition(b.position));
            return distance * scale - a.radius - b.radius;
          }),
        );
        expect(Math.min(...gaps)).toBeGreaterThan(-1e-6);
      }),
      OPTIONS,
    );
  });
});

test('near sites part as the map zooms in', () => {
  const sites = [buildStorageSite(), buildStorageSite({ id: 'near', lon: 9 })];

  expect([9, 90].map((scale) => listMarkers(sites, scale).length)).toEqual([1, 2]);
});

test('a storage marker shows capacity by its size, and its fill', () => {
  const sites = [
    buildStorageSite(),
    buildStorageSite({ id: 'small', lon: 20, capacity: 1, level: 0.2 }),
  ];
  const [large, small] = listMarkers(sites, 9);

  expect(large!.radius).toBeGreaterThan(small!.radius);
  expect([large?.fillPct, small?.fillPct]).toEqual([75, 20]);
});

test('only a state with no terminal gets a marker for its national oil stock', () => {
  const stocks = [...buildOilStocks('DE', 33_700), ...buildOilStocks('AT', 3000)];
  const { markers } = buildReserveScene(
    listOilReserves([buildOilTerminal()], stocks),
    9,
    { area: null },
    formatter,
  );

  expect(markers.map(({ id, shape }) => `${id} ${shape}`)).toEqual([
    'AT oil-stock',
    'hamburg terminal',
  ]);
});

test('a cluster shows its fill, not its count', () => {
  const sites = [buildStorageSite(), buildStorageSite({ id: 'near', capacity: 6, level: 2 })];

  expect(listMarkers(sites, 9)).toMatchObject([{ text: '70%' }]);
});

test('a small ring grows to hold a fill of three digits', () => {
  const listSiteMarkers = (level: number) =>
    listMarkers([buildStorageSite({ capacity: 1, level })], 9);

  expect(listSiteMarkers(0.99)).toMatchObject([{ text: '99%', radius: 14 }]);
  expect(listSiteMarkers(1.02)).toMatchObject([{ text: '102%', radius: 17 }]);
});

test.each(OPENING_SCALES)(
  'at the opening scale %d, every coal stock has a clear number',
  (scale) => {
    const codes = 'AT BE BG CZ DE DK ES FI FR GR HR HU IE IT NL PL RO SE SI SK'.split(' ');
    const reserves = listCoalReserves(codes.map((country) => buildCoalStock({ country })));

    const { markers } = buildReserveScene(reserves, scale, { area: null }, formatter);

    expect(markers.map(({ text }) => text)).toEqual(codes.map(() => '11,697'));
    expect(listMarkerOverlaps(markers, scale)).toEqual([]);
  },
);

test('a country is shaded by its coal stock, and not at all if that is missing', () => {
  const reserves = listCoalReserves([
    buildCoalStock({ country: 'PL', thousandTonnes: 5000 }),
    buildCoalStock({ country: 'AT', thousandTonnes: 0 }),
    buildCoalStock({ country: 'PT', thousandTonnes: null }),
  ]);

  expect(buildReserveScene(reserves, 9, { area: null }, formatter).areaColors).toEqual({
    PL: COAL_SHADES[3],
    AT: COAL_SHADES[0],
  });
});
