import assert from 'node:assert/strict';
import { energyChartsForecast } from '../../../../server/src/providers/energy-charts/forecastFeed';
import { getEic } from '../../../../server/src/providers/entsoe/eics';
import { entsoeLoad } from '../../../../server/src/providers/entsoe/loadFeed';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { createDecoder, listValues, matchError } from '../support/decode';
import {
  assertExtent,
  assertRounded,
  assertValuesAt,
  describeRecordings,
  sumValues,
  type Recording,
} from '../support/recordings';

const forecast = createDecoder(energyChartsForecast, 'forecast');
const load = createDecoder(entsoeLoad, 'load');

function checkPoints(batch: { points: SeriesPoint[] }, expected: Recording['expect']) {
  assertExtent(batch.points, expected.points, expected.first, expected.last);
  assertValuesAt(batch.points, expected.at);
  assertRounded(sumValues(listValues(batch)), expected.sumOfValues, 2);
}

describeRecordings('forecasts-and-load', async ({ body, expect }) => {
  if (expect.share)
    return checkPoints(await forecast.decodeOne(body, { target: 'DE' }), expect.share);
  if (expect.processType !== 'A16') {
    return assert.rejects(load.decodeAll(body), matchError('permanent', /process type/));
  }
  // The recording is of one zone, which is decoded only together with the country's others.
  const countryBody = body.toString().replaceAll(getEic('DK1'), getEic('DK'));
  checkPoints(await load.decodeOne(countryBody), expect.mw.load);
});
